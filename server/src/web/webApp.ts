import { existsSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import fastifyStatic from "@fastify/static";
import { WEB_APP_PATH_PREFIXES } from "@trailmuster/contract/http";
import type { Router } from "../core/router";

const INDEX_FILE = "index.html";
// Expo puts an MD5 of the content in the name of each bundle and asset.
const CONTENT_HASH = /[0-9a-f]{32}/;

function getCacheControl(filePath: string): string {
  return CONTENT_HASH.test(basename(filePath)) ? "public, max-age=31536000, immutable" : "no-cache";
}

export const webAppRouter: Router = async (app, { context }) => {
  const root = resolve(context.settings.WEB_APP_DIRECTORY);
  if (!existsSync(join(root, INDEX_FILE))) {
    app.log.info("the web app is not built; serving the API only");
    return;
  }
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    preCompressed: true,
    setHeaders: (reply, filePath) => reply.header("cache-control", getCacheControl(filePath)),
  });
  for (const path of WEB_APP_PATH_PREFIXES.flatMap(prefix => [prefix, `${prefix}/*`])) {
    app.get(path, (_request, reply) => reply.sendFile(INDEX_FILE));
  }
};
