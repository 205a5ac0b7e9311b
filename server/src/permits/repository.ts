import { buildSearchText } from "@trailmuster/contract/permitSearch";
import type { Permit } from "@trailmuster/contract/permits";
import { and, eq, gte, not, notInArray, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import type { CatalogueRecord } from "../gateways/permitSource";
import {
  type PermitRow,
  permitSourceEvents,
  permits,
  type SourceEventName,
  toPermit,
} from "./models";
import { findNearestWindows } from "./windowRepository";

// "yosemtie" scores 0.38 against "yosemite", and "everest" 0.25 against "forest".
const MIN_WORD_SIMILARITY = 0.35;

const findSourceEventQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(permitSourceEvents)
    .where(eq(permitSourceEvents.name, sql.placeholder("name")))
    .prepare("find_permit_source_event"),
);

const findPermitRowsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(permits)
    .where(sql`${permits.id} = any(${sql.placeholder("ids")})`)
    .prepare("find_permit_rows"),
);

// The catalogue has a few hundred rows, so a sequential scan is faster than a trigram index.
const findSearchMatchesQuery = definePreparedQuery(executor => {
  const terms = sql`unnest(${sql.placeholder("terms")}::text[]) as term`;
  const isWordPrefix = sql`strpos(${permits.searchText}, ' ' || term) > 0`;
  const termScore = sql`greatest((${isWordPrefix})::int, strict_word_similarity(term, ${permits.searchText}))`;
  const score = sql<number>`(select coalesce(min(${termScore}), 1) from ${terms})`;
  // Only a view refetches `inactive`, so a permit that stayed hidden could never become active.
  const isRecentlyInactive = sql`(${permits.inactive}
    and ${permits.fetchedAt} - ${permits.contentFetchedAt} < interval '1 day')`;
  return executor
    .select({ id: permits.id, score })
    .from(permits)
    .where(and(eq(permits.listed, true), not(isRecentlyInactive), gte(score, MIN_WORD_SIMILARITY)))
    .prepare("find_permit_search_matches");
});

export async function findSourceEventTime(
  executor: Executor,
  name: SourceEventName,
): Promise<string | null> {
  const [row] = await findSourceEventQuery(executor).execute({ name });
  return row?.occurredAt ?? null;
}

export async function recordSourceEvent(
  executor: Executor,
  name: SourceEventName,
  occurredAt: string,
): Promise<void> {
  await executor
    .insert(permitSourceEvents)
    .values({ name, occurredAt })
    .onConflictDoUpdate({ target: permitSourceEvents.name, set: { occurredAt } });
}

export async function findPermitRow(
  executor: Executor,
  id: string,
): Promise<PermitRow | undefined> {
  const [row] = await findPermitRowsQuery(executor).execute({ ids: [id] });
  return row;
}

/** Returns the saved permits among `ids`, in that order, each with its nearest windows. */
export async function findPermits(executor: Executor, ids: readonly string[]): Promise<Permit[]> {
  if (ids.length === 0) return [];
  const rows = await findPermitRowsQuery(executor).execute({ ids });
  const feedFetchedAt = await findSourceEventTime(executor, "feedFetched");
  const windows = feedFetchedAt ? await findNearestWindows(executor, ids, feedFetchedAt) : [];
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(row =>
      toPermit(
        row,
        windows.filter(window => window.permitId === row.id),
        feedFetchedAt,
      ),
    );
}

/** `score` is 1 if every term is a word prefix, else the trigram similarity of the worst term. */
export function findSearchMatches(
  executor: Executor,
  terms: readonly string[],
): Promise<{ id: string; score: number }[]> {
  return findSearchMatchesQuery(executor).execute({ terms });
}

export async function saveCatalogue(
  tx: Executor,
  records: readonly CatalogueRecord[],
  fetchedAt: string,
): Promise<void> {
  const rows = records.map(record => ({
    ...record,
    searchText: buildSearchText(record),
    fetchedAt,
  }));
  await tx
    .insert(permits)
    .values(rows)
    .onConflictDoUpdate({
      target: permits.id,
      set: {
        name: sql`excluded.name`,
        facilityName: sql`excluded.facility_name`,
        summary: sql`excluded.summary`,
        lat: sql`excluded.lat`,
        lon: sql`excluded.lon`,
        state: sql`excluded.state`,
        timeZone: sql`excluded.time_zone`,
        previewUrl: sql`excluded.preview_url`,
        searchText: sql`excluded.search_text`,
        listed: true,
        fetchedAt,
      },
    });
  const listedIds = rows.map(row => row.id);
  await tx.update(permits).set({ listed: false }).where(notInArray(permits.id, listedIds));
}

export async function updatePermit(
  executor: Executor,
  id: string,
  fields: Partial<PermitRow>,
): Promise<void> {
  await executor.update(permits).set(fields).where(eq(permits.id, id));
}
