import type { Label } from "@/design/compose";
import { turnInto } from "@/drawing/geometry";
import { INKS } from "@/drawing/inks";
import type { Mark } from "@/drawing/marks";
import { cellBox, cellCount, freeCells, NEW_SHEET } from "@/layouts/cells";
import { cellOutlines } from "@/layouts/sheet-marks";
import type { Sheets } from "./job";

/** Part of a job, counted from 1 with both ends included. */
export interface PrintRange {
  of: "pages" | "labels";
  from: number;
  to: number;
}

/** Labels on sheets. */
export interface Run {
  labels: readonly Label[];
  sheets: Sheets;
  /** How much of the whole job comes before this, when it is a range. */
  skipped?: { labels: number; pages: number };
}

/** The index of the first label on a page, which counts from 0. */
function firstOnPage({ layout, firstCells }: Sheets, page: number): number {
  return page === 0 ? 0 : firstCells.length + (page - 1) * cellCount(layout);
}

export function pageCount({ labels, sheets }: Run): number {
  if (labels.length === 0) return 0;
  return (
    1 +
    Math.max(0, Math.ceil((labels.length - sheets.firstCells.length) / cellCount(sheets.layout)))
  );
}

/** The cells that get a label on a page, in print order. */
function filledCells({ labels, sheets }: Run, page: number): number[] {
  const cells = page === 0 ? sheets.firstCells : freeCells(sheets.layout, NEW_SHEET);
  return cells.slice(0, Math.max(0, labels.length - firstOnPage(sheets, page)));
}

/** Pages come out just as they did in the whole job. Labels start at the first free cell. */
export function narrowRun(run: Run, range: PrintRange | null): Run {
  if (!range) return run;
  const { labels, sheets } = run;
  const pages = range.of === "pages" ? range.from - 1 : 0;
  const [start = 0, end] = [range.from - 1, range.to].map((at) =>
    range.of === "pages" ? firstOnPage(sheets, at) : at,
  );
  return {
    labels: labels.slice(start, end),
    sheets: pages === 0 ? sheets : { ...sheets, firstCells: freeCells(sheets.layout, NEW_SHEET) },
    skipped: { labels: start, pages },
  };
}

/** For each filled cell of a page, its label's place in the whole job, counted from 1. */
export function labelNumbers(run: Run, page: number): Map<number, number> {
  const before = (run.skipped?.labels ?? 0) + firstOnPage(run.sheets, page);
  return new Map(filledCells(run, page).map((cell, place) => [cell, before + place + 1]));
}

/** The cells that are gone from the last sheet after this run. None if it is used up. */
export function usedAfter(run: Run): number[] {
  const last = pageCount(run) - 1;
  const all = freeCells(run.sheets.layout, NEW_SHEET);
  const left = new Set(
    (last === 0 ? run.sheets.firstCells : all).slice(filledCells(run, last).length),
  );
  return left.size === 0 ? [] : all.filter((cell) => !left.has(cell));
}

/** Returns what draws a page. Copies of a label, on whichever pages, share one group. */
export function createImposer(run: Run): (page: number) => Mark[] {
  const { labels, sheets } = run;
  const copied = new Map<Label, Mark[]>();

  function marksAt(index: number): Mark[] {
    const label = labels[index]!;
    if (label !== labels[index - 1] && label !== labels[index + 1]) return label.marks();
    const marks = copied.get(label) ?? [{ kind: "group", marks: label.marks(), repeated: true }];
    copied.set(label, marks);
    return marks;
  }

  return (page) => {
    const first = firstOnPage(sheets, page);
    const cells = filledCells(run, page);
    const marks: Mark[] = cells.map((cell, place) => ({
      kind: "group",
      transform: turnInto(cellBox(sheets.layout, cell), sheets.turn),
      marks: marksAt(first + place),
    }));
    if (sheets.cutLines && cells.length > 0) {
      marks.push({
        ...cellOutlines(sheets.layout, cells),
        stroke: { color: INKS.grey, width: 0.1 },
      });
    }
    return marks;
  };
}
