import type { Project } from "@/projects/schema";
import type { Records } from "@/storage/records";
import { type Backup, BACKUP_KINDS, type BackupKind } from "./format";

export const CHANGES = ["added", "updated", "unchanged"] as const;

type Change = (typeof CHANGES)[number];

interface Mergeable {
  id: string;
  /** A photo never changes, and has none. */
  updatedAt?: string;
}

function changeOf(incoming: Mergeable, present: ReadonlyMap<string, Mergeable>): Change {
  const own = present.get(incoming.id);
  if (!own) return "added";
  return Date.parse(incoming.updatedAt ?? "") > Date.parse(own.updatedAt ?? "")
    ? "updated"
    : "unchanged";
}

/** The items that a restore writes: those that are new here, or newer than ours. */
export function arrivals<Item extends Mergeable>(
  incoming: Item[],
  present: ReadonlyMap<string, Mergeable>,
): Item[] {
  return incoming.filter((item) => changeOf(item, present) !== "unchanged");
}

export type ChangeCounts = ({ kind: BackupKind } & Record<Change, number>)[];

export function countChanges(backup: Backup, records: Records): ChangeCounts {
  return BACKUP_KINDS.map((kind) => {
    const counts = { kind, added: 0, updated: 0, unchanged: 0 };
    for (const item of backup[kind]) counts[changeOf(item, records[kind])]++;
    return counts;
  });
}

export function isMovedToTrash(incoming: Project, { projects }: Records): boolean {
  const isListedLocally = projects.get(incoming.id)?.deletedAt === null;
  return (
    isListedLocally && incoming.deletedAt !== null && changeOf(incoming, projects) === "updated"
  );
}

export function isKeptInTrash(incoming: Project, { projects }: Records): boolean {
  const isTrashedLocally = Boolean(projects.get(incoming.id)?.deletedAt);
  return (
    isTrashedLocally && incoming.deletedAt === null && changeOf(incoming, projects) === "unchanged"
  );
}

/** An old `deletedAt` would get a project that the restore moves to Trash purged at the next start. */
export function restartTrashPeriod(incoming: Project, records: Records, now: Date): Project {
  return isMovedToTrash(incoming, records)
    ? { ...incoming, deletedAt: now.toISOString() }
    : incoming;
}
