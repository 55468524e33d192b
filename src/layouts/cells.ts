import type { Box } from "@/drawing/geometry";
import { ellipsePath, rectPath } from "@/drawing/paths";
import type { Layout } from "./schema";

export function cellCount(layout: Layout): number {
  return layout.cols * layout.rows;
}

/** Cells count from 0, row by row and left to right. */
export function cellBox(layout: Layout, cell: number): Box {
  return {
    x: layout.marginLeft + (cell % layout.cols) * (layout.labelWmm + layout.gapX),
    y: layout.marginTop + Math.floor(cell / layout.cols) * (layout.labelHmm + layout.gapY),
    width: layout.labelWmm,
    height: layout.labelHmm,
  };
}

/** The die-cut edge of a label that covers `box`, as path data. */
export function labelOutline(layout: Pick<Layout, "shape" | "radiusMm">, box: Box): string {
  return layout.shape === "round" ? ellipsePath(box) : rectPath(box, layout.radiusMm);
}

export interface SheetUse {
  usedCells: number[];
  skipFirst: number;
}

export const NEW_SHEET: SheetUse = { usedCells: [], skipFirst: 0 };

/**
 * The cells of the first sheet that can take a label, in print order. A sheet with none left is
 * never fed, so that gives the cells of a new one.
 */
export function freeCells(layout: Layout, { usedCells, skipFirst }: SheetUse): number[] {
  const used = new Set(usedCells);
  const cells = Array.from({ length: cellCount(layout) }, (_, cell) => cell);
  const free = cells.filter((cell) => cell >= skipFirst && !used.has(cell));
  return free.length > 0 ? free : cells;
}

/** Marks a free cell as used, or frees a used or skipped one. The last free cell stays free. */
export function toggleCell(layout: Layout, use: SheetUse, cell: number): SheetUse {
  const free = freeCells(layout, use);
  const { usedCells, skipFirst } = free.length === cellCount(layout) ? NEW_SHEET : use;
  if (free.includes(cell)) {
    return { usedCells: free.length > 1 ? [...usedCells, cell] : usedCells, skipFirst };
  }
  const stillSkipped = Array.from({ length: skipFirst - cell - 1 }, (_, index) => cell + 1 + index);
  return {
    usedCells: [...new Set([...usedCells, ...stillSkipped])].filter((used) => used !== cell),
    skipFirst: Math.min(skipFirst, cell),
  };
}

/** The same stock fed with its other edge first: the page, turned a quarter clockwise. */
export function turnPage(layout: Layout): Layout {
  const last = cellBox(layout, cellCount(layout) - 1);
  return {
    ...layout,
    pageWmm: layout.pageHmm,
    pageHmm: layout.pageWmm,
    labelWmm: layout.labelHmm,
    labelHmm: layout.labelWmm,
    cols: layout.rows,
    rows: layout.cols,
    gapX: layout.gapY,
    gapY: layout.gapX,
    marginTop: layout.marginLeft,
    marginRight: layout.marginTop,
    marginBottom: layout.marginRight,
    marginLeft: Math.max(0, layout.pageHmm - last.y - last.height),
  };
}
