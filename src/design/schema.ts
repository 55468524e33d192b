import { z } from "zod";
import { SYMBOLOGIES } from "@/barcodes/symbology";
import { idSchema } from "@/base/record-fields";
import { INK_NAMES } from "@/drawing/inks";

// Together these keep a project's record far below the 2 MB that Android can read back.
export const MAX_ELEMENTS = 100;
export const MAX_TEXT_LENGTH = 4000;

export const MAX_PREVIOUS_SIZES = 8;

const position = z.number().min(-1e6).max(1e6);
const length = z.number().min(0).max(1e6);
const typeSize = z.number().positive().max(1e6);
const color = z.enum(INK_NAMES).default("black");
const text = z.string().max(MAX_TEXT_LENGTH);

/** The box is the element's own, before `rotation` turns it about its centre. */
const common = z.object({
  id: idSchema,
  xMm: position,
  yMm: position,
  wMm: length,
  hMm: length,
  rotation: z.literal([0, 90, 180, 270]),
  z: z.int(),
});

const lettered = common.extend({
  sizePt: typeSize.default(10),
  minSizePt: typeSize.default(6),
  bold: z.boolean().default(false),
  align: z.enum(["left", "center", "right"]).default("left"),
  color,
});

const elementSchema = z.discriminatedUnion("kind", [
  lettered.extend({
    kind: z.literal("text"),
    text,
    /** The column whose value names each row's ink. */
    colorMapping: text.nullable().default(null),
  }),
  lettered.extend({
    kind: z.literal("date"),
    offsetDays: z.int().min(-36_500).max(36_500),
    format: z.string().max(100),
    /** Words before the date, such as "Use by". */
    prefix: text.default(""),
  }),
  common.extend({
    kind: z.literal("barcode"),
    symbology: z.enum(SYMBOLOGIES),
    value: text,
    showText: z.boolean(),
  }),
  common.extend({
    kind: z.literal("icon"),
    iconKey: z.string().max(100),
    stroke: z.enum(["thin", "regular", "bold"]).default("regular"),
    color,
  }),
  common.extend({
    kind: z.literal(["rect", "ellipse", "line"]),
    strokeMm: length,
    filled: z.boolean().default(false),
    color,
  }),
  common.extend({ kind: z.literal("photo"), photoId: idSchema }),
]);

export const designSchema = z.object({
  widthMm: length.positive(),
  heightMm: length.positive(),
  /** The design is read a quarter turn from the way its layout gives the label's sides. */
  turned: z.boolean().default(false),
  /** A copy of the layout's shape, like the width and height. */
  shape: z.enum(["rect", "round"]).default("rect"),
  /** Label sizes that the design was rescaled from, with the total scale applied since each. */
  previousSizes: z
    .array(z.object({ widthMm: length, heightMm: length, scale: z.number().positive() }))
    .max(MAX_PREVIOUS_SIZES)
    .default([]),
  elements: z.array(elementSchema).max(MAX_ELEMENTS),
});

export const photoSchema = z.object({
  id: idSchema,
  /** Relative to the app's folder. It ends in .jpg or .png, which gives the picture's type. */
  filePath: z.string(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  bytes: z.int().nonnegative(),
});

export type Design = z.infer<typeof designSchema>;
export type Element = z.infer<typeof elementSchema>;
export type ElementOf<Kind extends Element["kind"]> = Element & { kind: Kind };
export type Photo = z.infer<typeof photoSchema>;
