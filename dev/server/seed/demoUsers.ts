import type { Session } from "@trailmuster/contract/auth";
import axios, { type AxiosInstance } from "axios";
import type { Mailbox } from "../mailbox";

export const DEMO_NAMES = ["Maya", "Jonas", "Priya", "Theo"] as const;
export type DemoName = (typeof DEMO_NAMES)[number];
export const DEMO_PASSWORD = "switchbacks";

/** A signed-in API client for each demo user. */
export type DemoCrew = Record<DemoName, AxiosInstance>;

export function getDemoEmail(name: DemoName): string {
  return `${name.toLowerCase()}@example.com`;
}

export async function createDemoCrew(baseURL: string, mailbox: Mailbox): Promise<DemoCrew> {
  async function createUser(displayName: DemoName): Promise<AxiosInstance> {
    const email = getDemoEmail(displayName);
    const client = axios.create({ baseURL, proxy: false });
    await client.post("/auth/start", { email });
    const code = mailbox.mails.at(-1)?.text.match(/\d{6}/)?.[0];
    const { data: session } = await client.post<Session>("/auth/verify", { email, code });
    client.defaults.headers.common.Authorization = `Bearer ${session.token}`;
    await client.patch("/me", { displayName });
    await client.put("/me/password", { password: DEMO_PASSWORD });
    return client;
  }

  return {
    Maya: await createUser("Maya"),
    Jonas: await createUser("Jonas"),
    Priya: await createUser("Priya"),
    Theo: await createUser("Theo"),
  };
}
