import Papa from "papaparse";
import { type Pace, stageOf } from "@/base/pace";
import type { Delimiter } from "./schema";

export const DELIMITER_CHARACTERS: Record<Delimiter, string> = {
  comma: ",",
  semicolon: ";",
  tab: "\t",
};

const LINES_PER_SLICE = 1000;

/** An unclosed quote, or two ditto marks that parse as one quoted field, starting in `row`. */
export interface QuoteError {
  kind: "open-quote" | "ditto-mark";
  row: number;
}

export interface SplitText {
  /** The lines before `quoteError`, or all of them. */
  lines: string[][];
  quoteError: QuoteError | null;
}

/** Splits text whose lines end in "\n" into trimmed cells. A line with no content has no cells. */
export async function splitLines(
  text: string,
  delimiter: Delimiter,
  pace: Pace,
): Promise<SplitText> {
  const character = DELIMITER_CHARACTERS[delimiter];
  const strict = await normalizeQuotes(text, character, stageOf(pace, 0, 0.2));
  const lines: string[][] = [];
  for (let cursor = 0; cursor < strict.length;) {
    const { data, errors, meta } = Papa.parse<string[]>(strict.slice(cursor), {
      delimiter: character,
      newline: "\n",
      preview: LINES_PER_SLICE,
      // Fast mode splits all the remaining text for each slice.
      fastMode: false,
    });
    for (const cells of data.slice(0, errors[0]?.row)) {
      if (cells.some((cell) => spansDittoMarks(cell, character, cells.length))) {
        return { lines, quoteError: { kind: "ditto-mark", row: lines.length + 1 } };
      }
      const cleaned = cells.map(cleanCell);
      lines.push(cleaned.some(Boolean) ? cleaned : []);
    }
    if (errors.length > 0)
      return { lines, quoteError: { kind: "open-quote", row: lines.length + 1 } };
    cursor = meta.truncated ? cursor + meta.cursor : strict.length;
    if (pace.due()) await pace.rest(0.2 + (0.8 * cursor) / strict.length);
  }
  while (lines.at(-1)?.length === 0) lines.pop();
  return { lines, quoteError: null };
}

export function joinLines(lines: string[][], delimiter: Delimiter): string {
  return Papa.unparse(lines, { delimiter: DELIMITER_CHARACTERS[delimiter], newline: "\n" });
}

/**
 * Whether `cell` is the text between two lone quotes in the same column of different rows: it starts
 * and ends at a field boundary and holds a full row of delimiters for each line break.
 */
function spansDittoMarks(cell: string, delimiter: string, columnCount: number): boolean {
  if (cell[0] !== delimiter && cell[0] !== "\n") return false;
  if (!cell.endsWith(delimiter) && !cell.endsWith("\n")) return false;
  if (cell.includes('"') || !/[\p{L}\d]/u.test(cell)) return false;
  const lineBreakCount = cell.split("\n").length - 1;
  const delimiterCount = cell.split(delimiter).length - 1;
  return delimiterCount > 0 && delimiterCount === lineBreakCount * (columnCount - 1);
}

/**
 * Rewrites three forms in hand-typed files that a strict parser misreads: spaces around a quoted
 * value, quotes that are part of the value (`"Big" Joe`), and curly quotes around a delimiter.
 */
async function normalizeQuotes(text: string, delimiter: string, pace: Pace): Promise<string> {
  const boundary = `[${delimiter}\\n]`;
  const straightField = `((?:"[^"]*")+)([^${delimiter}\\n]*)`;
  const curlyField = `“([^“”"\\n]*)” *(?=${boundary}|$)`;
  const field = new RegExp(`(^|${boundary}) *(?:${straightField}|${curlyField})`, "g");
  const parts: string[] = [];
  let copiedLength = 0;
  for (let match = field.exec(text); match; match = field.exec(text)) {
    const replacement = rewriteQuotedField(match, delimiter);
    if (replacement !== match[0]) {
      parts.push(text.slice(copiedLength, match.index), replacement);
      copiedLength = field.lastIndex;
    }
    if (pace.due()) await pace.rest(match.index / text.length);
  }
  return parts.join("") + text.slice(copiedLength);
}

function rewriteQuotedField(match: RegExpExecArray, delimiter: string): string {
  const [original, prefix = "", quoted = "", suffix = "", curlyContent] = match;
  if (curlyContent !== undefined) {
    return curlyContent.includes(delimiter) ? `${prefix}"${curlyContent}"` : original;
  }
  if (suffix.trim() === "") return prefix + quoted;
  // A quote that only closes on a later line is left for the parser to report.
  if (quoted.includes("\n")) return original;
  return `${prefix}"${(quoted + suffix).replaceAll('"', '""')}"`;
}

function cleanCell(cell: string): string {
  const value = cell.trim();
  if (value[0] !== "=" && value[0] !== "'") return value;
  // Shops write ="03301" or '03301 so that a spreadsheet keeps the zero. Neither mark is data.
  return value.replace(/^="([^"]*)"$|^'(\+?\d[\d ()-]{3,})$/, "$1$2");
}
