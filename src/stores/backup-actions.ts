import { type Backup, pictureType } from "@/backup/format";
import {
  arrivals,
  type ChangeCounts,
  countChanges,
  isKeptInTrash,
  isMovedToTrash,
  restartTrashPeriod,
} from "@/backup/merge";
import { readBackup } from "@/backup/read-backup";
import { writeBackup } from "@/backup/write-backup";
import type { Pace } from "@/base/pace";
import type { Photo } from "@/design/schema";
import { outboxPath } from "@/storage/outbox";
import { writePhoto } from "@/storage/photo-files";
import { copyRecords, type Records } from "@/storage/records";
import type { Workbench } from "./workbench";

/** Returns the names of any projects that could not be read whole and are not in the file. */
export async function shareBackup(
  { library, services, ads }: Workbench,
  name: string,
  pace: Pace,
): Promise<string[]> {
  const { files } = services;
  const path = outboxPath(services, name, "json");
  const leftOut = await library
    .exclusively(() =>
      writeBackup(
        { records: library.store.getState(), unpack: library.unpack, files, now: services.now() },
        path,
        pace,
      ),
    )
    .catch(async (error: unknown) => {
      await files.remove(path);
      throw error;
    });
  await pace.rest(1);
  ads.steppingOut();
  await services.share.open(path, "json");
  return leftOut;
}

export interface RestorePreview {
  backup: Backup;
  counts: ChangeCounts;
  /** Projects that are listed on this phone and that the restore would move to Trash. */
  movedToTrashCount: number;
  /** Projects that are listed in the backup and would stay in this phone's Trash. */
  keptInTrashCount: number;
}

/** Changes nothing. Null if the user picks no file. */
export async function pickBackup(bench: Workbench, pace: Pace): Promise<RestorePreview | null> {
  bench.ads.steppingOut();
  const file = await bench.services.pickers.file();
  if (!file) return null;
  const backup = await readBackup(file, pace);
  const records = await presentRecords(bench);
  return {
    backup,
    counts: countChanges(backup, records),
    movedToTrashCount: backup.projects.filter((project) => isMovedToTrash(project, records)).length,
    keptInTrashCount: backup.projects.filter((project) => isKeptInTrash(project, records)).length,
  };
}

/** A failure or a cancel among the photos changes nothing. */
export async function restoreBackup(bench: Workbench, backup: Backup, pace: Pace): Promise<void> {
  const { library, services } = bench;
  await library.exclusively(async () => {
    const incoming = arrivals(backup.photos, (await presentRecords(bench)).photos);
    const photos: Photo[] = [];
    for (const photo of incoming) {
      await pace.rest(photos.length / incoming.length);
      photos.push(
        await writePhoto(services, photo.id, {
          ...photo,
          type: pictureType(photo.base64) ?? "jpg",
        }),
      );
    }
    const present = await presentRecords(bench);
    // On a new phone, new projects should start with a restored printer and its calibration.
    if (present.printers.size === 0 && backup.printers.length === 1) {
      library.prefer({ lastPrinterId: backup.printers[0]!.id });
    }
    library.put("photos", photos);
    library.put("layouts", arrivals(backup.layouts, present.layouts));
    library.put("printers", arrivals(backup.printers, present.printers));
    library.put("calibrations", arrivals(backup.calibrations, present.calibrations));
    library.put(
      "projects",
      arrivals(backup.projects, present.projects).map((project) =>
        library.pack(restartTrashPeriod(project, present, services.now())),
      ),
    );
  });
  await library.save();
}

/**
 * Lets a backup mend what has lost its file: such a photo counts as absent, and such a project as
 * a moment older than its own copy.
 */
async function presentRecords({ library }: Workbench): Promise<Records> {
  const files = await library.files();
  const records = copyRecords(library.store.getState());
  for (const { id, filePath } of records.photos.values()) {
    if (!files.has(filePath)) records.photos.delete(id);
  }
  for (const project of records.projects.values()) {
    if (!project.fill.list || files.has(project.fill.list.tableFile)) continue;
    const updatedAt = new Date(Date.parse(project.updatedAt) - 1).toISOString();
    records.projects.set(project.id, { ...project, updatedAt });
  }
  return records;
}
