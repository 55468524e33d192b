import type { ListTable } from "@/fill/schema";
import type { Services } from "@/platform/services";
import type { Project } from "@/projects/schema";
import { type Loaded, loadRecords } from "./load-records";
import {
  copyRecords,
  encodeRecord,
  filesOf,
  type Kind,
  KINDS,
  LISTS_FOLDER,
  type MutableRecords,
  PHOTOS_FOLDER,
  recordKey,
  type Records,
  type StoredProject,
} from "./records";
import { decodeTable, writeTable } from "./table-file";

/** In columns, and in characters to a column. */
const SAMPLE_SIZE = 100;

type StorageServices = Pick<Services, "records" | "files" | "newId">;

/** The device's copy of the records. Call `save` and `sweep` one at a time. */
export interface Vault extends Loaded {
  /** After an empty or partly failed read, these files may belong to a record that we lack. */
  inDoubt: ReadonlySet<string>;
  /** Parts a project from its rows, which go to `tableFile` if they are already there, or else to a new file. */
  pack(project: Project, tableFile?: string): StoredProject;
  unpack(project: StoredProject): Promise<Project>;
  /** The photo and list files that exist, or are waiting to be written. */
  files(): Promise<Set<string>>;
  /** Brings the device up to date. If it is cut off anywhere, each item is whole, old or new. */
  save(records: Records): Promise<void>;
  /** Removes the files that neither `records` nor the device's records refer to. */
  sweep(records: Records): Promise<void>;
}

export async function openVault({ records: store, files, newId }: StorageServices): Promise<Vault> {
  const loaded = await loadRecords(store);
  const saved: MutableRecords = copyRecords(loaded.records);
  const damaged = new Set(loaded.unreadable);
  const unwritten = new Map<string, ListTable>();

  async function listFiles(): Promise<string[]> {
    return [...(await files.list(PHOTOS_FOLDER)), ...(await files.list(LISTS_FOLDER))];
  }

  const isTrusted = damaged.size === 0 && saved.projects.size > 0;
  const inDoubt = new Set(isTrusted ? [] : await listFiles());

  function pack(project: Project, knownFile?: string): StoredProject {
    if (!project.fill.list) return { ...project, fill: { ...project.fill, list: null } };
    const { rows, above, source, ...settings } = project.fill.list;
    const tableFile = knownFile ?? `${LISTS_FOLDER}/${newId()}.jsonl`;
    if (!knownFile) unwritten.set(tableFile, { rows, above, source });
    const firstRow = rows.find((cells) => cells.some(Boolean)) ?? [];
    const sample = firstRow.slice(0, SAMPLE_SIZE).map((cell) => cell.slice(0, SAMPLE_SIZE));
    return { ...project, fill: { ...project.fill, list: { ...settings, tableFile, sample } } };
  }

  async function unpack(project: StoredProject): Promise<Project> {
    if (!project.fill.list) return { ...project, fill: { ...project.fill, list: null } };
    const { tableFile, sample: _, ...settings } = project.fill.list;
    const table =
      unwritten.get(tableFile) ?? (await decodeTable(await files.read(tableFile, "utf8")));
    return { ...project, fill: { ...project.fill, list: { ...settings, ...table } } };
  }

  async function writeChanged<Each extends Kind>(kind: Each, records: Records): Promise<void> {
    const own: MutableRecords[Each] = saved[kind];
    for (const [id, item] of records[kind]) {
      if (own.get(id) === item) continue;
      const key = recordKey(kind, id);
      if (damaged.has(key)) await setAside(key);
      await store.write(key, encodeRecord(item));
      own.set(id, item);
    }
  }

  /** A restore may bring a good copy of an unreadable record. The unreadable one is still kept. */
  async function setAside(key: string): Promise<void> {
    const [value] = await store.read([key]);
    if (value) await store.write(`unreadable/${newId()}/${key}`, value);
    damaged.delete(key);
  }

  async function removeGone(kind: Kind, records: Records): Promise<void> {
    for (const id of saved[kind].keys()) {
      if (records[kind].has(id)) continue;
      await store.remove(recordKey(kind, id));
      saved[kind].delete(id);
    }
  }

  async function save(records: Records): Promise<void> {
    const tables = [...unwritten];
    // First, because it is how a user makes room in a full store.
    await removeGone("projects", records);
    const referencedPaths = new Set(tables.length > 0 ? filesOf(records) : []);
    for (const [path, table] of tables) {
      if (referencedPaths.has(path)) await writeTable(files, path, table);
      unwritten.delete(path);
    }
    for (const kind of KINDS) await writeChanged(kind, records);
    for (const kind of KINDS.slice().reverse()) await removeGone(kind, records);
  }

  async function sweep(records: Records): Promise<void> {
    const kept = new Set([...inDoubt, ...filesOf(records), ...filesOf(saved)]);
    for (const path of await listFiles()) {
      if (!kept.has(path)) await files.remove(path);
    }
  }

  return {
    ...loaded,
    inDoubt,
    pack,
    unpack,
    save,
    sweep,
    files: async () => new Set([...unwritten.keys(), ...(await listFiles())]),
  };
}
