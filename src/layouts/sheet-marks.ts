import { boxOf } from "@/drawing/geometry";
import { PAPER } from "@/drawing/inks";
import type { PathMark } from "@/drawing/marks";
import { rectPath } from "@/drawing/paths";
import type { Drawing } from "@/drawing/skia-painter";
import { cellBox, freeCells, labelOutline, NEW_SHEET } from "./cells";
import { pageSize } from "./paper";
import type { Layout } from "./schema";

/** The waxed sheet that labels are peeled from, and the cut around each. */
export const BACKING = "#e9e7e2";
export const DIE_CUT = "#a9a69f";

export function cellOutlines(layout: Layout, cells = freeCells(layout, NEW_SHEET)): PathMark {
  return {
    kind: "path",
    d: cells.map((cell) => labelOutline(layout, cellBox(layout, cell))).join(""),
  };
}

/** An unprinted sheet, with cuts that stay visible when its long side is `shownAt` points. */
export function blankSheet(layout: Layout, shownAt: number): Drawing {
  const page = pageSize(layout);
  const stroke = { color: DIE_CUT, width: (0.7 * Math.max(page.width, page.height)) / shownAt };
  return {
    ...page,
    marks: [
      {
        kind: "path",
        d: rectPath(boxOf(page)),
        fill: BACKING,
        stroke: { ...stroke, width: stroke.width * 2 },
      },
      { ...cellOutlines(layout), fill: PAPER, stroke },
    ],
  };
}
