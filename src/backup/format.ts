import { z } from "zod";
import { instantSchema } from "@/base/record-fields";
import { calibrationSchema, printerSchema } from "@/calibration/schema";
import { photoIdsOf } from "@/design/needs";
import { photoSchema } from "@/design/schema";
import { excessOf } from "@/layouts/fit";
import { layoutSchema } from "@/layouts/schema";
import { findStock } from "@/layouts/stock";
import { type Project, projectSchema } from "@/projects/schema";

export const BACKUP_VERSION = 1;

/** A backup is read as one string, and Hermes holds at most 256 MB in one. */
export const MAX_BACKUP_MB = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

export const BACKUP_KINDS = ["projects", "photos", "layouts", "printers", "calibrations"] as const;

/** Told by a picture's first bytes, since no name in a backup is trusted. */
export function pictureType(base64: string): "jpg" | "png" | null {
  if (base64.startsWith("/9j/")) return "jpg";
  return base64.startsWith("iVBORw0KGgo") ? "png" : null;
}

function isPicture(base64: string): boolean {
  const isBase64 = base64.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]|===/.test(base64);
  return isBase64 && pictureType(base64) !== null;
}

export const itemSchemas = {
  projects: projectSchema,
  photos: photoSchema
    .pick({ id: true, widthPx: true, heightPx: true })
    .extend({ base64: z.string().refine(isPicture) }),
  layouts: layoutSchema.refine((layout) => layout.builtIn || excessOf(layout).length === 0),
  printers: printerSchema,
  calibrations: calibrationSchema,
};

const items = z.array(z.unknown());

/** The file with its items unread, so that they can be checked one at a time. */
export const outlineSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  projects: items,
  photos: items,
  layouts: items,
  printers: items,
  calibrations: items,
});

export type BackupKind = (typeof BACKUP_KINDS)[number];

export type Backup = { exportedAt: string } & {
  [Kind in BackupKind]: z.infer<(typeof itemSchemas)[Kind]>[];
};

export type BackupRefusal =
  | { kind: "too-large" | "newer" | "cut" | "foreign" }
  | { kind: "bad-item"; of: BackupKind; place: number }
  | { kind: "broken-reference"; to: BackupKind };

export class BackupRefused extends Error {
  constructor(readonly refusal: BackupRefusal) {
    super(refusal.kind);
  }
}

interface Ids {
  has(id: string): boolean;
}

/** The kind of item that a project needs and lacks, if any. */
export function missingPart(
  project: Pick<Project, "layoutId" | "design">,
  { layouts, photos }: { layouts: Ids; photos: Ids },
): BackupKind | null {
  if (!findStock(project.layoutId) && !layouts.has(project.layoutId)) return "layouts";
  return photoIdsOf(project.design).every((id) => photos.has(id)) ? null : "photos";
}
