import { caption } from "@/drawing/caption";
import { inset, type Size } from "@/drawing/geometry";
import { INKS } from "@/drawing/inks";
import type { Mark, MeasureText } from "@/drawing/marks";
import { ellipsePath, linePath } from "@/drawing/paths";
import { ruler } from "@/drawing/ruler";
import { cellBox, labelOutline } from "@/layouts/cells";
import { isRoll } from "@/layouts/paper";
import type { Layout } from "@/layouts/schema";
import { cellOutlines } from "@/layouts/sheet-marks";
import { NOMINAL } from "./correction";

const ACROSS_START = { x: 40, y: 36 };
const DOWN_START = { x: 20, y: 50 };
const UNPRINTABLE_MM = 6;
const CROSS_ARM_MM = 7;
const HAIRLINE = { color: INKS.black, width: 0.2 };

export function holdsRulers({ width, height }: Size): boolean {
  return (
    width >= ACROSS_START.x + NOMINAL.rulerX + UNPRINTABLE_MM &&
    height >= DOWN_START.y + NOMINAL.rulerY + UNPRINTABLE_MM
  );
}

interface PageWords {
  title: string;
  lines: string[];
}

/** Two rulers and a cross, lettered A to D like the fields that they go into. */
export function calibrationPage({ title, lines }: PageWords, measure: MeasureText): Mark[] {
  const { crossX: x, crossY: y, rulerX, rulerY } = NOMINAL;
  const ticks = {
    step: 1,
    perNumber: 10,
    numberStep: 10,
    tickLength: 5,
    textSize: 2.8,
    stroke: HAIRLINE,
  };
  const cross =
    linePath(x - CROSS_ARM_MM, y, x + CROSS_ARM_MM, y) +
    linePath(x, y - CROSS_ARM_MM, x, y + CROSS_ARM_MM) +
    ellipsePath({ x: x - 3, y: y - 3, width: 6, height: 6 });
  const letter = { size: 5, bold: true };
  return [
    { kind: "path", d: cross, stroke: HAIRLINE },
    ...ruler({ ...ticks, ...ACROSS_START, length: rulerX, runs: "across", side: 1 }, measure),
    ...ruler({ ...ticks, ...DOWN_START, length: rulerY, runs: "down", side: 1 }, measure),
    caption("A", { ...letter, x: ACROSS_START.x + rulerX / 2, y: 52, align: "center" }, measure),
    caption("B", { ...letter, x: 35, y: DOWN_START.y + rulerY / 2 + 1.8 }, measure),
    caption("C, D", { ...letter, x: 32, y: y + 1.8 }, measure),
    caption(title, { x: 52, y: 78, size: 6, bold: true }, measure),
    ...lines.map((line, index) =>
      caption(line, { x: 52, y: 90 + index * 7.5, size: 3.8 }, measure),
    ),
  ];
}

/** A roll label's edge is the page's, where no printer prints, so its outline is drawn this far in. */
export function frameInset({ labelWmm, labelHmm }: Layout): number {
  return Math.min(3, labelWmm / 4, labelHmm / 4);
}

export function outlinesPage(layout: Layout): Mark[] {
  if (!isRoll(layout)) return [{ ...cellOutlines(layout), stroke: HAIRLINE }];
  const frame = inset(cellBox(layout, 0), frameInset(layout));
  return [{ kind: "path", d: labelOutline(layout, frame), stroke: HAIRLINE }];
}
