import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import type { Services } from "@/platform/services";

/** Skia's WebAssembly must be running before any module that uses Skia is loaded. */
export async function startInBrowser(adapt: (services: Services) => Services): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => require("canvaskit-wasm/bin/full/canvaskit.wasm") });
  const { createBrowserServices }: typeof import("./services") = require("./services");
  const { registerApp }: typeof import("@/register-app") = require("@/register-app");
  registerApp(adapt(await createBrowserServices()));
}
