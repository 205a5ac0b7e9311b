import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { getSupportEmail, parseSettings } from "../../src/core/settings";

const exampleText = readFileSync(new URL("../../../.env.example", import.meta.url), "utf8");
const exampleEnvironment = parseEnv(exampleText);

test("the example settings trust no proxy", () => {
  expect(parseSettings(exampleEnvironment).TRUST_PROXY).toBeUndefined();
});

test.each(["DATABASE_URL", "PUBLIC_URL", "SMTP_URL", "MAIL_FROM"])("%s is required", name => {
  expect(() => parseSettings({ ...exampleEnvironment, [name]: "" })).toThrow(
    `Setting ${name} is required.`,
  );
});

test.each([
  ["DATABASE_URL", "mysql://localhost/trips"],
  ["PUBLIC_URL", "trips.example.com"],
  ["SMTP_URL", "mail.example.com:587"],
  ["MAIL_FROM", "Trailmuster"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "proxy.example.com"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["LOG_LEVEL", "loud"],
  ["APPLE_TEAM_ID", "abc"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => parseSettings({ ...exampleEnvironment, [name]: value })).toThrow(
    `Setting ${name} must `,
  );
});

test("the support address defaults to the sender's", () => {
  const settings = parseSettings({ ...exampleEnvironment, MAIL_FROM: "Crew <hi@example.com>" });
  expect(getSupportEmail(settings)).toBe("hi@example.com");
});
