import type { Pace } from "@/base/pace";
import { columnIndex, mappedIndex } from "./columns";
import { rowNumber } from "./list-edits";
import { numberAt } from "./numbering";
import { keyOf, NUMBER_PLACEHOLDER, type ValueOf } from "./placeholders";
import { parseQuantity, type QuantityFault } from "./quantity";
import { isChosen } from "./row-choice";
import type { Fill, List, ListSettings, Numbering } from "./schema";

/** What a design asks of the fill. */
export interface Needs {
  placeholders: readonly string[];
  /** Columns that pick an ink. */
  inkColumns: readonly string[];
}

/** What fills one label. */
export interface Values {
  placeholder: ValueOf;
  column: ValueOf;
  appendCheckDigits: boolean;
}

export type FillFinding =
  | { kind: "unmapped-placeholder"; name: string }
  | { kind: "missing-column"; name: string; use: "quantity" | "ink" }
  | { kind: "bad-quantity"; fault: QuantityFault; value: string }
  | { kind: "set-aside"; as: "title" | "footer" | "header"; text: string }
  | { kind: "extra-cells"; text: string }
  | { kind: "large-quantity"; quantity: number }
  | { kind: "unused-data" }
  | { kind: "unused-number" }
  | { kind: "unreadable" }
  | { kind: "empty-row" };

/** A row of the list, a number of the series, or with no data the one label. */
export interface Entry {
  /** As a spreadsheet numbers it, or the place in the series. Null with no data. */
  row: number | null;
  values: Values;
  /** 0 for a row that is skipped or has findings. */
  copies: number;
  findings: readonly FillFinding[];
}

export interface Entries {
  length: number;
  /** Null for a blank line or a row that was not chosen. */
  at(index: number): Entry | null;
  /** What concerns the whole fill, or the lines above its data. */
  general: { row: number | null; finding: FillFinding }[];
}

const NONE: readonly FillFinding[] = [];
const REPLACEMENT_CHARACTER = "\ufffd";

export const NO_VALUES: Values = {
  placeholder: () => undefined,
  column: () => undefined,
  appendCheckDigits: false,
};

/** Reads nothing until an entry is asked for, and never expands copies. */
export function entriesOf(fill: Fill, needs: Needs, freeCellCount: number): Entries {
  if (fill.mode === "list") {
    return fill.list
      ? listEntries(fill.list, fill.copies, needs)
      : { length: 0, at: () => null, general: [] };
  }
  if (fill.mode === "none") {
    const copies = fill.wholeSheet ? freeCellCount : fill.copies;
    return {
      length: 1,
      at: () => ({ row: null, values: NO_VALUES, copies, findings: NONE }),
      general: needs.placeholders.map(unmapped),
    };
  }
  const jobFindings = needs.placeholders
    .filter((name) => keyOf(name) !== NUMBER_PLACEHOLDER)
    .map(unmapped);
  if (needs.placeholders.length === 0)
    jobFindings.push({ row: null, finding: { kind: "unused-number" } });
  return {
    length: fill.numbering.count,
    at: (index) => ({
      row: index + 1,
      values: numberValues(fill.numbering, index),
      copies: fill.copies,
      findings: NONE,
    }),
    general: jobFindings,
  };
}

/** One row as it would be with these cells, whether or not it is chosen. Numbering ignores them. */
export function entryForRow(fill: Fill, needs: Needs, row: number, cells: string[]): Entry | null {
  if (fill.mode !== "list" || !fill.list) return entriesOf(fill, needs, 1).at(row - 1);
  const alone = {
    ...fill.list,
    headerRow: row - 1,
    rows: [cells.map((cell) => cell.trim())],
    unchosen: [],
  };
  return listEntries(alone, fill.copies, needs).at(0);
}

/** The first label's values, for a project whose rows are not in memory. */
export function sampleValues(
  fill: Omit<Fill, "list"> & { list: (ListSettings & { sample: string[] }) | null },
  needs: Needs,
): Values {
  if (fill.mode === "numbering") return numberValues(fill.numbering, 0);
  return fill.mode === "list" && fill.list
    ? rowReader(fill.list, needs)(fill.list.sample)
    : NO_VALUES;
}

function numberValues(numbering: Numbering, index: number): Values {
  const number = numberAt(numbering, index);
  return { ...NO_VALUES, placeholder: (key) => (key === NUMBER_PLACEHOLDER ? number : undefined) };
}

