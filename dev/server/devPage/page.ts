import type { Mail } from "@trailmuster/server/gateways/mailer";
import escapeHtml from "escape-html";
import { SAMPLE_PERMITS } from "../permitProvider/samplePermits";
import type { Push } from "../pushGateway";

const MAX_LISTED_COUNT = 30;
const POLL_INTERVAL_MS = 1500;

export interface PageQuery {
  /** The control that was just used. */
  done?: "job" | "window" | "news";
  facilityId?: string;
}

interface PageState {
  mails: Mail[];
  pushes: Push[];
  /** Undefined when the server uses the real Recreation.gov. */
  providerState: { isDown: boolean } | undefined;
  query: PageQuery;
}

function renderNotice(text: string): string {
  return `<p class="notice" role="status">${text}</p>`;
}

function renderWindowCard({ done, facilityId: selectedId }: PageQuery): string {
  const options = SAMPLE_PERMITS.toSorted((a, b) => a.name.localeCompare(b.name)).map(
    ({ facilityId, name }) =>
      `<option value="${facilityId}" ${facilityId === selectedId ? "selected" : ""}>${escapeHtml(name)}</option>`,
  );
  return `<form class="card" method="post" action="/open-window">
  <h3>Lottery window</h3>
  <p>Watch a permit in the app, open its window here, then run the job.</p>
  <label>Permit <select name="facilityId">${options.join("")}</select></label>
  <button>Open its window now</button>
  ${done === "window" ? renderNotice("The window is open.") : ""}
</form>`;
}

function renderJobCard({ done }: PageQuery): string {
  return `<form class="card" method="post" action="/run-job">
  <h3>Hourly job</h3>
  <p>Sends what is due: a push to those who allowed notifications, and mail to the rest.</p>
  <button>Run the job</button>
  ${done === "job" ? renderNotice("The job has run.") : ""}
</form>`;
}

function renderNewsCard({ done }: PageQuery): string {
  return `<form class="card" method="post" action="/send-news">
  <h3>Trip news</h3>
  <p>Skips the wait for changes, mentions and catch-ups, or for each trip's next reminder.</p>
  <button>Make it due now</button>
  <button class="outlined" name="includesReminders" value="true">Send the reminders</button>
  ${done === "news" ? renderNotice("Whatever was waiting has been sent.") : ""}
</form>`;
}

function renderProviderCard(isDown: boolean): string {
  return `<form class="card" method="post" action="/outage">
  <h3>Permit provider <span class="badge ${isDown ? "red" : "green"}">${isDown ? "Down" : "Up"}</span></h3>
  <p>While it is down, every request gets 503 and the saved permits are a day old.</p>
  <button class="outlined" name="isDown" value="${!isDown}">${isDown ? "Bring the provider back" : "Take the provider down"}</button>
</form>`;
}

function renderMail({ to, subject, text, html }: Mail, index: number): string {
  // The sandbox runs no scripts and has no access to this page.
  const content = html
    ? `<iframe title="${escapeHtml(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>`
    : `<pre>${escapeHtml(text)}</pre>`;
  return `<details name="mail" ${index === 0 ? "open" : ""}>
  <summary><strong>${escapeHtml(subject)}</strong><span>To ${escapeHtml(to)}</span></summary>
  ${content}
</details>`;
}

function renderPush({ title, body }: Push): string {
  return `<div class="row"><strong>${escapeHtml(title)}</strong><span>${escapeHtml(body)}</span></div>`;
}

function renderList<Item>(
  items: Item[],
  renderItem: (item: Item, index: number) => string,
  emptyText: string,
): string {
  const rows = items.slice(-MAX_LISTED_COUNT).reverse().map(renderItem).join("");
  return `<div class="list">${rows || `<p class="empty">${emptyText}</p>`}</div>`;
}

export function renderPage({ mails, pushes, providerState, query }: PageState): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Trailmuster dev page</title>
<link rel="stylesheet" href="/styles.css">
</head>
<body>
<header><h1>Trailmuster</h1><span class="badge blue">Development</span></header>
<main>
  <section>
    <h2>Mail</h2>
    ${renderList(mails, renderMail, "Sign-in codes, alerts and trip news appear here as they are sent.")}
    <h2>Pushes</h2>
    ${renderList(pushes, renderPush, "Alerts sent through the local push gateway appear here.")}
  </section>
  <section>
    <h2>Controls</h2>
    ${providerState ? renderWindowCard(query) : ""}
    ${renderJobCard(query)}
    ${renderNewsCard(query)}
    ${providerState ? renderProviderCard(providerState.isDown) : ""}
  </section>
</main>
<script>
  const timer = setInterval(async () => {
    const response = await fetch("/message-count").catch(() => undefined);
    if (response && (await response.json()) !== ${mails.length + pushes.length}) location.reload();
  }, ${POLL_INTERVAL_MS});
  // A reload would cancel the submission.
  addEventListener("submit", () => clearInterval(timer));
</script>
</body>
</html>`;
}
