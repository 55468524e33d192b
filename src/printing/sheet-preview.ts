import { caption } from "@/drawing/caption";
import { type Box, inset, placement } from "@/drawing/geometry";
import { PAPER } from "@/drawing/inks";
import type { Mark, MeasureText } from "@/drawing/marks";
import { linePath, rectPath } from "@/drawing/paths";
import { ruler } from "@/drawing/ruler";
import type { Drawing } from "@/drawing/skia-painter";
import { MM_PER_INCH } from "@/drawing/units";
import { cellBox, freeCells, NEW_SHEET } from "@/layouts/cells";
import { pageSize } from "@/layouts/paper";
import type { Layout } from "@/layouts/schema";
import { BACKING, blankSheet, cellOutlines, DIE_CUT } from "@/layouts/sheet-marks";
import { createImposer, labelNumbers, type Run } from "./impose";

/** Screen points that the rulers take, left of the page and above it. */
export const RULER_POINTS = 26;

/** Screen points right of and below the page, for a ruler number centred on its edge. */
export const RULER_OVERHANG_POINTS = 8;

const NUMBER_BADGE = "#00688b";

interface PreviewOptions {
  page: number;
  /** How many millimetres of paper one screen point shows. */
  point: number;
  rulerColor: string;
  measure: MeasureText;
}

/** A page as it will print, with rulers, its used cells crossed out and its labels numbered. */
export function sheetPreview(run: Run, options: PreviewOptions): Drawing {
  const { page, point, measure } = options;
  const { layout, firstCells } = run.sheets;
  const { width, height } = pageSize(layout);
  const free = new Set(firstCells);
  const used = page === 0 ? freeCells(layout, NEW_SHEET).filter((cell) => !free.has(cell)) : [];
  const marks = [
    ...blankSheet(layout, Math.max(width, height) / point).marks,
    ...used.flatMap((cell) => usedCell(layout, cell, point)),
    ...createImposer(run)(page),
    ...[...labelNumbers(run, page)].flatMap(([cell, number]) =>
      numberBadge(number, cellBox(layout, cell), point, measure),
    ),
    ...rulers(layout, options),
  ];
  const margin = RULER_POINTS * point;
  return {
    width: width + margin + RULER_OVERHANG_POINTS * point,
    height: height + margin + RULER_OVERHANG_POINTS * point,
    marks: [{ kind: "group", transform: placement(margin, margin), marks }],
  };
}

function usedCell(layout: Layout, cell: number, point: number): Mark[] {
  const box = cellBox(layout, cell);
  const arm = Math.min(box.width, box.height, 40 * point) * 0.2;
  const { x, y, width, height } = inset(box, box.width / 2 - arm, box.height / 2 - arm);
  const cross = linePath(x, y, x + width, y + height) + linePath(x + width, y, x, y + height);
  return [
    {
      ...cellOutlines(layout, [cell]),
      fill: BACKING,
      stroke: { color: DIE_CUT, width: 0.7 * point },
    },
    { kind: "path", d: cross, stroke: { color: "#6b6862", width: 1.4 * point, round: true } },
  ];
}

function numberBadge(number: number, cell: Box, point: number, measure: MeasureText): Mark[] {
  const size = Math.min(9 * point, cell.height * 0.3);
  const width = (measure(String(number), true) + 0.6) * size;
  const box = {
    x: cell.x + cell.width - width - point,
    y: cell.y + point,
    width,
    height: size * 1.25,
  };
  const at = { x: box.x + width / 2, y: box.y + size * 0.98, size };
  return [
    { kind: "path", d: rectPath(box, size * 0.4), fill: NUMBER_BADGE },
    caption(String(number), { ...at, align: "center", bold: true, color: PAPER }, measure),
  ];
}

function rulers(layout: Layout, { point, rulerColor, measure }: PreviewOptions): Mark[] {
  const unitMm = layout.unit === "in" ? MM_PER_INCH : 1;
  const numberStep = [1, 2, 5, 10, 20, 50, 100].find((step) => step * unitMm >= 24 * point) ?? 200;
  const perNumber = numberStep % 5 === 0 && numberStep !== 20 ? 5 : 4;
  const shared = {
    side: -1,
    step: (numberStep * unitMm) / perNumber,
    perNumber,
    numberStep,
    tickLength: 5 * point,
    textSize: 9 * point,
    stroke: { color: rulerColor, width: 0.7 * point },
  } as const;
  return [
    ...ruler({ ...shared, x: 0, y: -3 * point, length: layout.pageWmm, runs: "across" }, measure),
    ...ruler({ ...shared, x: -3 * point, y: 0, length: layout.pageHmm, runs: "down" }, measure),
  ];
}
