import { type AlertKind, getAlertPath } from "@trailmuster/contract/alerts";
import { getBookingUrl } from "@trailmuster/contract/permitId";
import { hashText } from "../core/hash";
import type { Mail } from "../gateways/mailer";
import { renderMail } from "../mail/layout";
import type { Delivery } from "./deliveryRepository";

const WATCH_REASON = "You are getting this because you watch this permit in Trailmuster.";
const ENTRY_REASON = "You are getting this because you recorded a lottery entry in Trailmuster.";

const REASONS: Record<AlertKind, string> = {
  opens: WATCH_REASON,
  closing: WATCH_REASON,
  results: ENTRY_REASON,
  accept: ENTRY_REASON,
};

export function composeAlertMail(publicUrl: string, delivery: Delivery): Mail {
  const unsubscribeUrl = `${publicUrl}/unsubscribe/${delivery.id}`;
  return {
    to: delivery.email,
    subject: delivery.title,
    // Hashed, because replies quote the Message-ID and the alert's id authorizes unsubscribing.
    messageId: `<${hashText(delivery.id)}@${new URL(publicUrl).hostname}>`,
    unsubscribeUrl,
    ...renderMail({
      heading: delivery.title,
      paragraphs: [delivery.body],
      action: {
        label: delivery.tripId ? "Update your entry" : "View permit",
        url: `${publicUrl}${getAlertPath(delivery)}`,
      },
      secondaryAction: { label: "Open Recreation.gov", url: getBookingUrl(delivery.permitId) },
      footer: REASONS[delivery.kind],
      footerLink: { label: "Unsubscribe", url: unsubscribeUrl },
    }),
  };
}
