// A mention is plain text, "@" and a name, so a draft keeps it and it can be typed by hand.

import type { Actor, Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import { getAccountMembers, getMemberNames } from "@/core/members";

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
/** An "@" within an e-mail address or a link starts no mention. */
const MENTION_START = /(^|[\s(])@/g;

export interface MentionTarget {
  name: string;
  /** Null for everyone. */
  member: Member | null;
}

const EVERYONE: MentionTarget = { name: "everyone", member: null };

interface MentionSegment {
  text: string;
  startIndex: number;
  target?: MentionTarget;
}

/** The partial mention before the caret. `startIndex` is the index of its "@". */
export interface MentionQuery {
  startIndex: number;
  text: string;
}

function toTargets(selected: readonly Member[], members: readonly Member[]): MentionTarget[] {
  const names = getMemberNames(members);
  return selected.map(member => ({ name: names.get(member.id) ?? member.displayName, member }));
}

/** Returns whom `actor` can mention. A guest has no account to be told. */
export function listMentionTargets(members: readonly Member[], actor: Actor): MentionTarget[] {
  const others = getAccountMembers(members).filter(({ id }) => id !== actor.memberId);
  const targets = toTargets(others, members);
  return actor.role === "organizer" && others.length > 0 ? [...targets, EVERYONE] : targets;
}

export function listMentionedTargets(
  { mentionIds, mentionsEveryone }: Message,
  members: readonly Member[],
): MentionTarget[] {
  const targets = toTargets(
    members.filter(({ id }) => mentionIds.includes(id)),
    members,
  );
  return mentionsEveryone ? [...targets, EVERYONE] : targets;
}

/** Returns each name, and each first name that only one target has, longest first. */
function listAliases(targets: readonly MentionTarget[]): { text: string; target: MentionTarget }[] {
  const getFirstName = ({ name }: MentionTarget): string => name.split(" ")[0] ?? name;
  const firstNames = targets.map(target => getFirstName(target).toLowerCase());
  return targets
    .flatMap(target => {
      const firstName = getFirstName(target);
      const isUnique = firstNames.filter(name => name === firstName.toLowerCase()).length === 1;
      return [target.name, ...(isUnique ? [firstName] : [])].map(text => ({ text, target }));
    })
    .sort((first, second) => second.text.length - first.text.length);
}

function listMentionStarts(text: string): number[] {
  return [...text.matchAll(MENTION_START)].map(match => match.index + match[0].length - 1);
}

function startsWithWord(text: string, word: string): boolean {
  const hasPrefix = text.slice(0, word.length).toLowerCase() === word.toLowerCase();
  return hasPrefix && !WORD_CHARACTER.test(text.charAt(word.length));
}

/** The segments' texts, joined, equal `text`. */
export function splitAtMentions(text: string, targets: readonly MentionTarget[]): MentionSegment[] {
  const aliases = listAliases(targets);
  const segments: MentionSegment[] = [];
  let cursor = 0;
  for (const startIndex of listMentionStarts(text)) {
    const alias = aliases.find(alias => startsWithWord(text.slice(startIndex + 1), alias.text));
    if (!alias || startIndex < cursor) continue;
    segments.push({ text: text.slice(cursor, startIndex), startIndex: cursor });
    cursor = startIndex + 1 + alias.text.length;
    segments.push({ text: text.slice(startIndex, cursor), startIndex, target: alias.target });
  }
  segments.push({ text: text.slice(cursor), startIndex: cursor });
  return segments.filter(segment => segment.text !== "");
}

export function findMentions(
  text: string,
  targets: readonly MentionTarget[],
): Pick<Message, "mentionIds" | "mentionsEveryone"> {
  const mentioned = new Set(splitAtMentions(text, targets).map(segment => segment.target));
  return {
    mentionIds: [...mentioned].flatMap(target => target?.member?.id ?? []),
    mentionsEveryone: mentioned.has(EVERYONE),
  };
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | undefined {
  const startIndex = listMentionStarts(text.slice(0, caretIndex)).at(-1);
  if (startIndex === undefined) return undefined;
  return { startIndex, text: text.slice(startIndex + 1, caretIndex) };
}

function removeCaseAndAccents(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Returns the targets with a word that starts with `query`. An exact match, or everyone, is first. */
export function suggestTargets(
  targets: readonly MentionTarget[],
  query: MentionQuery,
): MentionTarget[] {
  if (query.text.endsWith(" ")) return [];
  const prefix = removeCaseAndAccents(query.text);
  const isFirst = (target: MentionTarget): boolean =>
    prefix === "" ? target === EVERYONE : removeCaseAndAccents(target.name) === prefix;
  return targets
    .filter(({ name }) => ` ${removeCaseAndAccents(name)}`.includes(` ${prefix}`))
    .sort((first, second) => Number(isFirst(second)) - Number(isFirst(first)));
}

export function insertMention(
  text: string,
  query: MentionQuery,
  { name }: MentionTarget,
): { text: string; caretIndex: number } {
  const head = `${text.slice(0, query.startIndex)}@${name} `;
  const tail = text.slice(query.startIndex + 1 + query.text.length).replace(/^ /, "");
  return { text: head + tail, caretIndex: head.length };
}
