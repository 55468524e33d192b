import { labelBox } from "@/design/footprint";
import type { Design } from "@/design/schema";
import type { Size } from "@/drawing/geometry";
import { PAPER } from "@/drawing/inks";
import type { Mark } from "@/drawing/marks";
import type { Drawing } from "@/drawing/skia-painter";
import { MM_PER_INCH } from "@/drawing/units";
import { labelOutline } from "@/layouts/cells";
import type { Layout } from "@/layouts/schema";

export const IMAGE_DPI = 300;

export type LabelCut = Pick<Layout, "shape" | "radiusMm">;

export const UNCUT: LabelCut = { shape: "rect", radiusMm: 0 };

/** One label's marks on white paper, the way up that it is read. */
export function labelDrawing(design: Design, marks: readonly Mark[], cut = UNCUT): Drawing {
  const box = labelBox(design);
  const outline = labelOutline(cut, box);
  return {
    width: box.width,
    height: box.height,
    marks: [
      { kind: "path", d: outline, fill: PAPER },
      { kind: "group", marks, clip: outline },
    ],
  };
}

export function imagePixels({ width, height }: Size): Size {
  const pixels = (mm: number) => Math.round((mm / MM_PER_INCH) * IMAGE_DPI);
  return { width: pixels(width), height: pixels(height) };
}

/** A PNG's signature and header are 33 bytes, which is a whole number of base64 groups. */
const PNG_HEAD_CHARACTERS = 44;
/** The pHYs chunk for 11,811 pixels a metre, which is `IMAGE_DPI`. Skia writes none. */
const RESOLUTION_CHUNK = "AAAACXBIWXMAAC4jAAAuIwF4pT92";

/** Lets other apps print the picture at the label's true size. */
export function withResolution(pngBase64: string): string {
  return (
    pngBase64.slice(0, PNG_HEAD_CHARACTERS) +
    RESOLUTION_CHUNK +
    pngBase64.slice(PNG_HEAD_CHARACTERS)
  );
}
