import { onTestFinished } from "vitest";
import { startTestServer } from "../support/testServer";
import {
  ASSET_MEDIA_PATH,
  buildContent,
  buildMediaItem,
  buildRun,
  buildSearchPage,
  buildSearchRecord,
  CONTENT_PATH,
  FEED_PATH,
  SEARCH_PATH,
  startStubProvider,
} from "./stubProvider";

export const PREVIEW_URL = "https://cdn.example/preview.webp";

/** Starts a server, until the test ends, whose provider has permit 100 with one future window. */
export async function startStubbedServer() {
  const provider = await startStubProvider({
    [SEARCH_PATH]: buildSearchPage(
      buildSearchRecord({ state_code: "Arizona", preview_image_url: PREVIEW_URL }),
    ),
    [FEED_PATH]: { lotteries: [buildRun()] },
    [CONTENT_PATH]: buildContent(),
    [ASSET_MEDIA_PATH]: { result: [buildMediaItem("a")] },
  });
  const server = await startTestServer({ environment: provider.settings });
  onTestFinished(() => server.close());
  return {
    provider,
    context: server.context,
    clock: server.clock,
    user: await server.createUser(),
  };
}
