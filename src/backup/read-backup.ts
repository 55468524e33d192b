import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { z } from "zod";
import type { Pace } from "@/base/pace";
import { findStock } from "@/layouts/stock";
import type { PickedFile } from "@/platform/services";
import {
  type Backup,
  BACKUP_KINDS,
  BACKUP_VERSION,
  type BackupKind,
  BackupRefused,
  itemSchemas,
  MAX_BACKUP_BYTES,
  missingPart,
  outlineSchema,
} from "./format";

const laterSchema = z.object({ version: z.number().gt(BACKUP_VERSION), exportedAt: z.string() });

/** Reads and checks the whole file, and changes nothing. Throws `BackupRefused`. */
export async function readBackup(file: PickedFile, pace: Pace): Promise<Backup> {
  if (file.size > MAX_BACKUP_BYTES) throw new BackupRefused({ kind: "too-large" });
  const json = await readJson(file, pace);
  const { data: outline } = outlineSchema.safeParse(json);
  if (!outline)
    throw new BackupRefused({ kind: laterSchema.safeParse(json).success ? "newer" : "foreign" });

  const total = BACKUP_KINDS.reduce((sum, kind) => sum + outline[kind].length, 0);
  let done = 0;
  const read = async <Item extends { id: string }>(of: BackupKind, schema: z.ZodType<Item>) => {
    const byId = new Map<string, Item>();
    for (const value of outline[of]) {
      const { data: item } = schema.safeParse(value);
      if (!item || byId.has(item.id))
        throw new BackupRefused({ kind: "bad-item", of, place: byId.size + 1 });
      byId.set(item.id, item);
      done++;
      if (pace.due()) await pace.rest(0.4 + (0.6 * done) / total);
    }
    return [...byId.values()];
  };

  const layouts = await read("layouts", itemSchemas.layouts);
  const backup: Backup = {
    exportedAt: outline.exportedAt,
    projects: await read("projects", itemSchemas.projects),
    photos: await read("photos", itemSchemas.photos),
    // The app's own figures for a built-in layout always win.
    layouts: layouts.filter(({ id, builtIn }) => !builtIn && !findStock(id)),
    printers: await read("printers", itemSchemas.printers),
    calibrations: await read("calibrations", itemSchemas.calibrations),
  };
  const to = brokenReference(backup);
  if (to) throw new BackupRefused({ kind: "broken-reference", to });
  return backup;
}

async function readJson(file: PickedFile, pace: Pace): Promise<unknown> {
  const text = legacyHookDecode(await file.bytes(), "utf-8");
  await pace.rest(0.2);
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefused({
      kind: /^\s*\{\s*"version"/.test(text.slice(0, 100)) ? "cut" : "foreign",
    });
  }
}

function brokenReference(backup: Backup): BackupKind | undefined {
  const ids = (kind: BackupKind) => new Set(backup[kind].map(({ id }) => id));
  const printers = ids("printers");
  const users = [...backup.projects, ...backup.calibrations];
  if (users.some(({ printerId }) => printerId !== null && !printers.has(printerId)))
    return "printers";
  const parts = { layouts: ids("layouts"), photos: ids("photos") };
  return backup.projects.flatMap((project) => missingPart(project, parts) ?? [])[0];
}
