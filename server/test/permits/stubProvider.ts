import type { IncomingHttpHeaders } from "node:http";
import { fastify } from "fastify";
import { onTestFinished } from "vitest";
import { createRecreationGovSource } from "../../src/permits/recreationGov/source";

export const SEARCH_PATH = "/api/search";
export const FEED_PATH = "/api/lottery/available";
export const CONTENT_PATH = "/api/permitcontent/100";
export const ASSET_MEDIA_PATH = "/api/media/public/asset/100";
export const PERMIT_MEDIA_PATH = "/api/media/public/permit/100";
export const RIDB_MEDIA_PATH = "/ridb/facilities/100/media";

/**
 * Serves `responses` by path until the test ends; a test may reassign them. A number is a status,
 * a function receives the query, and anything else is the body. Other paths get 404.
 */
export async function startStubProvider(responses: Record<string, unknown>, ridbApiKey?: string) {
  const requests: { path: string; query: Record<string, string>; headers: IncomingHttpHeaders }[] =
    [];
  const app = fastify({ forceCloseConnections: true });
  app.get<{ Querystring: Record<string, string> }>("*", async ({ url, query, headers }, reply) => {
    const [path] = url.split("?");
    requests.push({ path, query, headers });
    const entry = responses[path] ?? 404;
    const response = typeof entry === "function" ? await entry(query) : entry;
    return typeof response === "number" ? reply.code(response).send() : response;
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => app.close());
  const settings = { RECREATION_GOV_URL: url, RIDB_URL: `${url}/ridb`, RIDB_API_KEY: ridbApiKey };
  return {
    settings,
    responses,
    requests,
    source: createRecreationGovSource(settings),
    countRequests: (path: string) => requests.filter(request => request.path === path).length,
  };
}

export function buildSearchRecord(fields: object = {}) {
  return { entity_id: "100", entity_type: "permit", name: "Granite Basin", ...fields };
}

export function buildSearchPage(...results: unknown[]) {
  return { results, size: results.length, start: "0", total: results.length };
}

export function buildContent(fields: object = {}) {
  return { payload: { id: "100", description: { description: "<p>High lakes.</p>" }, ...fields } };
}

export function buildRun(fields: object = {}) {
  return {
    name: "Summer lottery",
    inventory_id: "100",
    inventory_type: "permit",
    open_at: "2090-02-01T15:00:00Z",
    close_at: "2090-03-02T07:59:00Z",
    announced_at: "2090-03-15T15:00:00Z",
    ...fields,
  };
}

export function buildMediaItem(name: string, fields: object = {}) {
  return {
    url: `https://cdn.example/${name}.webp`,
    mime_type: "image/jpeg",
    is_public: true,
    ...fields,
  };
}
