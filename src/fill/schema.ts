import { z } from "zod";

export const MAX_LABELS = 5000;

const numberingSchema = z.object({
  start: z.int(),
  step: z.int(),
  count: z.int().nonnegative(),
  pad: z.int().min(0).max(100),
  prefix: z.string().max(200),
  suffix: z.string().max(200),
});

/** The small part of a list, which is kept in the project's record. */
export const listSettingsSchema = z.object({
  fileName: z.string(),
  delimiter: z.enum(["comma", "semicolon", "tab"]),
  headers: z.array(z.string()),
  /** From placeholder to column. */
  mapping: z.record(z.string(), z.string()),
  qtyColumn: z.string().nullable(),
  /** Complete EAN and UPC values that come without their check digit. */
  appendCheckDigits: z.boolean().default(false),
});

/** The large part of a list, which is kept in a file. An edit replaces a field, never mutates it. */
export const listTableSchema = z.object({
  rows: z.array(z.array(z.string())),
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

export type Numbering = z.infer<typeof numberingSchema>;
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
