import { z } from "zod";
import { idSchema, nameSchema, updatedAtSchema } from "@/base/record-fields";

export const MAX_PAGE_MM = 2000;
export const MAX_ACROSS = 100;

const size = z.number().positive().max(MAX_PAGE_MM);
const space = z.number().nonnegative().max(MAX_PAGE_MM);

/** Every length is in millimetres; `unit` only says how they are shown. */
export const layoutSchema = z.object({
  id: idSchema,
  builtIn: z.boolean(),
  name: nameSchema,
  unit: z.enum(["mm", "in"]),
  pageWmm: size,
  pageHmm: size,
  labelWmm: size,
  labelHmm: size,
  cols: z.int().min(1).max(MAX_ACROSS),
  rows: z.int().min(1).max(MAX_ACROSS),
  marginTop: space,
  marginLeft: space,
  marginRight: space,
  marginBottom: space,
  gapX: space,
  gapY: space,
  radiusMm: space,
  shape: z.enum(["rect", "round"]).default("rect"),
  updatedAt: updatedAtSchema,
});

export type Layout = z.infer<typeof layoutSchema>;
export type Unit = Layout["unit"];
