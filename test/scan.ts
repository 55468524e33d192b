import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Left to itself, the library fetches its WebAssembly from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

export async function scan(png: Uint8Array): Promise<{ format: string; text: string }[]> {
  const results = await readBarcodes(png, { textMode: "Plain", tryInvert: false });
  return results.map(({ format, text }) => ({ format, text }));
}
