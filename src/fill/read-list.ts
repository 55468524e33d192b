import { legacyHookDecode, TextEncoder } from "@exodus/bytes/encoding-lite.js";
import { type Pace, stageOf } from "@/base/pace";
import { cutAtHeader, listText } from "./list-edits";
import { keyOf } from "./placeholders";
import { type Delimiter, DELIMITERS, type List, MAX_COLUMNS, MAX_LIST_BYTES } from "./schema";
import { DELIMITER_CHARACTERS, splitLines } from "./split-lines";
import { findHeaderRow, knownNames } from "./table-shape";

export type ListRefusal =
  | { kind: "too-large" | "no-rows" | "workbook" | "not-a-list" | "too-wide" }
  | { kind: "open-quote"; row: number };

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
  const text = tidyText(decoded);
  const declared = SEPARATOR_LINE.exec(text)?.[1];
  const source = text.replace(SEPARATOR_LINE, "");
  const delimiter =
    DELIMITERS.find((name) => DELIMITER_CHARACTERS[name] === declared) ??
    (await detectDelimiter(source, context));
  return readList({ fileName: file.name, source, delimiter }, context);
}

/** Names one to a line, or cells copied from a spreadsheet. A comma is part of a name here. */
export async function readTypedList(
  text: string,
  hasHeader: boolean,
  context: ReadContext,
): Promise<List> {
  if (text.length > MAX_LIST_BYTES || new TextEncoder().encode(text).length > MAX_LIST_BYTES) {
    throw new ListRefused({ kind: "too-large" });
  }
  const { previous, placeholders } = context;
  const delimiter = previous?.fileName === "" && !text.includes("\t") ? previous.delimiter : "tab";
  const list = await readList(
    { fileName: "", source: tidyText(text), delimiter, hasHeader },
    context,
  );
  const [placeholder] = placeholders;
  const [column] = list.headers;
  const isOnlyPairing = placeholders.length === 1 && list.headers.length === 1;
  return isOnlyPairing && placeholder && column
    ? { ...list, mapping: { [placeholder]: column } }
    : list;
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
  hasHeader?: boolean;
}

async function readList(
  { hasHeader = true, ...origin }: ListSource,
  context: ReadContext,
): Promise<List> {
  const { previous, pace } = context;
  const { lines, openQuoteRow } = await splitLines(origin.source, origin.delimiter, pace);
  if (openQuoteRow !== null) throw new ListRefused({ kind: "open-quote", row: openQuoteRow });
  if (lines.some((cells) => cells.length > MAX_COLUMNS))
    throw new ListRefused({ kind: "too-wide" });
  const table = cutAtHeader(lines, hasHeader ? findHeaderRow(lines, expectedNames(context)) : 0);
  if (table.rows.length === 0) throw new ListRefused({ kind: "no-rows" });
  return {
    ...origin,
    ...table,
    unchosen: [],
    mapping: previous?.mapping ?? {},
    qtyColumn: previous?.qtyColumn ?? null,
    appendCheckDigits: previous?.appendCheckDigits ?? false,
  };
}

/** One kind of line end, one spelling of each accent, and none of the marks that nobody can see. */
function tidyText(text: string): string {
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
