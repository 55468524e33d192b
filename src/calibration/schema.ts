import { z } from "zod";
import { idSchema, instantSchema, nameSchema, updatedAtSchema } from "@/base/record-fields";

export const printerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: instantSchema,
  updatedAt: updatedAtSchema,
});

const scale = z.number().min(0.5).max(2);
const shift = z.number().min(-100).max(100);

export const calibrationSchema = z.object({
  id: idSchema,
  printerId: idSchema,
  pageKey: z.enum(["letter", "a4", "custom"]),
  /** Which custom page this corrects; null for Letter and A4. */
  pageWmm: z.number().positive().nullable().default(null),
  pageHmm: z.number().positive().nullable().default(null),
  scaleX: scale,
  scaleY: scale,
  offsetXmm: shift,
  offsetYmm: shift,
  fineXmm: shift,
  fineYmm: shift,
  updatedAt: updatedAtSchema,
});

export type Printer = z.infer<typeof printerSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
