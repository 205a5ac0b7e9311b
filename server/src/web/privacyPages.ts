import type { Page } from "./page";

const DELETED_DATA =
  "Deleting your account immediately erases your e-mail address, name, photo, password, messages, reactions, files, lottery entries, answers about dates, watchlist and alerts, and text of yours that a trip's activity kept. You leave every trip, which releases your gear, meals, tasks and seats and deletes the vehicles you drive.";
const RETAINED_DATA =
  "Each trip you organize passes to its longest-standing member with an account, or is deleted if it has none. The trip details, plans, gear, expenses and payments you added stay with the crew, as does your balance, without your name. Guests who pay their own way stay, and your other guests' names are erased. Backups, and mail that was already sent, keep their copies until they are discarded.";

export function buildPrivacyPage(supportEmail: string): Page {
  return {
    title: "Privacy",
    blocks: [
      "Trailmuster has no ads, no subscriptions and no tracking. We keep what the app needs to work, and sell none of it.",
      { heading: "Linked to your account" },
      {
        items: [
          "Your e-mail address, to sign you in and send news of your trips and the lottery alerts you ask for. Other people in the app never see it.",
          "Your name and photo. Your crews see them, and can invite you to another trip. The photo loses its location tags, and opens for anyone who is given its unguessable link.",
          "Your trips with their map pins, invites, guests, answers, lottery entries, day plans, tasks, vehicles and plates, gear, expenses, payments, chat messages, the trip sheet, and who changed what. The members of each trip see them. Someone who has left still sees their part of the costs, and gets a statement when their balance changes. None of this is end-to-end encrypted.",
          "Any phone number, food needs, emergency contact and way to be paid that you enter for yourself or a guest. Only that trip's members see them, and they are erased when you or the guest leave. The exception is a cost statement, which shows someone who owes you how to pay, for a year or until you delete your account.",
          "The files you add to a trip, with any location tags in them. Only its members can get them, and their devices keep copies.",
          "Your watchlist, alerts, settings, how far you have read each trip and when you last opened it, the people you block, which messages you reported and why, when you accepted the terms of use, and whether your account is suspended.",
          "An account id, when each sign-in was last used, why a change in the last two days didn't go through, and a notification id if your phone registers for push. Passwords and sign-in codes, links and tokens are kept only as hashes.",
        ],
      },
      { heading: "Not linked to you" },
      {
        items: [
          "Your device's location is read only when you tap to center a map. It is not sent to us, unless you then save that spot as a trip's pin.",
          "Crash reports hold the kind of error, where in the code it happened, the app's version and the platform. They carry no account id and nothing you wrote. You can turn them off in Settings.",
          "To limit abuse we count sign-in attempts, wrong invite codes and links, and crash reports under a hash of the network or e-mail address, for two days at most. The app's server logs hold no addresses, searches or messages.",
        ],
      },
      { heading: "What a link shows to anyone who has it" },
      {
        items: [
          "An invite: the names of the trip and its organizer, and of the guest if it is for one.",
          "A group link: the trip's name, type, dates, location, headcount and organizer, also to a chat app that previews it. Someone who opens it under your guest's name is told your name, so that they can ask you for an invite.",
          "A member's link to the trip sheet: the trip's name, dates, location and pin, members' names, the number of guests, camps, vehicles and plates, the permit and its holder, when the crew is due out, when and whom to call, and whether the crew is out.",
        ],
      },
      { heading: "On your device" },
      "Trips, files, permits and unsent changes are saved on your device so that they work with no signal. Signing out removes them, but an iPhone's backup may keep the files. We set no cookies.",
      { heading: "Who else receives data" },
      {
        items: [
          "Our mail provider delivers your sign-in codes, alerts, trip news and cost statements. Trip news quotes the messages that a member has missed, yours included, and a mail that was sent cannot be recalled.",
          "Google receives your network address and the area shown when a map is on screen. Its map software may collect device identifiers and usage data under Google's own privacy policy.",
          "Permit photos load from Recreation.gov and its agencies, which see your network address. Your searches are not passed on to them.",
          "When someone reports a message, our support staff receive its text, its sender's name and id, and the reporter's name, address and reason. They can remove messages and files, and suspend accounts.",
        ],
      },
      { heading: "Your choices" },
      "In Settings you can download your data, turn off crash reports and e-mails of trip news and lottery alerts, and delete your account.",
      DELETED_DATA,
      RETAINED_DATA,
      { linkLabel: "How to delete your account", url: "/delete-account" },
      { linkLabel: "Terms of use", url: "/terms" },
      { heading: "Contact" },
      { linkLabel: supportEmail, url: `mailto:${supportEmail}` },
    ],
  };
}

export function buildAccountDeletionPage(supportEmail: string): Page {
  return {
    title: "Delete your account",
    blocks: [
      "You can delete your Trailmuster account in the app, or here on the web with nothing to install. Sign in, open Settings and choose Delete account.",
      { linkLabel: "Open Settings", url: "/app/settings" },
      { heading: "What is deleted" },
      DELETED_DATA,
      { heading: "What stays" },
      RETAINED_DATA,
      { heading: "Can't sign in?" },
      "Write to us from the address of your account.",
      { linkLabel: supportEmail, url: `mailto:${supportEmail}` },
    ],
  };
}
