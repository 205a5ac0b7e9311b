import type * as z from "zod";
import { PermitSourceError, type SourceList } from "../../gateways/permitSource";

// The provider's CDN answers 403 to a missing or library-default User-Agent.
const USER_AGENT = "Trailmuster/1.0 (trip planner; read-only permit lookup)";

export interface Endpoint {
  baseUrl: string;
  headers?: Record<string, string>;
}

function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(issue => `${issue.path.join(".") || "value"}: ${issue.message}`)
    .join("; ");
}

/** Makes one GET request. Anything but a 2xx JSON body that matches `schema` is an error. */
export async function fetchJson<Body>(
  { baseUrl, headers }: Endpoint,
  path: string,
  schema: z.ZodType<Body>,
  signal: AbortSignal,
): Promise<Body> {
  const url = `${baseUrl}${path}`;
  const response = await fetch(url, {
    headers: { "user-agent": USER_AGENT, accept: "application/json", ...headers },
    signal,
  }).catch((cause: unknown) => {
    throw new PermitSourceError(`GET ${url} got no response`, undefined, { cause });
  });
  if (!response.ok) {
    throw new PermitSourceError(`GET ${url} returned ${response.status}`, response.status);
  }
  const body = await response.json().catch((cause: unknown) => {
    throw new PermitSourceError(`GET ${url} returned no valid JSON`, undefined, { cause });
  });
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new PermitSourceError(
    `GET ${url} returned an unexpected shape (${describeIssues(result.error)})`,
  );
}

/** Skips invalid records. If all are invalid the format has changed, which is an error. */
export function parseRecords<Item>(
  records: readonly unknown[],
  schema: z.ZodType<Item>,
): SourceList<Item> {
  const results = records.map(record => schema.safeParse(record));
  const items = results.flatMap(result => (result.success ? [result.data] : []));
  const problems = results.flatMap(result => (result.success ? [] : describeIssues(result.error)));
  if (items.length === 0 && problems.length > 0) {
    throw new PermitSourceError(`all ${problems.length} records are invalid (${problems[0]})`);
  }
  return { items, problems };
}
