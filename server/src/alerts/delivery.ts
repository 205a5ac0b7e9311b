import { getAlertPath } from "@trailmuster/contract/alerts";
import { HOUR_MS } from "@trailmuster/contract/durations";
import type { AppContext } from "../core/context";
import { type DeliveryQueue, drainQueue } from "../delivery/queue";
import { composeAlertMail } from "./alertMail";
import {
  claimDeliveries,
  completeDeliveries,
  type Delivery,
  rescheduleDelivery,
} from "./deliveryRepository";

async function sendAlert(
  { pushGateway, mailer, settings }: AppContext,
  delivery: Delivery,
): Promise<void> {
  if (delivery.suspendedAt !== null) return;
  if (pushGateway && delivery.pushInstallationId !== null) {
    await pushGateway.send(delivery.userId, delivery.title, delivery.body, getAlertPath(delivery));
  } else if (delivery.emailAlerts) {
    await mailer.send(composeAlertMail(settings.PUBLIC_URL, delivery));
  }
}

const ALERT_QUEUE: DeliveryQueue<Delivery> = {
  maxRetryDelayMs: 6 * HOUR_MS,
  claim: claimDeliveries,
  reschedule: rescheduleDelivery,
  complete: completeDeliveries,
  createSender: context => delivery => sendAlert(context, delivery),
};

export function deliverDueAlerts(context: AppContext, signal?: AbortSignal): Promise<void> {
  return drainQueue(context, ALERT_QUEUE, signal);
}
