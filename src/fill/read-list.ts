import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { type Pace, stageOf } from "@/base/pace";
import { cutAtHeader, listText } from "./list-edits";
import { keyOf } from "./placeholders";
import { type Delimiter, DELIMITERS, type List, MAX_COLUMNS, MAX_LIST_BYTES } from "./schema";
import { DELIMITER_CHARACTERS, type QuoteError, splitLines } from "./split-lines";
import { findHeaderRow, hasEvidentHeader, knownNames, startsWithDigit } from "./table-shape";

export type ListRefusal =
  | { kind: "too-large" | "no-rows" | "workbook" | "not-a-list" | "too-wide" }
  | QuoteError;

export class ListRefused extends Error {
  constructor(readonly refusal: ListRefusal) {
    super(refusal.kind);
  }
}

export interface ReadContext {
  /** The list being replaced, whose choices of column carry over. */
  previous: List | null;
  /** The label's placeholders, which help to tell the header from a title. */
  placeholders: readonly string[];
  pace: Pace;
}

interface ListFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

// The first bytes of a zip (xlsx, ods, Numbers) and of an old Excel file.
const WORKBOOK_SIGNATURES = ["80,75,3,4", "208,207,17,224"];
const OTHER_FORMAT =
  /^\s*(%PDF|\{\\rtf|BEGIN:VCARD|<\?xml|<!doctype|<html|<table|(\[\s*)?\{\s*"[^"]*"\s*:)/i;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 32_000;

/** Throws `ListRefused` for a file that cannot be a list. */
export async function readListFile(file: ListFile, context: ReadContext): Promise<List> {
  if (file.size > MAX_LIST_BYTES) throw new ListRefused({ kind: "too-large" });
  const bytes = await file.bytes();
  if (WORKBOOK_SIGNATURES.includes(bytes.subarray(0, 4).join())) {
    throw new ListRefused({ kind: "workbook" });
  }
  const decoded = legacyHookDecode(bytes, "utf-8");
  if (decoded.includes("\0") || OTHER_FORMAT.test(decoded.slice(0, 200))) {
    throw new ListRefused({ kind: "not-a-list" });
  }
  await context.pace.rest(0);
  const text = normalizeText(decoded);
  const declared = SEPARATOR_LINE.exec(text)?.[1];
  const source = text.replace(SEPARATOR_LINE, "");
  const delimiter =
    DELIMITERS.find((name) => DELIMITER_CHARACTERS[name] === declared) ??
    (await detectDelimiter(source, context));
  return readList({ fileName: file.name, source, delimiter }, context);
}

export function readWithDelimiter(
  list: List,
  delimiter: Delimiter,
  context: ReadContext,
): Promise<List> {
  const source = listText(list);
  return readList(
    { fileName: list.fileName, source, delimiter, hasHeader: list.headerRow > 0 },
    context,
  );
}

interface ListSource {
  fileName: string;
  source: string;
  delimiter: Delimiter;
  /** Detected when undefined. */
  hasHeader?: boolean;
}

export async function readList(
  { hasHeader, ...origin }: ListSource,
  context: ReadContext,
): Promise<List> {
  const { previous, pace } = context;
  const { lines, quoteError } = await splitLines(origin.source, origin.delimiter, pace);
  if (quoteError) throw new ListRefused(quoteError);
  if (lines.some((cells) => cells.length > MAX_COLUMNS))
    throw new ListRefused({ kind: "too-wide" });
  const headerRow = findHeaderRow(lines, expectedNames(context));
  const expectsHeader = hasHeader ?? (headerRow !== 1 || !isHeaderless(lines, context));
  const table = cutAtHeader(lines, expectsHeader ? headerRow : 0);
  if (table.rows.length === 0) throw new ListRefused({ kind: "no-rows" });
  // A headerless list has letters as column names, which mean nothing in a list with a header.
  const settings = previous?.headerRow === 0 && expectsHeader ? null : previous;
  return {
    ...origin,
    ...table,
    unchosen: [],
    mapping: settings?.mapping ?? {},
    qtyColumn: settings?.qtyColumn ?? null,
    appendCheckDigits: previous?.appendCheckDigits ?? false,
  };
}

/**
 * A file is headerless if its first line is no evident header, and either the previous file had
 * none or that line has a number where the second line has one.
 */
function isHeaderless(lines: string[][], context: ReadContext): boolean {
  const { previous } = context;
  const wasHeaderless = previous?.headerRow === 0 && previous.fileName !== "";
  // A placeholder may be named after the first row, from before the header was switched off.
  const previousFirstRow = wasHeaderless ? (previous.rows[0] ?? []).map(keyOf) : [];
  const columnNames = [...expectedNames(context)].filter(
    (name) => !previousFirstRow.includes(name),
  );
  if (hasEvidentHeader(lines, columnNames)) return false;
  const [firstLine = [], secondLine = []] = lines;
  return (
    wasHeaderless ||
    firstLine.some(
      (cell, index) => startsWithDigit(cell) && startsWithDigit(secondLine[index] ?? ""),
    )
  );
}

/** Converts line endings to "\n" and the text to NFC, and removes zero-width and end-of-file marks. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\r?\n|\r/g, "\n")
    .replace(/[\u200b\ufeff]/g, "")
    .replaceAll("\u001a", "")
    .normalize("NFC");
}

function expectedNames({ previous, placeholders }: ReadContext): Set<string> {
  // Without a header the old columns were letters, which could be anyone's data.
  const named = previous && previous.headerRow > 0 ? previous : null;
  const names = [...placeholders, ...Object.values(named?.mapping ?? {}), named?.qtyColumn ?? ""];
  return new Set(names.filter((name) => name.length > 1).map(keyOf));
}

async function detectDelimiter(source: string, context: ReadContext): Promise<Delimiter> {
  const known = expectedNames(context);
  const sample = source.trimStart().slice(0, SAMPLE_LENGTH);
  let best: { delimiter: Delimiter; merits: number[] } = { delimiter: "comma", merits: [] };
  for (const delimiter of DELIMITERS) {
    const { lines } = await splitLines(sample, delimiter, stageOf(context.pace, 0, 0));
    const header = lines[findHeaderRow(lines, known) - 1] ?? [];
    // In order of weight: names we expect, more than one column, lines that agree, columns.
    const merits = [
      knownNames(header, known),
      Number(header.length > 1),
      lines.filter((cells) => cells.length === header.length).length,
      header.length,
    ];
    const lead = merits.map((merit, index) => merit - (best.merits[index] ?? 0)).find(Boolean);
    if (lead !== undefined && lead > 0) best = { delimiter, merits };
  }
  return best.delimiter;
}
