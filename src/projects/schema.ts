import { z } from "zod";
import { idSchema, instantSchema, nameSchema } from "@/base/record-fields";
import { designSchema } from "@/design/schema";
import { fillSchema } from "@/fill/schema";

/** A whole project with its list's rows inline: the form that is edited, printed and backed up. */
export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  layoutId: idSchema,
  design: designSchema,
  fill: fillSchema,
  printerId: idSchema.nullable(),
  /** Counted from 0. */
  usedCells: z.array(z.int().nonnegative()).max(10_000),
  skipFirst: z.int().nonnegative(),
  /** A single label is fed with the other edge first than its layout says. */
  pageTurned: z.boolean().default(false),
  cutLines: z.boolean().default(false),
  printedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export type Project = z.infer<typeof projectSchema>;
