import { MINUTE_MS } from "@trailmuster/contract/durations";
import { INBOX_PATH } from "@trailmuster/contract/inbox";
import type { AppContext } from "../core/context";
import { type DeliveryQueue, drainQueue } from "../delivery/queue";
import { hasTripMail } from "../profiles/models";
import { queueDueNews } from "./check";
import { createComposer } from "./composer";
import {
  claimNotices,
  completeNotices,
  type NoticeDelivery,
  rescheduleNotice,
} from "./deliveryRepository";
import { listPreviewLines, type NoticeText } from "./newsText";
import { composeNoticeMail } from "./noticeMail";

async function sendNotice(
  { pushGateway, mailer, settings }: AppContext,
  delivery: NoticeDelivery,
  text: NoticeText,
): Promise<void> {
  if (pushGateway && delivery.pushInstallationId !== null) {
    const body = listPreviewLines(text.sections).join("\n");
    await pushGateway.send(delivery.userId, text.title, body, text.path ?? INBOX_PATH);
  } else if (hasTripMail(delivery)) {
    await mailer.send(composeNoticeMail(settings.PUBLIC_URL, delivery, text));
  }
}

const NOTICE_QUEUE: DeliveryQueue<NoticeDelivery> = {
  maxRetryDelayMs: 15 * MINUTE_MS,
  claim: claimNotices,
  reschedule: rescheduleNotice,
  complete: completeNotices,
  createSender(context, batch) {
    const composeText = createComposer(context, batch);
    return async delivery => {
      const text = delivery.suspendedAt === null && (await composeText(delivery));
      if (text) await sendNotice(context, delivery, text);
    };
  },
};

export function deliverDueNotices(context: AppContext, signal?: AbortSignal): Promise<void> {
  return drainQueue(context, NOTICE_QUEUE, signal);
}

/** Queues and attempts the news and reminders that are due by `context.clock`. */
export async function sendDueNews(context: AppContext): Promise<void> {
  await queueDueNews(context);
  await deliverDueNotices(context);
}
