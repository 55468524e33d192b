import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { Graphics } from "@/drawing/graphics";
import { loadGraphics } from "../fonts";
import { fontPath } from "./font-files";

const require = createRequire(import.meta.url);

/** Skia's headless build, loaded the way its documentation gives for Node. */
export async function loadNodeGraphics(): Promise<Graphics> {
  await require("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb").LoadSkiaWeb();
  const { Skia } = require("@shopify/react-native-skia/lib/commonjs/headless").getSkiaExports();
  return loadGraphics(Skia, (font) => readFile(fontPath(font)));
}
