import { keyOf } from "./placeholders";
import type { ListSettings } from "./schema";

const MAX_COLUMN_NAME = 100;

/** Names that can stand in braces: an empty one takes its column's letter, a repeat a number. */
export function columnNames(header: readonly string[]): string[] {
  const wanted = header.map((cell) =>
    cell
      .slice(0, MAX_COLUMN_NAME)
      .replace(/[\s{}]+/g, " ")
      .trim(),
  );
  const reserved = new Set(wanted.map(keyOf));
  const taken = new Set<string>();
  const nextNumber = new Map<string, number>();
  return wanted.map((own, index) => {
    const base = own || columnLetters(index);
    let name = base;
    let number = nextNumber.get(base) ?? 2;
    while (taken.has(keyOf(name)) || (name !== own && reserved.has(keyOf(name)))) {
      name = `${base} ${number++}`;
    }
    nextNumber.set(base, number);
    taken.add(keyOf(name));
    return name;
  });
}

function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

/** -1 when the list has no such column. */
export function columnIndex({ headers }: ListSettings, name: string): number {
  const key = keyOf(name);
  return headers.findIndex((header) => keyOf(header) === key);
}

/** The column that fills a placeholder: the one chosen for it, or else its namesake, or -1. */
export function mappedIndex(list: ListSettings, placeholder: string): number {
  const key = keyOf(placeholder);
  const chosen = Object.entries(list.mapping).find(([name]) => keyOf(name) === key)?.[1];
  const index = chosen === undefined ? -1 : columnIndex(list, chosen);
  return index >= 0 ? index : columnIndex(list, placeholder);
}

/** Every column of a row that has `cellCount` cells, those that affect its label first. */
export function usedColumnsFirst(
  list: ListSettings,
  needs: { placeholders: readonly string[]; inkColumns: readonly string[] },
  cellCount: number,
): number[] {
  const named = [...needs.inkColumns, list.qtyColumn ?? ""].map((name) => columnIndex(list, name));
  const all = Array.from(
    { length: Math.max(cellCount, list.headers.length) },
    (_, column) => column,
  );
  const used = [...needs.placeholders.map((name) => mappedIndex(list, name)), ...named];
  return [...new Set([...used.filter((column) => column >= 0), ...all])];
}
