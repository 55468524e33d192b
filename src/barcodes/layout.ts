import type { Size } from "@/drawing/geometry";
import type { Mark, MeasureText } from "@/drawing/marks";
import { encodeCode39 } from "./code39";
import { encodeCode128 } from "./code128";
import type { Figure } from "./figure";
import { plainFigure } from "./plain-figure";
import { qrFigure } from "./qr-figure";
import { retailFigure } from "./retail-figure";
import type { Symbology } from "./symbology";

/** Many scanners and printers fail on modules that are narrower. */
export const MIN_MODULE_MM = 0.25;

interface BarcodeSpec extends Size {
  symbology: Symbology;
  /** A value in which `barcodeFault` finds nothing wrong. */
  value: string;
  showText: boolean;
}

interface BarcodeLayout {
  moduleMm: number;
  /** The width at which modules reach `MIN_MODULE_MM`. A QR code needs as much height. */
  enoughWidthMm: number;
  marks(): Mark[];
}

/**
 * Fits a code and its quiet zones into a box whose top left is at 0, 0. The costly work waits
 * for `marks`, so that thousands of labels can be checked without being drawn.
 */
export function layOutBarcode(spec: BarcodeSpec, measure: MeasureText): BarcodeLayout {
  const figure = figureOf(spec);
  const shorterSide = Math.min(spec.width, spec.height);
  const moduleMm = (spec.symbology === "QR" ? shorterSide : spec.width) / figure.modules;
  return {
    moduleMm,
    enoughWidthMm: figure.modules * MIN_MODULE_MM,
    marks: () => (shorterSide > 0 ? figure.draw(spec, moduleMm, measure) : []),
  };
}

function figureOf({ symbology, value, showText }: BarcodeSpec): Figure {
  switch (symbology) {
    case "QR":
      return qrFigure(value);
    case "CODE128":
      return plainFigure(encodeCode128(value), showText ? value : null);
    case "CODE39":
      return plainFigure(encodeCode39(value), showText ? value : null);
    default:
      return retailFigure(symbology, value, showText);
  }
}
