import { getColumnRole } from "./column-roles";
import { keyOf } from "./placeholders";

/** How far down a header is looked for, and how far up a footer. */
export const EDGE_LINES = 20;

const SAMPLE_LINES = 200;
const FIGURE = /^[^\p{L}]*\d[^\p{L}\d]*$/u;
const SURNAME_OR_COLUMN_NAME = /^(price|street|guest)$/i;
const SUM_WORD =
  /^((grand |sub-?)?totals?( (students|pupils|guests|people|members|contacts|orders|items|labels|rows|records))?|sum|count|summe|gesamt|totaal|totale)\s?:?$/i;
const TOTAL_WITH_NUMBER = /^total ?[:=] ?\d/i;
const SIGN_OFF = new RegExp(
  [
    String.raw`^\(?\d[\d,.]* (records?|rows?|entries|items?|contacts?|results?|lines?)\b`,
    String.raw`^(report |file |list )?(exported|generated|printed|created|downloaded)( on| by| at| from| with|:| \d)`,
    String.raw`^((grand )?total|count|sum|rows|records)( \w+)? ?[:=]`,
    String.raw`^(source|notes?):`,
    String.raw`^page \d`,
    String.raw`^\W*end of (report|list|file|export|data)`,
  ].join("|"),
  "i",
);

export interface Line {
  row: number;
  cells: string[];
  filled: number;
}

function filledCount(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

/** Up to `count` lines that have content, going down from index `from`, or up with a step of -1. */
export function linesWithContent(lines: string[][], from: number, count: number, step = 1): Line[] {
  const found: Line[] = [];
  for (let index = from; found.length < count; index += step) {
    const cells = lines[index];
    if (!cells) break;
    if (cells.some(Boolean)) found.push({ row: index + 1, cells, filled: filledCount(cells) });
  }
  return found;
}

export function knownNames(cells: readonly string[], known: ReadonlySet<string>): number {
  return cells.filter((cell) => known.has(keyOf(cell))).length;
}

/** The header's row number: the line naming most `known` columns, or else the first below any title. */
export function findHeaderRow(lines: string[][], known: ReadonlySet<string>): number {
  const sample = linesWithContent(lines, 0, SAMPLE_LINES);
  const counts = sample.map((line) => line.filled).sort((a, b) => a - b);
  const usual = counts[Math.floor(counts.length * 0.75)] ?? 0;
  const top = sample.slice(0, EDGE_LINES);
  // A header on the last line would leave no data, so that needs a gap above it to be believed.
  const isLast = ({ row }: Line) => row === sample.at(-1)?.row && lines[row - 2]?.length !== 0;
  let header =
    top.find((line) => !isLast(line) && !isTitle(line, lines[line.row], usual)) ?? top[0];
  if (!header) return 0;
  for (const line of top) {
    if (knownNames(line.cells, known) > knownNames(header.cells, known)) header = line;
  }
  return header.row;
}

/** Whether `cell` names one of `placeholders` or a common column, such as "First name" or "Zip". */
export function isColumnName(cell: string, placeholders: readonly string[]): boolean {
  const key = keyOf(cell);
  if (key.length > 1 && placeholders.some((name) => keyOf(name) === key)) return true;
  // Longer phrases, such as "Kansas City" or "12 High Street", may be data.
  return /^[a-z]+([ _]name)?$/.test(key) && getColumnRole(key) !== undefined;
}

/** Whether the first of `lines` has a column name, or has no numbers while the second does. */
export function hasEvidentHeader(lines: string[][], placeholders: readonly string[]): boolean {
  const [firstLine = [], secondLine = []] = lines;
  const nonSurnames = firstLine.filter(
    (cell, index) => index === 0 || !SURNAME_OR_COLUMN_NAME.test(cell.trim()),
  );
  if (nonSurnames.some((cell) => isColumnName(cell, placeholders))) return true;
  const isAllText = firstLine.every((cell) => cell !== "" && !startsWithDigit(cell));
  return firstLine.length > 1 && isAllText && secondLine.some(startsWithDigit);
}

export function startsWithDigit(cell: string): boolean {
  return /^\s*\d/.test(cell);
}

function isTitle({ cells, filled }: Line, next: string[] | undefined, usual: number): boolean {
  if (filled >= usual) return false;
  if (next?.length === 0 || (filled === 1 && usual > 2)) return true;
  // A header whose first name is empty belongs to a column of row numbers.
  if (!cells[0]) return false;
  return filled * 2 <= usual || cells[0].endsWith(":") || cells.some(isFigure);
}

function isFigure(cell: string): boolean {
  return cell.length < 40 && FIGURE.test(cell);
}

/** The number of the last row of data if a total or an exporter's sign-off follows it. */
export function findLastRow(lines: string[][], headerRow: number): number | null {
  const [first, second] = linesWithContent(lines, headerRow, 2);
  if (!first) return null;
  const bottom = linesWithContent(lines, lines.length - 1, EDGE_LINES, -1);
  const gap = bottom.find(({ row }) => lines[row - 2]?.length === 0);
  const doubleSpaced =
    second !== undefined && second.row > first.row + 1 && second.row !== gap?.row;
  const kept = bottom.find((line) => {
    const standsApart =
      gap !== undefined && line.row >= gap.row && gap.filled === 1 && !doubleSpaced;
    return line.row <= first.row || !isFooter(line, first.filled, standsApart);
  });
  return kept && kept !== bottom[0] ? kept.row : null;
}

function isFooter({ cells, filled }: Line, usual: number, standsApart: boolean): boolean {
  const [lead = "", ...rest] = cells.filter(Boolean);
  if (SUM_WORD.test(lead) && rest.every(isFigure)) return usual > 1 || standsApart;
  if (filled === 1 && TOTAL_WITH_NUMBER.test(lead)) return true;
  if (SIGN_OFF.test(lead)) return filled * 2 <= usual || standsApart;
  // A lone sentence after a gap. A lone name is data: someone whose other details are unknown.
  const isSentence = /[\d:©]/.test(lead) || lead.split(" ").length > 3;
  return standsApart && filled === 1 && usual > 1 && isSentence;
}
