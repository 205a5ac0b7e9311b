import type { AddressInfo } from "node:net";
import { type FastifyRequest, fastify } from "fastify";
import sharp from "sharp";
import { drawLandscape } from "./landscape";
import {
  buildContentPayload,
  buildLotteryRun,
  buildMediaItems,
  buildSearchRecord,
} from "./responses";
import { SAMPLE_PERMITS, type SamplePermit } from "./samplePermits";
import { buildSampleWindows, type SampleWindow } from "./sampleWindows";

const LOOPBACK_HOST = "127.0.0.1";

interface PermitProviderOptions {
  port?: number;
  /** The host in photo URLs, such as a LAN address. If set, all interfaces listen. */
  advertisedHost?: string;
}

export interface PermitProvider {
  /** The value for RECREATION_GOV_URL. */
  url: string;
  /** The path and query of each API request, oldest first. Photo downloads are not listed. */
  requests: string[];
  /** While `isDown`, every API request gets 503. */
  setOutage(isDown: boolean): void;
  setWindows(facilityId: string, windows: SampleWindow[]): void;
  close(): Promise<void>;
}

type PermitRoute = { Params: { facilityId: string } };
type PhotoRoute = { Params: { facilityId: string; index: string } };
type SearchRoute = { Querystring: { start?: string; size?: string } };

function requireSamplePermit({ params }: FastifyRequest<PermitRoute>): SamplePermit {
  const permit = SAMPLE_PERMITS.find(({ facilityId }) => facilityId === params.facilityId);
  if (permit) return permit;
  throw Object.assign(new Error(`unknown facilityId ${params.facilityId}`), { statusCode: 404 });
}

/** Starts a local stand-in for Recreation.gov. */
export async function startPermitProvider({
  port = 0,
  advertisedHost,
}: PermitProviderOptions = {}): Promise<PermitProvider> {
  const app = fastify({ forceCloseConnections: true });
  const requests: string[] = [];
  const windowsByFacilityId = new Map(
    SAMPLE_PERMITS.map(permit => [permit.facilityId, buildSampleWindows(permit, Date.now())]),
  );
  let hasOutage = false;
  const getOrigin = (host = LOOPBACK_HOST): string =>
    `http://${host}:${(app.server.address() as AddressInfo).port}`;

  app.addHook("onRequest", async (request, reply) => {
    if (!request.url.startsWith("/api/")) return;
    requests.push(request.url);
    if (hasOutage) await reply.code(503).send("Service Unavailable");
  });

  app.get<SearchRoute>("/api/search", ({ query: { start = "0", size = "20" } }) => {
    const page = SAMPLE_PERMITS.slice(Number(start), Number(start) + Number(size));
    const results = page.map(permit => buildSearchRecord(permit, getOrigin(advertisedHost)));
    return { results, size: results.length, start, total: SAMPLE_PERMITS.length };
  });

  app.get<PermitRoute>("/api/permitcontent/:facilityId", request => {
    const permit = requireSamplePermit(request);
    return {
      payload: buildContentPayload(permit, windowsByFacilityId.get(permit.facilityId) ?? []),
    };
  });

  app.get<PermitRoute>("/api/media/public/asset/:facilityId", request => ({
    result: buildMediaItems(requireSamplePermit(request), getOrigin(advertisedHost)),
  }));

  app.get("/api/lottery/available", () => ({
    lotteries: [...windowsByFacilityId].flatMap(([facilityId, windows]) =>
      windows.map(window => buildLotteryRun(facilityId, window)),
    ),
  }));

  app.get<PhotoRoute>("/photos/:facilityId/:index.webp", (request, reply) => {
    const svg = drawLandscape(requireSamplePermit(request), Number(request.params.index));
    reply
      .type("image/webp")
      .headers({ "cache-control": "max-age=86400", "access-control-allow-origin": "*" });
    return sharp(Buffer.from(svg)).webp({ quality: 90, effort: 0 }).toBuffer();
  });

  await app.listen({ port, host: advertisedHost ? "0.0.0.0" : LOOPBACK_HOST });
  return {
    url: getOrigin(),
    requests,
    setOutage(isDown) {
      hasOutage = isDown;
    },
    setWindows(facilityId, windows) {
      windowsByFacilityId.set(facilityId, windows);
    },
    close: () => app.close(),
  };
}
