import * as z from "zod";
import { WEB_APP_DIRECTORY } from "../paths";

const MAIL_ADDRESS = /[^\s<>"]+@[^\s<>"]+/;

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
  .transform(url => url.replace(/\/+$/, ""));

function createCommaListSchema(
  isValidItem: (item: string) => boolean,
  message: string,
): z.ZodType<string[], string> {
  return z
    .string()
    .transform(text => text.split(",").map(item => item.trim()))
    .refine(items => items.every(isValidItem), message);
}

const TRUST_PROXY_MESSAGE = "must be true, false, or a list of IP addresses and CIDR ranges";
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const trustProxySchema = z.union(
  [
    z.stringbool(),
    createCommaListSchema(item => proxyAddressSchema.safeParse(item).success, TRUST_PROXY_MESSAGE),
  ],
  TRUST_PROXY_MESSAGE,
);

const permitSourceSettingsSchema = z.object({
  RECREATION_GOV_URL: httpUrlSchema.default("https://www.recreation.gov"),
  RIDB_URL: httpUrlSchema.default("https://ridb.recreation.gov/api/v1"),
  RIDB_API_KEY: z.string().optional(),
});

const settingsSchema = permitSourceSettingsSchema.extend({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().regex(MAIL_ADDRESS, "must contain an e-mail address"),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(3000),
  TRUST_PROXY: trustProxySchema.optional(),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], "must be debug, info, warn or error")
    .default("info"),
  SUPPORT_EMAIL: z.email("must be an e-mail address").optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number("must be a positive integer").int().min(1).default(1200),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 2.0.0")
    .optional(),
  WEB_APP_DIRECTORY: z.string().default(WEB_APP_DIRECTORY),
  APP_ID: z.string().default("com.trailmuster.app"),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, "must be ten capital letters and digits")
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createCommaListSchema(
    item => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(item),
    "must be a list of SHA-256 fingerprints in the form AB:CD:...",
  ).optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws a one-line error that names the first missing or invalid setting. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  // Compose files and .env files express "unset" as an empty string.
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const name = String(issue?.path[0]);
  throw new Error(`Setting ${name} ${name in values ? issue?.message : "is required"}.`);
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parsePermitSourceSettings(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof permitSourceSettingsSchema> {
  return parseEnvironment(permitSourceSettingsSchema, environment);
}

/** Reports and contact links need a recipient, so the sender's address is the default. */
export function getSupportEmail({ SUPPORT_EMAIL, MAIL_FROM }: Settings): string {
  return SUPPORT_EMAIL ?? MAIL_ADDRESS.exec(MAIL_FROM)?.[0] ?? MAIL_FROM;
}
