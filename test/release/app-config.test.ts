import { execFile } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { describe, expect, test } from "vitest";
import { z } from "zod";

const ROOT = path.resolve(import.meta.dirname, "../..");
const LIBRARY_PERMISSION = /(?<=<uses-permission[^>]*android:name=")[^"]+/g;
const require = createRequire(import.meta.url);

const elementSchema = z.object({ $: z.record(z.string(), z.string()) });
const configSchema = z.looseObject({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({ infoPlist: z.looseObject({}), entitlements: z.looseObject({}) }),
      android: z.object({
        manifest: z.object({
          manifest: z.object({
            "uses-permission": z.array(elementSchema),
            application: z.tuple([elementSchema]),
          }),
        }),
      }),
    }),
  }),
});
const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z.array(z.object({ sourceDir: z.string() })).default([]),
    }),
  ),
  configuration: z.object({ buildFromSource: z.array(z.string()) }).optional(),
});
const communityModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

async function runForJson(cwd: string, script: string, args: string[]): Promise<unknown> {
  const command = [require.resolve(script), ...args, "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd, env });
  return JSON.parse(stdout);
}

async function resolveLinking(folder: string, platform: "apple" | "android") {
  const [expo, community] = await Promise.all([
    runForJson(folder, "expo/bin/autolinking", ["resolve", "--platform", platform]),
    runForJson(folder, "expo/bin/autolinking", [
      "react-native-config",
      "--platform",
      platform === "apple" ? "ios" : platform,
    ]),
  ]);
  const { modules, configuration } = expoModulesSchema.parse(expo);
  const { dependencies } = communityModulesSchema.parse(community);
  return {
    names: [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
    androidFolders: [
      ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(dependencies).map(({ root }) => path.join(root, "android")),
    ],
    builtFromSource: configuration?.buildFromSource,
  };
}

async function resolveVariant(folder: string) {
  const { _internal: internal, ...config } = configSchema.parse(
    await runForJson(folder, "expo/bin/cli", ["config", "--type", "introspect"]),
  );
  const { ios, android } = internal.modResults;
  const linking = {
    apple: await resolveLinking(folder, "apple"),
    android: await resolveLinking(folder, "android"),
  };
  return { config, ...ios, manifest: android.manifest.manifest, linking };
}

type Variant = Awaited<ReturnType<typeof resolveVariant>>;

/** Gradle adds what each library's manifest asks for, unless the app's manifest removes it. */
function mergedPermissions({ manifest, linking }: Variant): string[] {
  const names = new Set(
    linking.android.androidFolders
      .map((folder) => path.join(folder, "src/main/AndroidManifest.xml"))
      .filter((file) => existsSync(file))
      .flatMap((file) => readFileSync(file, "utf8").match(LIBRARY_PERMISSION) ?? []),
  );
  for (const { $: attributes } of manifest["uses-permission"]) {
    const name = attributes["android:name"] ?? "";
    if (attributes["tools:node"] === "remove") names.delete(name);
    else names.add(name);
  }
  return [...names].map((name) => name.replace("android.permission.", "")).sort();
}

function readText(file: string): string {
  return readFileSync(path.join(ROOT, file), "utf8");
}

const [production, development] = await Promise.all([
  resolveVariant(ROOT),
  resolveVariant(path.join(ROOT, "dev")),
]);

describe.each([
  {
    variant: production,
    name: "Peelwell",
    id: "app.peelwell.labels",
    scheme: "peelwell",
    permissions: ["CAMERA", "VIBRATE", "WRITE_EXTERNAL_STORAGE"],
  },
  {
    variant: development,
    name: "Peelwell Dev",
    id: "app.peelwell.labels.dev",
    scheme: "peelwell-dev",
    permissions: ["CAMERA", "INTERNET", "VIBRATE", "WRITE_EXTERNAL_STORAGE"],
  },
])("$name", ({ variant, name, id, scheme, permissions }) => {
  test("has its own name and ids, and the package's version", () => {
    const { version } = z
      .object({ version: z.string() })
      .parse(JSON.parse(readText("package.json")));
    expect(variant.config).toMatchObject({
      name,
      scheme,
      version,
      ios: { bundleIdentifier: id },
      android: { package: id },
    });
  });

  test("follows the system's theme, turns, and runs on tablets", () => {
    expect(variant.config).toMatchObject({
      userInterfaceStyle: "automatic",
      orientation: "default",
      ios: { supportsTablet: true },
    });
  });

  test("asks iOS for the camera and photos only, in its own words", () => {
    const usages = Object.entries(variant.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    expect(Object.fromEntries(usages)).toEqual({
      NSCameraUsageDescription: "Peelwell uses the camera when you take a photo for a label.",
      NSPhotoLibraryUsageDescription: "Peelwell uses the photo you choose on your label.",
      NSPhotoLibraryAddUsageDescription: "Peelwell saves a label image when you choose Save Image.",
      // Expo adds this wherever expo-dev-client is installed, linked or not, together with a build
      // step that strips it from release builds as long as it has this wording.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
    expect(variant.entitlements).toEqual({});
  });

  test("asks Android for no permission that it does not use", () => {
    expect(mergedPermissions(variant)).toEqual(permissions);
  });

  test("stays out of Android's cloud backup", () => {
    expect(variant.manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("compiles the patched iOS modules, as precompiled ones would lack the patches", () => {
    expect(variant.linking.apple.builtFromSource).toEqual(["expo-print", "expo-image-picker"]);
  });
});

describe.each(["apple", "android"] as const)("native modules on %s", (platform) => {
  const released = production.linking[platform].names;

  test("the release has no development client", () => {
    expect(released.filter((name) => name.startsWith("expo-dev-"))).toEqual([]);
  });

  test("the development build has the client and all that the release has", () => {
    const linked = new Set(development.linking[platform].names);
    expect([...released, "expo-dev-client"].filter((name) => !linked.has(name))).toEqual([]);
  });
});

describe("patches", () => {
  test("iOS prints single-sided", () => {
    const source = readText("node_modules/expo-print/ios/ExpoPrintWithPrinter.swift");
    expect(source.match(/UIPrintInfo\.Duplex\.\w+/g)).toEqual(["UIPrintInfo.Duplex.none"]);
  });

  test("the iOS picker asks about Live Photos only when they are wanted", () => {
    expect(readText("node_modules/expo-image-picker/ios/MediaHandler.swift")).toContain(
      "if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject(",
    );
  });
});
