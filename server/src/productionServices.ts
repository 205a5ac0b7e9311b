import type { ServerServices } from "./core/context";
import { createLogger } from "./core/logger";
import { parseSettings } from "./core/settings";
import { createSmtpMailer } from "./mail/smtpMailer";
import { createRecreationGovSource } from "./permits/recreationGov/source";

/** There is no push or SMS vendor, so `pushGateway` and `smsSender` are left out. */
export function createProductionServices(): ServerServices {
  const settings = parseSettings(process.env);
  return {
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    clock: Date,
    mailer: createSmtpMailer(settings),
    permitSource: createRecreationGovSource(settings),
  };
}
