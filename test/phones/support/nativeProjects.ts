import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";
import { CLIENT_DIRECTORY, ROOT_DIRECTORY, runExpoCommand } from "./expo";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "release.json", "assets", "plugins"];

async function readPlist(path: string) {
  return plist.parse(await readFile(path, "utf8"));
}

async function readNativeProjects(projectDirectory: string) {
  const iosDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const readText = (path: string) => readFile(join(projectDirectory, path), "utf8");
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
  return {
    ios: {
      info: await readPlist(join(iosDirectory, "Info.plist")),
      entitlements: await readPlist(join(iosDirectory, `${basename(iosDirectory)}.entitlements`)),
      privacyManifest: await readPlist(join(iosDirectory, "PrivacyInfo.xcprivacy")),
      xcodeProject: await readFile(`${iosDirectory}.xcodeproj/project.pbxproj`, "utf8"),
      appDelegate: await readFile(join(iosDirectory, "AppDelegate.swift"), "utf8"),
      podfile: await readText("ios/Podfile"),
    },
    android: {
      manifest: androidManifest.manifest,
      application: AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest),
      activity: AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest),
      gradleProperties: await readText("android/gradle.properties"),
      debugManifest: await readText("android/app/src/debug/AndroidManifest.xml"),
      buildScript: await readText("android/app/build.gradle"),
      fontFiles: await readdir(join(projectDirectory, "android/app/src/main/assets/fonts")),
    },
  };
}

export type NativeProjects = Awaited<ReturnType<typeof readNativeProjects>>;

/** Runs `expo prebuild` in a temporary copy, because it also rewrites package.json. */
export async function generateNativeProjects(settings: NodeJS.ProcessEnv): Promise<NativeProjects> {
  const projectDirectory = await mkdtemp(join(tmpdir(), "trailmuster-prebuild-"));
  try {
    for (const name of PREBUILD_INPUTS) {
      await cp(join(CLIENT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
    }
    await symlink(join(ROOT_DIRECTORY, "node_modules"), join(projectDirectory, "node_modules"));
    await runExpoCommand(["expo", "prebuild", "--no-install"], projectDirectory, settings);
    return await readNativeProjects(projectDirectory);
  } finally {
    await rm(projectDirectory, { recursive: true });
  }
}

/** Returns the root of each package that autolinking adds to the build of `platform`. */
async function listLinkedPackages(platform: string): Promise<string[]> {
  async function runAutolinking(command: string) {
    const parameters = [command, "--platform", platform, "--json"];
    return JSON.parse(
      await runExpoCommand(["expo-modules-autolinking", ...parameters], CLIENT_DIRECTORY, {}),
    );
  }
  const expoModules = await runAutolinking("search");
  const { reactNativePath, dependencies } = await runAutolinking("react-native-config");
  return [
    reactNativePath,
    ...Object.values<{ path: string }>(expoModules).map(({ path }) => path),
    ...Object.values<{ root: string }>(dependencies).map(({ root }) => root),
  ];
}

async function findLibraryFiles(platform: string, pathPattern: RegExp): Promise<string[]> {
  const paths: string[] = [];
  for (const directory of await listLinkedPackages(platform)) {
    const names = await readdir(directory, { recursive: true });
    paths.push(...names.filter(name => pathPattern.test(name)).map(name => join(directory, name)));
  }
  return paths;
}

/** Returns the manifests that Gradle merges into the app's, except those of Maven dependencies. */
export async function readLibraryManifests() {
  const paths = await findLibraryFiles("android", /^android\/src\/main\/AndroidManifest\w*\.xml$/);
  const files = await Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return files.map(file => file.manifest);
}

export async function readLibraryPrivacyManifests() {
  return Promise.all((await findLibraryFiles("ios", /PrivacyInfo\.xcprivacy$/)).map(readPlist));
}
