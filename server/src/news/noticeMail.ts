import type { Mail } from "../gateways/mailer";
import { renderMail } from "../mail/layout";
import type { NoticeDelivery } from "./deliveryRepository";
import type { NoticeText } from "./newsText";

function describeReason({ kind }: NoticeDelivery): string {
  if (kind === "invitation") return "someone from an earlier trip invited you";
  return kind === "departure" ? "you joined this trip" : "you are on this trip";
}

export function composeNoticeMail(
  publicUrl: string,
  delivery: NoticeDelivery,
  { title, heading = title, caption, sections, path, costsPath }: NoticeText,
): Mail {
  const { id, kind, tripId, email, unsubscribeToken } = delivery;
  const unsubscribeUrl = `${publicUrl}/unsubscribe/trips/${unsubscribeToken}`;
  const levelUrl = `${publicUrl}/app/trips/${tripId}/notifications`;
  const actionLabel = kind === "invitation" ? "See the invite" : "Open the trip";
  return {
    to: email,
    subject: title.replace(/\s+/g, " "),
    messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    unsubscribeUrl,
    ...renderMail({
      heading,
      caption,
      sections,
      action: path === null ? undefined : { label: actionLabel, url: `${publicUrl}${path}` },
      secondaryAction:
        costsPath && costsPath !== path
          ? { label: "See your balance", url: `${publicUrl}${costsPath}` }
          : undefined,
      footer: `You are getting this because ${describeReason(delivery)} in Trailmuster.`,
      settingsLink: tripId === null ? undefined : { label: "Choose what you get", url: levelUrl },
      footerLink: { label: "Unsubscribe from trip news", url: unsubscribeUrl },
    }),
  };
}
