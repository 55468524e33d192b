import { columnNames, mappedIndex } from "./columns";
import { keyOf } from "./placeholders";
import type { List } from "./schema";
import { joinLines } from "./split-lines";
import { EDGE_LINES, findLastRow, type Line, linesWithContent } from "./table-shape";

type Cut = Pick<List, "headers" | "headerRow" | "lastRow" | "above" | "rows">;

/** Divides a file's lines at the header. With `headerRow` 0 every line is data. */
export function cutAtHeader(lines: string[][], headerRow: number): Cut {
  const widest = lines.reduce((width, cells) => Math.max(width, cells.length), 0);
  return {
    headers: columnNames(lines[headerRow - 1] ?? Array.from({ length: widest }, () => "")),
    headerRow,
    lastRow: headerRow > 0 ? findLastRow(lines, headerRow) : null,
    above: lines.slice(0, headerRow),
    rows: lines.slice(headerRow),
  };
}

/** Every line of the list, so that line `n - 1` is row `n`. */
export function allLines({ above, headers, headerRow, rows }: List): string[][] {
  const top = Array.from(
    { length: headerRow },
    (_, index) => above[index] ?? (index === headerRow - 1 ? headers : []),
  );
  return top.concat(rows);
}

export function listText(list: List): string {
  return list.source ?? joinLines(allLines(list), list.delimiter);
}

/** The title above the header and the footer below the data. */
export function setAsideLines({ above, rows, headerRow, lastRow }: List): Line[] {
  const footer = lastRow === null ? [] : linesWithContent(rows, lastRow - headerRow, EDGE_LINES);
  for (const line of footer) line.row += headerRow;
  return [...linesWithContent(above.slice(0, -1), 0, EDGE_LINES), ...footer];
}

export function rowNumber(list: List, index: number): number {
  return list.headerRow + index + 1;
}

export function cellsOf(list: List, row: number): string[] | undefined {
  return list.rows[row - list.headerRow - 1];
}

/** Each of `placeholders` that no new header matches is mapped to the column index that it had. */
export function setHeaderRow(
  list: List,
  headerRow: number,
  placeholders: readonly string[] = [],
): List {
  let updated = { ...list, ...cutAtHeader(allLines(list), headerRow) };
  for (const placeholder of placeholders) {
    const column = updated.headers[mappedIndex(list, placeholder)];
    if (column && mappedIndex(updated, placeholder) < 0)
      updated = withMapping(updated, placeholder, column);
  }
  return updated;
}

export function withCells(list: List, row: number, cells: string[]): List {
  const rows = list.rows.slice();
  rows[row - list.headerRow - 1] = cells.map((cell) => cell.trim());
  // The file's text no longer matches, and reading it again would undo the correction.
  return { ...list, rows, source: null };
}

export function withMapping(list: List, placeholder: string, column: string): List {
  const others = Object.entries(list.mapping).filter(
    ([name]) => keyOf(name) !== keyOf(placeholder),
  );
  return { ...list, mapping: Object.fromEntries([...others, [placeholder, column]]) };
}

/**
 * Returns the list to offer back after `next` replaces `current`; `kept` is the one on offer so far.
 * A typed or corrected list outranks an unchanged file, which the user can pick again.
 */
export function chooseListToKeep(current: List | null, next: List, kept: List | null): List | null {
  // Editing a typed list, or parsing the same text with another delimiter, replaces nothing.
  const isSameList =
    current?.fileName === next.fileName && (next.fileName === "" || current.source === next.source);
  return isSameList || (hasUserEdits(kept) && !hasUserEdits(current)) ? kept : current;
}

function hasUserEdits(list: List | null): boolean {
  return list !== null && (list.fileName === "" || list.source === null);
}