/** Returns the sum of all copies, which may be far past the limit, and the entry with the most. */
export async function countLabels(
  fill: Fill,
  entries: Entries,
  pace: Pace,
): Promise<{ total: number; largestEntry?: Entry }> {
  if (fill.mode === "numbering") return { total: fill.numbering.count * fill.copies };
  let total = 0;
  let largestEntry: Entry | undefined;
  for (let index = 0; index < entries.length; index++) {
    if (pace.due()) await pace.rest(index / entries.length);
    const entry = entries.at(index);
    if (!entry) continue;
    total += entry.copies;
    if (!largestEntry || entry.copies > largestEntry.copies) largestEntry = entry;
  }
  return { total, largestEntry };
}

/** Looks the columns up once, and returns what reads a row through them. */
function rowReader(list: ListSettings, needs: Needs): (cells: readonly string[]) => Values {
  const mapped = new Map(needs.placeholders.map((name) => [keyOf(name), mappedIndex(list, name)]));
  const inked = new Map(needs.inkColumns.map((name) => [keyOf(name), columnIndex(list, name)]));
  return (cells) => ({
    placeholder: (key) => cellAt(cells, mapped.get(key)),
    column: (key) => cellAt(cells, inked.get(key)),
    appendCheckDigits: list.appendCheckDigits,
  });
}

function cellAt(cells: readonly string[], index = -1): string | undefined {
  return index < 0 ? undefined : (cells[index] ?? "");
}

function unmapped(name: string): Entries["general"][number] {
  return { row: null, finding: { kind: "unmapped-placeholder", name } };
}

function listEntries(list: List, copiesEach: number, needs: Needs): Entries {
  const valuesOf = rowReader(list, needs);
  const used = needs.placeholders
    .map((name) => mappedIndex(list, name))
    .filter((index) => index >= 0);
  const quantityIndex = list.qtyColumn === null ? -1 : columnIndex(list, list.qtyColumn);

  function at(index: number): Entry | null {
    const cells = list.rows[index];
    const row = rowNumber(list, index);
    if (!cells?.some(Boolean) || !isChosen(list, row)) return null;
    const values = valuesOf(cells);
    const misfit = misfitOf(list, row, cells, used);
    if (misfit) return { row, values, copies: 0, findings: [misfit] };

    const value = cells[quantityIndex] ?? "";
    const quantity = quantityIndex < 0 ? copiesEach : parseQuantity(value);
    const findings: FillFinding[] = [];
    if (quantity !== 0 && used.some((column) => cells[column]?.includes(REPLACEMENT_CHARACTER))) {
      findings.push({ kind: "unreadable" });
    }
    if (typeof quantity === "string")
      findings.push({ kind: "bad-quantity", fault: quantity, value });
    const copies = typeof quantity === "number" && findings.length === 0 ? quantity : 0;
    return { row, values, copies, findings };
  }

  return { length: list.rows.length, at, general: listFindings(list, needs) };
}

/** Why a line with content is not a row of data, if it is not. */
function misfitOf(list: List, row: number, cells: string[], used: number[]): FillFinding | null {
  const { headers, headerRow, lastRow } = list;
  if (lastRow !== null && row > lastRow) return setAside("footer", cells);
  if (cells[0] === headers[0] && headerRow > 0 && headers.length > 1) {
    if (headers.every((name, column) => name === cells[column])) return setAside("header", cells);
  }
  // Most often a comma inside an unquoted value, which shifts every later cell.
  const extra = cells.length > headers.length ? lineSummary(cells.slice(headers.length)) : "";
  if (extra) return { kind: "extra-cells", text: extra };
  const isEmpty = used.length > 0 && !used.some((column) => cells[column]?.trim());
  return isEmpty ? { kind: "empty-row" } : null;
}

export function lineSummary(cells: readonly string[]): string {
  return cells.filter(Boolean).join(", ");
}

function setAside(as: "title" | "footer" | "header", cells: string[]): FillFinding {
  return { kind: "set-aside", as, text: lineSummary(cells) };
}

function listFindings(list: List, needs: Needs): Entries["general"] {
  const general = needs.placeholders.filter((name) => mappedIndex(list, name) < 0).map(unmapped);
  const wanted = [
    ...(list.qtyColumn === null ? [] : [{ name: list.qtyColumn, use: "quantity" as const }]),
    ...needs.inkColumns.map((name) => ({ name, use: "ink" as const })),
  ];
  for (const column of wanted) {
    if (columnIndex(list, column.name) < 0) {
      general.push({ row: null, finding: { kind: "missing-column", ...column } });
    }
  }
  if (general.length > 0 && list.headers.some((name) => name.includes(REPLACEMENT_CHARACTER))) {
    general.push({ row: list.headerRow, finding: { kind: "unreadable" } });
  }
  if (needs.placeholders.length + wanted.length === 0)
    general.push({ row: null, finding: { kind: "unused-data" } });
  list.above.slice(0, -1).forEach((cells, index) => {
    if (cells.length > 0) general.push({ row: index + 1, finding: setAside("title", cells) });
  });
  return general;
}
