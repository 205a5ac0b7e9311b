import type { Page } from "../web/page";

interface UnsubscribePages {
  confirmation: Page;
  unsubscribed: Page;
}

const SETTINGS_LINK = { linkLabel: "Open Settings", url: "/app/settings" };

function buildUnsubscribePages(mailName: string, consequence: string): UnsubscribePages {
  return {
    confirmation: {
      title: `Stop ${mailName.toLowerCase()}?`,
      blocks: [consequence, { submitLabel: "Unsubscribe" }],
    },
    unsubscribed: {
      title: "You are unsubscribed",
      blocks: [`${mailName} are off. You can turn them back on in Settings.`, SETTINGS_LINK],
    },
  };
}

export const ALERT_MAIL_PAGES = buildUnsubscribePages(
  "Lottery alert e-mails",
  "You will no longer get e-mails about lotteries. Your watchlist stays as it is, and alerts still appear in the app.",
);

export const TRIP_MAIL_PAGES = buildUnsubscribePages(
  "Trip news e-mails",
  "You will no longer get e-mails about any of your trips. Their news still appears in the app, and your lottery alerts stay as they are.",
);

export const INVALID_LINK_PAGE: Page = {
  title: "This link no longer works",
  blocks: ["Nothing was changed. You can turn e-mails off in Settings.", SETTINGS_LINK],
};
