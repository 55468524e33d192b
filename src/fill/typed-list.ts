import { TextEncoder } from "@exodus/bytes/encoding-lite.js";
import { rowNumber } from "./list-edits";
import { ListRefused, normalizeText, type ReadContext, readList } from "./read-list";
import { isChosen, withChoice } from "./row-choice";
import { type Delimiter, type List, MAX_LIST_BYTES } from "./schema";
import { DELIMITER_CHARACTERS } from "./split-lines";
import { hasColumnName } from "./table-shape";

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
  const delimiter = detectDelimiter(text, context.placeholders) ?? edited?.delimiter ?? "tab";
  const source = normalizeText(text);
  const list = await readList({ fileName: "", source, delimiter, hasHeader }, context);
  return mapSingleColumn(edited ? copyRowChoices(edited, list) : list, context.placeholders);
}

export function getFirstLine(text: string): string {
  return text.trimStart().split("\n", 1)[0] ?? "";
}

export function startsWithHeader(text: string, placeholders: readonly string[]): boolean {
  const delimiter = DELIMITER_CHARACTERS[detectDelimiter(text, placeholders) ?? "tab"];
  return hasColumnName(getFirstLine(text).split(delimiter), placeholders);
}

/** A comma may be part of a name, so it only counts if it separates two column names. */
function detectDelimiter(text: string, placeholders: readonly string[]): Delimiter | undefined {
  if (text.includes("\t")) return "tab";
  return (["comma", "semicolon"] as const).find((delimiter) => {
    const cells = getFirstLine(text).split(DELIMITER_CHARACTERS[delimiter]);
    return cells.filter((cell) => hasColumnName([cell], placeholders)).length >= 2;
  });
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
