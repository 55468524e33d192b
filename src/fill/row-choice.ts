import { fold } from "@/base/fold";
import type { Pace } from "@/base/pace";
import { rowNumber } from "./list-edits";
import type { List } from "./schema";

export function isChosen({ unchosen }: Pick<List, "unchosen">, row: number): boolean {
  let low = 0;
  let high = unchosen.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const [from, to] = unchosen[middle]!;
    if (row < from) high = middle;
    else if (row > to) low = middle + 1;
    else return false;
  }
  return true;
}

export function withChoice(list: List, rows: readonly number[], chosen: boolean): List {
  const left = new Uint8Array(rowNumber(list, list.rows.length));
  for (const [from, to] of list.unchosen) left.fill(1, from, to + 1);
  for (const row of rows) left[row] = chosen ? 0 : 1;
  const unchosen: List["unchosen"] = [];
  for (let from = left.indexOf(1); from >= 0;) {
    const next = left.indexOf(0, from);
    const end = next < 0 ? left.length : next;
    unchosen.push([from, end - 1]);
    from = left.indexOf(1, end);
  }
  return { ...list, unchosen };
}

export function withOnly(list: List, rows: readonly number[]): List {
  return withChoice(
    { ...list, unchosen: [[rowNumber(list, 0), rowNumber(list, list.rows.length)]] },
    rows,
    true,
  );
}

/** The numbers of the data rows that hold every word of `query`. */
export async function searchRows(
  { rows, headerRow, lastRow }: Pick<List, "rows" | "headerRow" | "lastRow">,
  query: string,
  pace: Pace,
): Promise<number[]> {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const end = Math.min(rows.length, (lastRow ?? Infinity) - headerRow);
  const found: number[] = [];
  for (let index = 0; index < end; index++) {
    const cells = rows[index]!;
    const text = words.length > 0 ? fold(cells.join(" ")) : "";
    if (cells.some(Boolean) && words.every((word) => text.includes(word))) {
      found.push(headerRow + index + 1);
    }
    if (pace.due()) await pace.rest(index / end);
  }
  return found;
}
