import { z } from "zod";

export const MAX_LABELS = 5000;
export const MAX_LIST_BYTES = 2 * 1024 * 1024;
export const MAX_COLUMNS = 1000;
export const MAX_AFFIX_LENGTH = 200;
export const MAX_PAD = 100;

export const DELIMITERS = ["comma", "semicolon", "tab"] as const;

const numberingSchema = z.object({
  start: z.int(),
  step: z.int(),
  count: z.int().nonnegative(),
  pad: z.int().min(0).max(MAX_PAD),
  prefix: z.string().max(MAX_AFFIX_LENGTH),
  suffix: z.string().max(MAX_AFFIX_LENGTH),
});

/** Rows are numbered as a spreadsheet shows them, from 1 at the top of the file. */
const rowNumber = z.int().nonnegative();

/** The small part of a list, which is kept in the project's record. */
export const listSettingsSchema = z.object({
  /** Empty for a list that was typed or pasted. */
  fileName: z.string(),
  delimiter: z.enum(DELIMITERS),
  headers: z.array(z.string()).max(MAX_COLUMNS),
  /** 0 when no row names the columns. */
  headerRow: rowNumber.max(MAX_LIST_BYTES).default(1),
  /** The last row of data when a footer follows it. */
  lastRow: rowNumber.nullable().default(null),
  /** Rows that the user chose not to print, as ascending ranges with both ends included. */
  unchosen: z.array(z.tuple([rowNumber, rowNumber])).default([]),
  /** From placeholder to column. A placeholder with no entry takes the column of its own name. */
  mapping: z.record(z.string(), z.string()),
  qtyColumn: z.string().nullable(),
  /** Complete EAN and UPC values that come without their check digit. */
  appendCheckDigits: z.boolean().default(false),
});

export const linesSchema = z.array(z.array(z.string()));

/** The large part of a list, which is kept in a file. An edit replaces a field, never mutates it. */
export const listTableSchema = z.object({
  /** Every line below the header, blank ones too, so that a row's place gives its number. */
  rows: linesSchema,
  /** Every line down to the header, as the file has it. */
  above: linesSchema.default([]),
  /** The file's text, to read again with another delimiter. */
  source: z.string().nullable().default(null),
});

const listSchema = listSettingsSchema.extend(listTableSchema.shape);

export const fillSchema = z.object({
  mode: z.enum(["none", "numbering", "list"]),
  numbering: numberingSchema,
  list: listSchema.nullable().default(null),
  copies: z.int().nonnegative(),
  /** With no data, print on every free cell of one sheet in place of `copies`. */
  wholeSheet: z.boolean().default(false),
});

export type Delimiter = (typeof DELIMITERS)[number];
export type Numbering = z.infer<typeof numberingSchema>;
export type ListSettings = z.infer<typeof listSettingsSchema>;
export type ListTable = z.infer<typeof listTableSchema>;
export type List = z.infer<typeof listSchema>;
export type Fill = z.infer<typeof fillSchema>;

export const NO_FILL: Fill = {
  mode: "none",
  numbering: { start: 1, step: 1, count: 10, pad: 0, prefix: "", suffix: "" },
  list: null,
  copies: 1,
  wholeSheet: false,
};
