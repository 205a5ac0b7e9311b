import type { Page } from "../web/page";

export const CONFIRMATION_PAGE: Page = {
  title: "Stop alert e-mails?",
  blocks: [
    "You will no longer get e-mails about lotteries. Your watchlist stays as it is, and alerts still appear in the app.",
    { submitLabel: "Unsubscribe" },
  ],
};

const SETTINGS_LINK = { linkLabel: "Open Settings", url: "/app/settings" };

export const UNSUBSCRIBED_PAGE: Page = {
  title: "You are unsubscribed",
  blocks: ["Alert e-mails are off. You can turn them back on in Settings.", SETTINGS_LINK],
};

export const INVALID_LINK_PAGE: Page = {
  title: "This link no longer works",
  blocks: ["Nothing was changed. You can turn alert e-mails off in Settings.", SETTINGS_LINK],
};
