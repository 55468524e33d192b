import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { PNG } from "pngjs";
import { z } from "zod";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { layOutBarcode, MIN_MODULE_MM } from "@/barcodes/layout";
import type { Symbology } from "@/barcodes/symbology";
import { type Box, placement } from "@/drawing/geometry";
import type { Mark } from "@/drawing/marks";

interface Scanned {
  format: string;
  text: string;
}

// Left to itself, the library fetches its WebAssembly from a CDN.
const wasmPath = createRequire(`${process.cwd()}/`).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

const upcEDetails = z.object({ UPCE: z.string() });

/**
 * Every code that ZXing finds in a picture, in any quarter turn. The formats are EAN13, EAN8,
 * UPCE, Code128, Code39 and QRCode. A UPC-A has the same bars as the EAN-13 with a 0 in front, and
 * is reported as that: EAN13, with 13 digits. A UPC-E is reported by its own 8 digits.
 */
export async function scan(png: Uint8Array): Promise<Scanned[]> {
  const results = await readBarcodes(png, {
    // Plain "Code39" would take pairs such as +A for escapes, and report a lower-case letter.
    formats: ["EAN13", "EAN8", "UPCE", "Code128", "Code39Std", "QRCode"],
    textMode: "Plain",
    tryInvert: false,
  });
  return results.map(({ format, text, extra }) => ({
    format,
    text: format === "UPCE" ? upcEDetails.parse(JSON.parse(extra)).UPCE : text,
  }));
}

/** The texts that are read from a value's marks, painted at two pixels to the module. */
export async function readBack(symbology: Symbology, value: string): Promise<string[]> {
  const spec = { symbology, value, width: 1, height: 1, showText: false };
  const width = layOutBarcode(spec, () => 0).enoughWidthMm;
  const height = symbology === "QR" ? width : 3;
  const marks = layOutBarcode({ ...spec, width, height }, () => 0).marks();
  const picture = new PNG({ width: pixels(width), height: pixels(height) });
  picture.data = Buffer.alloc(picture.width * picture.height, 255);
  for (const box of strokedBoxes(marks)) {
    for (let y = pixels(box.y); y < pixels(box.y + box.height); y++) {
      const row = y * picture.width;
      picture.data.fill(0, row + pixels(box.x), row + pixels(box.x + box.width));
    }
  }
  const results = await scan(PNG.sync.write(picture, { colorType: 0, inputColorType: 0 }));
  return results.map(({ text }) => text);
}

function pixels(mm: number): number {
  return Math.round((2 * mm) / MIN_MODULE_MM);
}

/** The areas that a barcode's level and upright strokes cover, in millimetres. */
export function strokedBoxes(marks: readonly Mark[]): Box[] {
  return marks.flatMap((mark) => {
    if (mark.kind === "path" && mark.stroke) return boxesAlong(mark.d, mark.stroke.width);
    if (mark.kind !== "group") return [];
    const [scaleX, , , scaleY, left, top] = mark.transform ?? placement(0, 0);
    return strokedBoxes(mark.marks).map(({ x, y, width, height }) => ({
      x: left + x * scaleX,
      y: top + y * scaleY,
      width: width * scaleX,
      height: height * scaleY,
    }));
  });
}

function boxesAlong(d: string, pen: number): Box[] {
  const boxes: Box[] = [];
  let [x, y] = [0, 0];
  for (const command of d.split(/(?=[a-z])/i)) {
    const [a = NaN, b = NaN] = command
      .slice(1)
      .split(/ |(?=-)/)
      .map(Number);
    if (command[0] === "M") [x, y] = [a, b];
    else if (command[0] === "m") [x, y] = [x + a, y + b];
    else if (command[0] === "h") {
      boxes.push({ x, y: y - pen / 2, width: a, height: pen });
      x += a;
    } else if (command[0] === "v") {
      boxes.push({ x: x - pen / 2, y, width: pen, height: a });
      y += a;
    } else throw new Error(`Not a level or upright stroke: ${command}`);
  }
  return boxes;
}
