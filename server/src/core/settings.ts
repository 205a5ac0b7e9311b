import * as z from "zod";
import { WEB_APP_DIRECTORY } from "../paths";

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
  .transform(url => url.replace(/\/+$/, ""));

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().includes("@", { error: "must contain an e-mail address" }),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(3000),
  SUPPORT_EMAIL: z.email("must be an e-mail address").optional(),
  RECREATION_GOV_URL: httpUrlSchema.default("https://www.recreation.gov"),
  RIDB_URL: httpUrlSchema.default("https://ridb.recreation.gov/api/v1"),
  RIDB_API_KEY: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number("must be a positive integer").int().min(1).default(1200),
  WEB_APP_DIRECTORY: z.string().default(WEB_APP_DIRECTORY),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws a one-line error that names the first missing or invalid setting. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  // Compose files and .env files express "unset" as an empty string.
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const name = String(issue?.path[0]);
  throw new Error(`Setting ${name} ${name in values ? issue?.message : "is required"}.`);
}
