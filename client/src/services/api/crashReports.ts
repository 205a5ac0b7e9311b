import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { Platform } from "react-native";
import { describeCrash } from "@/core/crashReport";
import { APP_VERSION } from "@/core/environment";

// A setting of the device, not of the account: it also applies while signed out.
const SETTING_KEY = "settings/crashReports";
// After a fatal error, the app stays open until the report is sent.
const REPORT_TIMEOUT_MS = 2000;

// A sync failure recurs on every retry, and is reported once per launch.
const sentSignatures = new Set<string>();

export async function isCrashReportingEnabled(): Promise<boolean> {
  return (await AsyncStorage.getItem(SETTING_KEY)) !== "false";
}

export function setCrashReportingEnabled(isEnabled: boolean): Promise<void> {
  return AsyncStorage.setItem(SETTING_KEY, String(isEnabled));
}

/** Bypasses the API client, which would attach the session token. */
export async function reportCrash(apiUrl: string, error: unknown): Promise<void> {
  try {
    if (!(await isCrashReportingEnabled())) return;
    const report = { ...describeCrash(error), platform: Platform.OS, appVersion: APP_VERSION };
    const signature = JSON.stringify(report);
    if (sentSignatures.has(signature)) return;
    await axios.post(`${apiUrl}/crash-reports`, report, { timeout: REPORT_TIMEOUT_MS });
    sentSignatures.add(signature);
  } catch {
    // A rejection would be reported as another crash.
  }
}
