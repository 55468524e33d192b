import { z } from "zod";
import { idSchema, instantSchema } from "@/base/record-fields";
import { calibrationSchema, printerSchema } from "@/calibration/schema";
import { photoSchema } from "@/design/schema";
import { fillSchema, listSettingsSchema } from "@/fill/schema";
import { layoutSchema } from "@/layouts/schema";
import { projectSchema } from "@/projects/schema";

const RECORD_VERSION = 1;

export const LISTS_FOLDER = "lists";
export const PHOTOS_FOLDER = "photos";

const storedListSchema = listSettingsSchema.extend({
  tableFile: z.string(),
  /** The start of the first row, so that a thumbnail needs no file. */
  sample: z.array(z.string()),
});

const storedProjectSchema = projectSchema.extend({
  fill: fillSchema.extend({ list: storedListSchema.nullable() }),
});

/** The partly used sheet that the last print on a layout left. Its id is the layout's. */
const leftoverSchema = z.object({
  id: idSchema,
  usedCells: projectSchema.shape.usedCells,
  printedAt: instantSchema,
});

const preferencesSchema = z.object({
  id: z.literal("app"),
  lastPrinterId: idSchema.nullable(),
  marksSinceAd: z.int(),
  /** The project that opened the photo picker, in case Android ends the app meanwhile. */
  awaitsPhoto: idSchema.nullable(),
});

const schemas = {
  photos: photoSchema,
  layouts: layoutSchema,
  printers: printerSchema,
  calibrations: calibrationSchema,
  projects: storedProjectSchema,
  leftovers: leftoverSchema,
  preferences: preferencesSchema,
};

/** A record refers only to kinds before its own, so writing in this order never leaves one dangling. */
export const KINDS = [
  "photos",
  "layouts",
  "printers",
  "calibrations",
  "projects",
  "leftovers",
  "preferences",
] as const;

export type Kind = (typeof KINDS)[number];
export type Items = { [Each in Kind]: z.infer<(typeof schemas)[Each]> };
export type Records = { [Each in Kind]: ReadonlyMap<string, Items[Each]> };
export type MutableRecords = { [Each in Kind]: Map<string, Items[Each]> };

/** A project whose list's rows are in the file that `tableFile` names. */
export type StoredProject = Items["projects"];
export type Preferences = Items["preferences"];

const SCHEMAS: { [Each in Kind]: z.ZodType<Items[Each]> } = schemas;
const envelopeSchema = z.object({ version: z.literal(RECORD_VERSION), data: z.unknown() });

export function copyRecords(records?: Records): MutableRecords {
  return {
    photos: new Map(records?.photos),
    layouts: new Map(records?.layouts),
    printers: new Map(records?.printers),
    calibrations: new Map(records?.calibrations),
    projects: new Map(records?.projects),
    leftovers: new Map(records?.leftovers),
    preferences: new Map(records?.preferences),
  };
}

export function recordKey(kind: Kind, id: string): string {
  return `${kind}/${id}`;
}

export function kindOfKey(key: string): Kind | undefined {
  return KINDS.find((kind) => key.startsWith(recordKey(kind, "")));
}

export function encodeRecord(data: Items[Kind]): string {
  return JSON.stringify({ version: RECORD_VERSION, data });
}

/** Throws for a value that is damaged or of a later version. */
export function decodeRecord<Each extends Kind>(kind: Each, value: string): Items[Each] {
  return SCHEMAS[kind].parse(envelopeSchema.parse(JSON.parse(value)).data);
}

export function filesOf({ photos, projects }: Records): string[] {
  return [
    ...[...photos.values()].map((photo) => photo.filePath),
    ...[...projects.values()].flatMap(({ fill }) => fill.list?.tableFile ?? []),
  ];
}
