import Papa from "papaparse";
import { type Pace, stageOf } from "@/base/pace";
import type { Delimiter } from "./schema";

export const DELIMITER_CHARACTERS: Record<Delimiter, string> = {
  comma: ",",
  semicolon: ";",
  tab: "\t",
};

const LINES_PER_SLICE = 1000;

export interface SplitText {
  lines: string[][];
  /** The row whose opening quotation mark has no partner. Lines from there on are missing. */
  openQuoteRow: number | null;
}

/** Splits text whose lines end in "\n" into trimmed cells. A line with no content has no cells. */
export async function splitLines(
  text: string,
  delimiter: Delimiter,
  pace: Pace,
): Promise<SplitText> {
  const character = DELIMITER_CHARACTERS[delimiter];
  const strict = await tidyQuotes(text, character, stageOf(pace, 0, 0.2));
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
      const cleaned = cells.map(cleanCell);
      lines.push(cleaned.some(Boolean) ? cleaned : []);
    }
    if (errors.length > 0) return { lines, openQuoteRow: lines.length + 1 };
    cursor = meta.truncated ? cursor + meta.cursor : strict.length;
    if (pace.due()) await pace.rest(0.2 + (0.8 * cursor) / strict.length);
  }
  while (lines.at(-1)?.length === 0) lines.pop();
  return { lines, openQuoteRow: null };
}

export function joinLines(lines: string[][], delimiter: Delimiter): string {
  return Papa.unparse(lines, { delimiter: DELIMITER_CHARACTERS[delimiter], newline: "\n" });
}

/**
 * Rewrites two habits of hand-typed files that a strict parser misreads: spaces around a quoted
 * value, and quotation marks that are part of the value, as in `"Big" Joe`.
 */
async function tidyQuotes(text: string, delimiter: string, pace: Pace): Promise<string> {
  const field = new RegExp(`(^|[${delimiter}\\n]) *((?:"[^"]*")+)([^${delimiter}\\n]*)`, "g");
  const parts: string[] = [];
  let copied = 0;
  for (let match = field.exec(text); match; match = field.exec(text)) {
    const [whole, before = "", quoted = "", after = ""] = match;
    const isLiteral = after.trim() !== "";
    const isRunaway = isLiteral && quoted.includes("\n");
    if (whole.length > before.length + quoted.length && !isRunaway) {
      const strict = isLiteral ? `"${(quoted + after).replaceAll('"', '""')}"` : quoted;
      parts.push(text.slice(copied, match.index), before, strict);
      copied = field.lastIndex;
    }
    if (pace.due()) await pace.rest(match.index / text.length);
  }
  return parts.join("") + text.slice(copied);
}

function cleanCell(cell: string): string {
  const value = cell.trim();
  if (value[0] !== "=" && value[0] !== "'") return value;
  // Shops write ="03301" or '03301 so that a spreadsheet keeps the zero. Neither mark is data.
  return value.replace(/^="([^"]*)"$|^'(\d[\d-]{3,})$/, "$1$2");
}
