import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { startTestServer, type TestServer } from "../support/testServer";

const INDEX_HTML = "<!doctype html><title>Trailmuster</title>";
const BUNDLE_PATH = `/index-${"0a".repeat(16)}.js`;
const BUNDLE_TEXT = "console.log('trail');\n".repeat(500);
const FINGERPRINT = Array(32).fill("AB").join(":");

let server: TestServer;
let webAppDirectory: string;

beforeAll(async () => {
  webAppDirectory = await mkdtemp(join(tmpdir(), "trailmuster-web-"));
  await writeFile(join(webAppDirectory, "index.html"), INDEX_HTML);
  await writeFile(join(webAppDirectory, "sw.js"), BUNDLE_TEXT);
  await writeFile(join(webAppDirectory, BUNDLE_PATH), BUNDLE_TEXT);
  server = await startTestServer({
    environment: {
      WEB_APP_DIRECTORY: webAppDirectory,
      APPLE_TEAM_ID: "A1B2C3D4E5",
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
    },
  });
});
afterAll(async () => {
  await server.close();
  await rm(webAppDirectory, { recursive: true });
});

test.each(["/", "/app", "/app/trips/1/gear", "/join", "/join/ABCD2345"])(
  "%s serves the web app",
  async path => {
    expect(await server.signedOut.get(path)).toMatchObject({ status: 200, body: INDEX_HTML });
  },
);

test.each(["/missing.js", "/application", "/trips/1/unknown"])(
  "%s gets the API's 404",
  async path => {
    const response = await server.signedOut.get(path);
    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  },
);

test.each(["/%00", "/%zz", "/..%2fpackage.json"])(
  "the malformed path %s gets a 4xx",
  async path => {
    expect([400, 403, 404]).toContain((await server.signedOut.get(path)).status);
  },
);

test.each([
  [BUNDLE_PATH, "public, max-age=31536000, immutable"],
  ["/", "no-cache"],
  ["/join/ABCD2345", "no-cache"],
  ["/sw.js", "no-cache"],
  ["/health", "no-store"],
])("%s has Cache-Control %s", async (path, expectedValue) => {
  expect((await server.signedOut.get(path)).headers.get("cache-control")).toBe(expectedValue);
});

test.each(["br", "gzip"])("a bundle is compressed with %s", async encoding => {
  const response = await fetch(`${server.url}${BUNDLE_PATH}`, {
    headers: { "accept-encoding": encoding },
  });
  expect(response.headers.get("content-encoding")).toBe(encoding);
  expect(await response.text()).toBe(BUNDLE_TEXT);
});

test("a bundle that the build compressed is sent without compressing it again", async () => {
  const compressedBundle = brotliCompressSync(BUNDLE_TEXT);
  await writeFile(join(webAppDirectory, "precompressed.js"), BUNDLE_TEXT);
  await writeFile(join(webAppDirectory, "precompressed.js.br"), compressedBundle);

  const response = await fetch(`${server.url}/precompressed.js`, {
    headers: { "accept-encoding": "gzip, deflate, br, zstd" },
  });

  expect(response.headers.get("content-type")).toContain("javascript");
  expect(response.headers.get("content-length")).toBe(String(compressedBundle.length));
  expect(await response.text()).toBe(BUNDLE_TEXT);
});

test.each(["/", "/privacy", "/health", "/me"])("%s forbids framing and sniffing", async path => {
  const { headers } = await server.signedOut.get(path);
  expect(headers.get("content-security-policy")).toContain("frame-ancestors 'none'");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
});

test("the web app's policy allows neither inline scripts nor eval", async () => {
  const { headers } = await server.signedOut.get("/");
  const scriptSources = headers.get("content-security-policy")?.match(/script-src [^;]+/)?.[0];
  expect(scriptSources).not.toMatch(/'unsafe-(inline|eval)'/);
});

test.each(["/privacy", "/delete-account"])("%s names the support address", async path => {
  expect((await server.signedOut.get(path)).body).toContain("mailto:support@trailmuster.example");
});

test("Apple's link file covers only the links for members", async () => {
  const { body } = await server.signedOut.get("/.well-known/apple-app-site-association");
  expect(body.applinks.details).toEqual([
    {
      appIDs: ["A1B2C3D4E5.com.trailmuster.app"],
      components: [{ "/": "/app/*" }, { "/": "/join/*" }, { "/": "/g/*" }],
    },
  ]);
});

test("Android's link file names the package and its certificate", async () => {
  const { body } = await server.signedOut.get("/.well-known/assetlinks.json");
  expect(body).toMatchObject([
    { target: { package_name: "com.trailmuster.app", sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test("the API runs without a web build", async () => {
  const environment = { WEB_APP_DIRECTORY: join(webAppDirectory, "missing") };
  const apiServer = await startTestServer({ environment });
  onTestFinished(apiServer.close);
  expect((await apiServer.signedOut.get("/health")).status).toBe(200);
});

test("a browser gets a page for a mistyped address", async () => {
  const response = await fetch(`${server.url}/tirps`, { headers: { accept: "text/html,*/*" } });

  expect(response.status).toBe(404);
  expect(await response.text()).toContain("<h1>Page not found</h1>");
});
