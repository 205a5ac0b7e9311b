import downloadIcon from "@iconify-icons/mdi/download-outline";
import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import type { TripFile } from "@trailmuster/contract/files";
import { Platform } from "react-native";
import type { MenuAction } from "@/components/controls/OverflowMenu";
import { useEngine } from "@/contexts/SessionContext";
import { useToast } from "@/hooks/useToast";
import { exportCopy } from "@/services/device/fileViewer";
import { getFileErrorMessage } from "./fileErrors";

const EXPORT_BUTTON = Platform.select({
  web: { label: "Download", icon: downloadIcon },
  default: { label: "Share or print", icon: shareIcon },
});

/** Returns the action that shares `file` on a phone, and downloads it in a browser. */
export function useExportAction(file: TripFile): MenuAction {
  const { copies } = useEngine();
  const showToast = useToast();
  return {
    ...EXPORT_BUTTON,
    async onPress() {
      try {
        await exportCopy(await copies.requestUri(file), file);
      } catch (error) {
        showToast({ message: getFileErrorMessage(error) });
      }
    },
  };
}
