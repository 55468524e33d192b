import type { Symbology } from "@/barcodes/symbology";
import { barcodeFault } from "@/barcodes/validate";
import { type Box, boxOf, clamp, contain, inset, overlapArea, type Size } from "@/drawing/geometry";
import { MM_PER_POINT } from "@/drawing/units";
import { placed } from "./edits";
import { footprint, labelBox } from "./footprint";
import type { Design, Element, ElementOf } from "./schema";
import { LINE_HEIGHT } from "./text-fit";

const SPOTS_PER_SIDE = 8;

/** A valid value of each type to start from. The retail ones are from the in-store ranges. */
const STARTING_VALUES: Record<Symbology, string> = {
  EAN13: "2001234567893",
  EAN8: "20123451",
  UPCA: "412345678903",
  UPCE: "00123457",
  CODE128: "12345678",
  CODE39: "A123",
  QR: "https://example.com",
};

export type ElementRequest =
  | { kind: "text"; text: string }
  | { kind: "date"; format: string }
  | { kind: "barcode"; symbology: Symbology }
  | { kind: "icon"; iconKey: string }
  | { kind: "rect" | "ellipse" | "line" }
  | { kind: "photo"; photoId: string; pixels: Size };

/** The part of a label that is still on it when the printer drifts a little. */
export function getSafeArea(design: Design): Box {
  const { shape } = design;
  const margin = clamp(Math.min(design.widthMm, design.heightMm) * 0.09, 0, 5);
  const area = inset(labelBox(design), shape === "round" ? margin / 2 : margin);
  const toCorner = shape === "round" ? (1 - Math.SQRT1_2) / 2 : 0;
  return inset(area, area.width * toCorner, area.height * toCorner);
}

export function startingValue(symbology: Symbology): string {
  return STARTING_VALUES[symbology];
}

/** An element sized for this label, at the spot where it covers least of what is there. */
export function createElement(design: Design, id: string, request: ElementRequest): Element {
  const area = getSafeArea(design);
  const short = Math.min(area.width, area.height);

  function at(size: Size) {
    const { x, y, width, height } = freestSpot(design, area, size);
    return { id, xMm: x, yMm: y, wMm: width, hMm: height, rotation: 0, z: 0 } as const;
  }

  function lettered(lines: number) {
    const sizePt = clamp(Math.round(short * 0.5), 8, 20);
    const isAlone = design.elements.length === 0 && request.kind === "text";
    const wanted = (lines + 0.3) * LINE_HEIGHT * sizePt * MM_PER_POINT;
    // The first text has room for an address; later ones leave room for each other.
    const height = Math.min(area.height, isAlone ? Math.max(wanted, short * 0.75) : wanted);
    const style = { sizePt, minSizePt: 6, bold: false, align: "left", color: "black" } as const;
    return { ...at({ width: area.width, height }), ...style };
  }

  switch (request.kind) {
    case "text":
      return { ...lettered(request.text.split("\n").length), ...request, colorMapping: null };
    case "date":
      return { ...lettered(1), ...request, offsetDays: 0, prefix: "" };
    case "barcode": {
      const value = startingValue(request.symbology);
      return { ...at(barcodeSize(request.symbology, area)), ...request, value, showText: true };
    }
    case "icon":
      return { ...at(square(short * 0.55)), ...request, stroke: "regular", color: "black" };
    case "photo": {
      const frame = boxOf({ width: Math.max(short, area.width / 2), height: short });
      return { ...at(contain(request.pixels, frame)), kind: "photo", photoId: request.photoId };
    }
    default: {
      const size =
        request.kind === "line"
          ? { width: area.width, height: Math.min(2, short) }
          : square(short * 0.7);
      return { ...at(size), kind: request.kind, strokeMm: 0.4, filled: false, color: "black" };
    }
  }
}

/** Changes a code's type, with a box of the right shape. A value that the user typed is kept. */
export function withSymbology(
  design: Design,
  element: ElementOf<"barcode">,
  symbology: Symbology,
): ElementOf<"barcode"> {
  const isUntouched = element.value === startingValue(element.symbology);
  const needsValue =
    isUntouched && (element.symbology === "QR" || barcodeFault(symbology, element.value) !== null);
  const changed = {
    ...element,
    symbology,
    value: needsValue ? startingValue(symbology) : element.value,
  };
  if ((symbology === "QR") === (element.symbology === "QR")) return changed;
  const { width, height } = barcodeSize(symbology, getSafeArea(design));
  const xMm = element.xMm + (element.wMm - width) / 2;
  const yMm = element.yMm + (element.hMm - height) / 2;
  return placed(design, changed, footprint({ ...changed, xMm, yMm, wMm: width, hMm: height }));
}

function barcodeSize(symbology: Symbology, area: Size): Size {
  if (symbology === "QR") return square(Math.min(area.width, area.height, 25));
  return { width: Math.min(area.width, 50), height: Math.min(area.height * 0.6, 18) };
}

function square(side: number): Size {
  return { width: side, height: side };
}

function freestSpot(design: Design, area: Box, { width, height }: Size): Box {
  const taken = design.elements.map(footprint);
  const shares = Array.from({ length: SPOTS_PER_SIDE + 1 }, (_, step) => step / SPOTS_PER_SIDE);
  const spots = shares.flatMap((down) =>
    shares.map((across) => {
      const box = {
        x: area.x + (area.width - width) * across,
        y: area.y + (area.height - height) * down,
        width,
        height,
      };
      const covered = taken.reduce((sum, other) => sum + overlapArea(box, other), 0);
      // Among equally free spots, the one nearest the middle.
      return { box, cost: covered + Math.hypot(across - 0.5, down - 0.5) / 1000 };
    }),
  );
  return spots.reduce((best, spot) => (spot.cost < best.cost ? spot : best)).box;
}
