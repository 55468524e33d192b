import { createStore, type StoreApi } from "zustand/vanilla";
import { createQueue } from "@/base/queue";
import { photoIdsOf } from "@/design/needs";
import type { Items, Kind, Preferences, Records } from "@/storage/records";
import type { Vault } from "@/storage/vault";

const RETRY_MS = 5000;

const DEFAULT_PREFERENCES: Preferences = {
  id: "app",
  lastPrinterId: null,
  marksSinceAd: 0,
  awaitsPhoto: null,
};

export interface LibraryState extends Records {
  /** The last save failed. The changes are in memory, and saving is tried again. */
  unsaved: boolean;
  openProjects: number;
}

/** Everything the user has. A change shows at once, and is written to the device behind it. */
export interface Library extends Pick<Vault, "pack" | "unpack" | "files" | "unreadable"> {
  store: StoreApi<LibraryState>;
  put<Each extends Kind>(kind: Each, items: Items[Each][]): void;
  remove(kind: Kind, ids: string[]): void;
  preferences(): Preferences;
  prefer(change: Partial<Preferences>): void;
  /** Resolves to whether the device now holds every change. */
  save(): Promise<boolean>;
  /** Runs work on files, with no save or clean-up in between. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Removes photos and lists that nothing uses. It waits while a project is open, for its undo steps. */
  tidy(): Promise<void>;
}

export function createLibrary(vault: Vault): Library {
  const store = createStore<LibraryState>(() => ({
    ...vault.records,
    unsaved: false,
    openProjects: 0,
  }));
  const exclusively = createQueue();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function saveNow(): Promise<boolean> {
    clearTimeout(retry);
    const unsaved = await vault.save(store.getState()).then(
      () => false,
      () => true,
    );
    if (unsaved !== store.getState().unsaved) store.setState({ unsaved });
    if (unsaved) retry = setTimeout(save, RETRY_MS);
    return !unsaved;
  }

  function save(): Promise<boolean> {
    return exclusively(saveNow);
  }

  function put<Each extends Kind>(kind: Each, items: Items[Each][]): void {
    const next = new Map<string, Items[Kind]>(store.getState()[kind]);
    for (const item of items) next.set(item.id, item);
    store.setState({ [kind]: next });
    void save();
  }

  function remove(kind: Kind, ids: string[]): void {
    const next = new Map<string, Items[Kind]>(store.getState()[kind]);
    if (ids.filter((id) => next.delete(id)).length === 0) return;
    store.setState({ [kind]: next });
    void save();
  }

  function preferences(): Preferences {
    return store.getState().preferences.get(DEFAULT_PREFERENCES.id) ?? DEFAULT_PREFERENCES;
  }

  async function tidyNow(): Promise<void> {
    const { openProjects, projects, photos } = store.getState();
    if (openProjects > 0) return;
    const used = new Set([...projects.values()].flatMap(({ design }) => photoIdsOf(design)));
    const unused = [...photos.values()].filter(
      ({ id, filePath }) => !used.has(id) && !vault.inDoubt.has(filePath),
    );
    remove(
      "photos",
      unused.map(({ id }) => id),
    );
    await saveNow();
    // A file that will not go costs only space, and the next clean-up tries it again.
    await vault.sweep(store.getState()).catch(() => undefined);
  }

  return {
    store,
    pack: vault.pack,
    unpack: vault.unpack,
    files: vault.files,
    unreadable: vault.unreadable,
    put,
    remove,
    preferences,
    prefer: (change) => put("preferences", [{ ...preferences(), ...change }]),
    save,
    exclusively,
    tidy: () => exclusively(tidyNow),
  };
}
