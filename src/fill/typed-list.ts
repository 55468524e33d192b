import { TextEncoder } from "@exodus/bytes/encoding-lite.js";
import { listText, rowNumber } from "./list-edits";
import { ListRefused, normalizeText, type ReadContext, readList } from "./read-list";
import { isChosen, withChoice } from "./row-choice";
import { type Delimiter, type List, MAX_LIST_BYTES } from "./schema";
import { DELIMITER_CHARACTERS } from "./split-lines";
import { hasEvidentHeader, isColumnName } from "./table-shape";

/** Reads one name per line, cells copied from a spreadsheet, or pasted CSV that has a header. */
export async function readTypedList(
  text: string,
  hasHeader: boolean,
  context: ReadContext,
): Promise<List> {
  if (text.length > MAX_LIST_BYTES || new TextEncoder().encode(text).length > MAX_LIST_BYTES) {
    throw new ListRefused({ kind: "too-large" });
  }
  const edited = context.previous?.fileName === "" ? context.previous : null;
  const keepsDelimiter = edited !== null && getFirstLine(listText(edited)) === getFirstLine(text);
  const delimiter = keepsDelimiter ? edited.delimiter : detectDelimiter(text, context.placeholders);
  const source = normalizeText(text);
  const list = await readList({ fileName: "", source, delimiter, hasHeader }, context);
  return mapSingleColumn(edited ? copyRowChoices(edited, list) : list, context.placeholders);
}

export function getFirstLine(text: string): string {
  return text.trimStart().split("\n", 1)[0] ?? "";
}

export function startsWithHeader(text: string, placeholders: readonly string[]): boolean {
  const delimiter = DELIMITER_CHARACTERS[detectDelimiter(text, placeholders)];
  const firstLines = text
    .trimStart()
    .split("\n", 2)
    .map((line) => line.split(delimiter));
  return hasEvidentHeader(firstLines, placeholders);
}

/** A comma may be part of a name, so it only counts if it separates two column names. */
function detectDelimiter(text: string, placeholders: readonly string[]): Delimiter {
  if (text.includes("\t")) return "tab";
  const detected = (["comma", "semicolon"] as const).find((delimiter) => {
    const cells = getFirstLine(text).split(DELIMITER_CHARACTERS[delimiter]);
    return cells.filter((cell) => isColumnName(cell, placeholders)).length >= 2;
  });
  return detected ?? "tab";
}

/** Maps the label's only placeholder to the list's only column. */
function mapSingleColumn(list: List, placeholders: readonly string[]): List {
  if (placeholders.length !== 1 || list.headers.length !== 1) return list;
  return { ...list, mapping: { [placeholders[0]!]: list.headers[0]! } };
}

/** Deselects the rows of `target` whose content occurs in `source` only in deselected rows. */
function copyRowChoices(source: List, target: List): List {
  if (source.unchosen.length === 0) return target;
  const isChosenByContent = new Map<string, boolean>();
  for (const [index, cells] of source.rows.entries()) {
    const content = cells.join("\t");
    const isSelected = isChosenByContent.get(content) || isChosen(source, rowNumber(source, index));
    isChosenByContent.set(content, isSelected);
  }
  const deselectedRows = target.rows.flatMap((cells, index) =>
    isChosenByContent.get(cells.join("\t")) === false ? rowNumber(target, index) : [],
  );
  return withChoice(target, deselectedRows, false);
}
