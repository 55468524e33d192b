import { TextEncoder } from "@exodus/bytes/encoding-lite.js";
import { type Pace, stageOf } from "@/base/pace";
import type { FileStore } from "@/platform/services";
import type { Project } from "@/projects/schema";
import type { Records, StoredProject } from "@/storage/records";
import { rowBatches } from "@/storage/table-file";
import {
  BACKUP_VERSION,
  BackupRefused,
  MAX_BACKUP_BYTES,
  missingPart,
  pictureType,
} from "./format";

const CHARACTERS_PER_WRITE = 500_000;

interface BackupSource {
  records: Records;
  unpack(project: StoredProject): Promise<Project>;
  files: FileStore;
  now: Date;
}

/**
 * Writes the file piece by piece, so only one photo or list is in memory at a time. A project whose
 * list, photo or layout cannot be read would make the whole file invalid: it is left out, and the
 * names of such projects are returned.
 */
export async function writeBackup(
  { records, unpack, files, now }: BackupSource,
  path: string,
  pace: Pace,
): Promise<string[]> {
  const { printers, layouts } = records;
  const total = records.photos.size + records.projects.size;
  const head = {
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    layouts: [...layouts.values()],
    printers: [...printers.values()],
    calibrations: [...records.calibrations.values()].filter(({ printerId }) =>
      printers.has(printerId),
    ),
  };
  const out = await createWriter(files, path);
  let done = 0;

  await out.add(`${leftOpen(head)},"photos":[`);
  const photos = new Set<string>();
  for (const { id, filePath, widthPx, heightPx } of records.photos.values()) {
    await pace.rest(done++ / total);
    const base64 = await files.read(filePath, "base64").catch(() => "");
    if (!pictureType(base64)) continue;
    await out.add(`${photos.size > 0 ? "," : ""}${leftOpen({ id, widthPx, heightPx })},"base64":"`);
    await out.add(`${base64}"}`, base64.length + 2);
    photos.add(id);
  }

  await out.add(`],"projects":[`);
  const leftOut: string[] = [];
  let written = 0;
  for (const stored of records.projects.values()) {
    const stage = stageOf(pace, done / total, ++done / total);
    const project = missingPart(stored, { layouts, photos })
      ? null
      : await unpack(stored).catch(() => null);
    if (!project) {
      leftOut.push(stored.name);
      continue;
    }
    if (written++ > 0) await out.add(",");
    const printerId = printers.get(project.printerId ?? "")?.id ?? null;
    for (const piece of await projectPieces({ ...project, printerId }, stage)) {
      await out.add(piece);
      if (pace.due()) await stage.rest(1);
    }
  }
  await out.add("]}");
  await out.flush();
  return leftOut;
}

/** An object's JSON without its closing brace, so that more fields can follow. */
function leftOpen(value: object): string {
  return JSON.stringify(value).slice(0, -1);
}

async function projectPieces(project: Project, pace: Pace): Promise<string[]> {
  const {
    fill: { list, ...fill },
    ...rest
  } = project;
  if (!list) return [JSON.stringify(project)];
  const { rows, ...settings } = list;
  const batches = await rowBatches(rows, pace);
  return [
    `${leftOpen(rest)},"fill":${leftOpen(fill)},"list":${leftOpen(settings)},"rows":[`,
    ...batches.map((batch, index) => (index > 0 ? "," : "") + batch.slice(1, -1)),
    "]}}}",
  ];
}

async function createWriter(files: FileStore, path: string) {
  await files.write(path, "", "utf8");
  const encoder = new TextEncoder();
  let waiting = "";
  let size = 0;

  async function flush(): Promise<void> {
    await files.append(path, waiting);
    waiting = "";
  }

  async function add(text: string, bytes: number = encoder.encode(text).length): Promise<void> {
    size += bytes;
    if (size > MAX_BACKUP_BYTES) throw new BackupRefused({ kind: "too-large" });
    waiting += text;
    if (waiting.length >= CHARACTERS_PER_WRITE) await flush();
  }

  return { add, flush };
}
