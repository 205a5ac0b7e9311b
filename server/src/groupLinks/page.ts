// The page behind a group link. It is rendered here, so that it paints at once and messengers can preview it.
import peopleIcon from "@iconify-icons/mdi/account-multiple.js";
import carabinerIcon from "@iconify-icons/mdi/carabiner.js";
import compassIcon from "@iconify-icons/mdi/compass-outline.js";
import hikingIcon from "@iconify-icons/mdi/hiking.js";
import kayakingIcon from "@iconify-icons/mdi/kayaking.js";
import markerIcon from "@iconify-icons/mdi/map-marker.js";
import tentIcon from "@iconify-icons/mdi/tent.js";
import { formatWeekdayRange } from "@trailmuster/contract/dates";
import { buildLinkAnswerPath, LINK_PAGE_TEXTS } from "@trailmuster/contract/groupLinks";
import {
  formatHeadcount,
  formatTypeAndLength,
  type TripPreview,
} from "@trailmuster/contract/tripPreview";
import type { TripType } from "@trailmuster/contract/trips";
import {
  LANDSCAPE_PALETTES,
  type LandscapeName,
  RIDGE_PATHS,
  TRIP_TYPE_STYLES,
} from "@trailmuster/contract/tripTypeStyles";
import escapeHtml from "escape-html";
import type { AppContext } from "../core/context";
import type { HtmlDocument } from "../web/page";

interface PreviewedLink {
  token: string;
  preview: TripPreview;
}

type Icon = typeof tentIcon;

const TYPE_ICONS: Record<TripType, Icon> = {
  camping: tentIcon,
  backpacking: hikingIcon,
  rafting: kayakingIcon,
  climbing: carabinerIcon,
  other: compassIcon,
};

const STYLE_SHEET = `
* { box-sizing: border-box; margin: 0 }
body { background: var(--card); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
body > svg { display: block; width: 100%; height: 28vh }
main { display: grid; gap: 12px; width: 100%; max-width: 27.5rem; margin: 0 auto; padding: 20px }
p, small { color: var(--quiet) }
small { display: block; font-size: 0.8125rem; font-weight: 400 }
main > small { text-align: center }
ul { container-type: inline-size; padding: 0; border: 1px solid var(--line); border-radius: 12px }
li { display: flex; align-items: center; gap: 12px; padding: 10px 14px; font-weight: 500 }
li + li { border-top: 1px solid var(--line) }
li svg { flex: none; width: 36px; height: 36px; padding: 7px; border-radius: 8px; background: var(--page); color: var(--quiet) }
li:first-child svg { color: var(--accent) }
@container (max-width: 11rem) { li svg { display: none } }
a { display: grid; place-items: center; min-height: 48px; padding: 8px 16px; border-radius: 8px;
  color: var(--accent); font-weight: 600; text-align: center; text-decoration: none }
a:active { opacity: 0.6 }
a.primary { background: var(--accent); color: var(--onAccent) }
a.outlined { border: 1px solid var(--line) }
@media (min-width: 768px) {
  body { display: grid; grid-template-columns: 1fr 1fr; align-items: center }
  body > svg { position: sticky; top: 0; align-self: start; height: 100vh }
}`;

function renderLandscape(name: LandscapeName): string {
  const { sky, ridges } = LANDSCAPE_PALETTES[name];
  return `<svg viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="0.55" stop-color="${sky[1]}"/></linearGradient>
<rect width="400" height="300" fill="url(#sky)"/><circle cx="232" cy="112" r="20" fill="white"/>
${RIDGE_PATHS.map((path, index) => `<path d="${path}" fill="${ridges[index]}"/>`).join("")}
</svg>`;
}

function renderFact(icon: Icon, title: string, subtitle = ""): string {
  const iconHtml = `<svg viewBox="0 0 24 24" aria-hidden="true">${icon.body}</svg>`;
  return `<li>${iconHtml}<div>${escapeHtml(title)}<small>${escapeHtml(subtitle)}</small></div></li>`;
}

function renderButton(
  label: string,
  path: string,
  variant: "primary" | "outlined" | "text",
): string {
  return `<a class="${variant}" href="${escapeHtml(path)}">${escapeHtml(label)}</a>`;
}

function buildDocument(page: {
  title: string;
  landscape: LandscapeName;
  mainHtml: string;
  openGraph?: Record<string, string>;
}): HtmlDocument {
  const openGraphTags = Object.entries(page.openGraph ?? {}).map(
    ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`,
  );
  return {
    title: page.title,
    styleSheet: STYLE_SHEET,
    headHtml: ['<meta name="robots" content="noindex, nofollow">', ...openGraphTags].join("\n"),
    bodyHtml: `${renderLandscape(page.landscape)}\n<main>\n${page.mainHtml}\n</main>`,
  };
}

export function buildLinkPage(
  { clock, settings }: AppContext,
  { token, preview }: PreviewedLink,
): HtmlDocument {
  const { tripName, type, locationText, organizerName } = preview;
  const dates = formatWeekdayRange(preview, clock.now());
  return buildDocument({
    title: tripName,
    landscape: TRIP_TYPE_STYLES[type].landscape,
    openGraph: {
      type: "website",
      site_name: "Trailmuster",
      title: `${organizerName} invites you to ${tripName}`,
      description: [TRIP_TYPE_STYLES[type].label, dates, locationText].filter(Boolean).join(" · "),
      url: `${settings.PUBLIC_URL}/g/${token}`,
      image: `${settings.PUBLIC_URL}/icon.png`,
    },
    mainHtml: `<hgroup><p>${escapeHtml(organizerName)} invites you to</p><h1>${escapeHtml(tripName)}</h1></hgroup>
<ul>
${renderFact(TYPE_ICONS[type], formatTypeAndLength(preview), dates)}
${locationText && renderFact(markerIcon, locationText)}
${renderFact(peopleIcon, formatHeadcount(preview))}
</ul>
${renderButton(LINK_PAGE_TEXTS.going, buildLinkAnswerPath(token, "going"), "primary")}
${renderButton(LINK_PAGE_TEXTS.maybe, buildLinkAnswerPath(token, "maybe"), "outlined")}
${renderButton(LINK_PAGE_TEXTS.decline, `/g/${token}?rsvp=no`, "text")}
<small>You'll confirm with a code sent by e-mail.<br>Nothing to install.</small>`,
  });
}

export function buildDeclinedPage({ token, preview }: PreviewedLink): HtmlDocument {
  return buildDocument({
    title: preview.tripName,
    landscape: TRIP_TYPE_STYLES[preview.type].landscape,
    mainHtml: `<h1>${escapeHtml(LINK_PAGE_TEXTS.declinedTitle)}</h1>
<p>${escapeHtml(LINK_PAGE_TEXTS.describeDecline(preview.organizerName))}</p>
${renderButton(LINK_PAGE_TEXTS.changeAnswer, `/g/${token}`, "outlined")}`,
  });
}

export function buildUnavailablePage(reason: string): HtmlDocument {
  return buildDocument({
    title: LINK_PAGE_TEXTS.unavailableTitle,
    landscape: "canyon",
    mainHtml: `<h1>${escapeHtml(LINK_PAGE_TEXTS.unavailableTitle)}</h1>
<p>${escapeHtml(reason)}</p>
${renderButton("Open Trailmuster", "/", "outlined")}`,
  });
}
