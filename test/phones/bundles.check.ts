import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import {
  CLIENT_DIRECTORY,
  RELEASE_SETTINGS,
  ROOT_DIRECTORY,
  runExpoCommand,
  WEB_SETTINGS,
} from "./support/expo";

// The hermes-compiler package has no binary for Arm Linux.
const CAN_COMPILE_BYTECODE = process.platform !== "linux" || process.arch === "x64";
const NON_PRODUCTION_DIRECTORY = /\/(dev|test|bench)\//;

/** Returns the bundles in `directory`, and the paths of our own files that their maps list. */
async function readBundles(directory: string) {
  const names = await readdir(directory, { recursive: true });
  const readFiles = (pattern: RegExp) =>
    Promise.all(
      names.filter(name => pattern.test(name)).map(name => readFile(join(directory, name))),
    );
  const sourcePaths: string[] = (await readFiles(/\.map$/))
    .flatMap(sourceMap => JSON.parse(sourceMap.toString()).sources)
    .filter(path => !path.includes("node_modules"));
  return { code: Buffer.concat(await readFiles(/\.(js|hbc)$/)), sourcePaths };
}

type Bundles = Awaited<ReturnType<typeof readBundles>>;

async function exportBundles(platform: string, settings: NodeJS.ProcessEnv): Promise<Bundles> {
  const outputDirectory = await mkdtemp(join(tmpdir(), "trailmuster-export-"));
  const options = ["--platform", platform, "--output-dir", outputDirectory, "--source-maps"];
  if (!CAN_COMPILE_BYTECODE) options.push("--no-bytecode");
  try {
    await runExpoCommand(["expo", "export", ...options], CLIENT_DIRECTORY, settings);
    return await readBundles(outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

function expectOnlyProductionSources({ sourcePaths }: Bundles) {
  expect(sourcePaths).toContainEqual(expect.stringMatching(/^[./]*\/contract\/src\/errors\.ts$/));
  expect(sourcePaths.filter(path => NON_PRODUCTION_DIRECTORY.test(path))).toEqual([]);
}

describe.each(["ios", "android"])("the %s bundle", platform => {
  let bundles: Bundles;

  beforeAll(async () => {
    bundles = await exportBundles(platform, RELEASE_SETTINGS);
  });

  test("holds no development or test code", () => {
    expectOnlyProductionSources(bundles);
  });

  test("holds no web implementation", () => {
    expect(bundles.sourcePaths.filter(path => path.includes(".web."))).toEqual([]);
  });

  test("takes the server's URL and its Google Maps key from the settings", () => {
    expect(bundles.code.includes(RELEASE_SETTINGS.EXPO_PUBLIC_API_URL)).toBe(true);
    expect(bundles.code.includes(`${platform}-maps-key`)).toBe(true);
  });

  test("fails to build without EXPO_PUBLIC_API_URL", async () => {
    await expect(exportBundles(platform, {})).rejects.toThrow("require EXPO_PUBLIC_API_URL");
  });
});

// client/dist has no source maps, so the same export is repeated with them.
test("the web bundle holds no development or test code", async () => {
  expectOnlyProductionSources(await exportBundles("web", WEB_SETTINGS));
});

test("the server's bundles hold no development or test code", async () => {
  expectOnlyProductionSources(await readBundles(join(ROOT_DIRECTORY, "server/dist")));
});
