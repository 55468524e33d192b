import { createPace } from "@/base/pace";
import type { Graphics } from "@/drawing/graphics";
import { pickBackup, restoreBackup, shareBackup } from "@/stores/backup-actions";
import { start } from "@/stores/start";
import { createBlobFileStore } from "../../dev/file-store";
import { createNodeServices } from "../../dev/node/services";
import { pickedFile } from "../builders";
import { createCountingAdSlot } from "./counting-ad-slot";
import { withRecording } from "./recorded-services";
import { createRecorder } from "./recorder";

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

/** Every character is half an em wide. */
export const evenMeasure = (text: string) => Array.from(text).length / 2;

/** A phone in memory, with Android's storage limits. It keeps its contents when the app restarts. */
export function createDevice(graphics?: Graphics) {
  const values = new Map<string, string>();
  const sizes = new Map<string, number>();
  const blobs = new Map<string, Blob>();
  const recorder = createRecorder();

  function spendWrite(onCut?: () => void) {
    if (device.writesLeft-- > 0) return;
    if (device.writesLeft === -1) onCut?.();
    throw new Error("The power is off");
  }

  const records = {
    keys: async () => [...values.keys()],
    async read(keys) {
      if (keys.some((key) => Buffer.byteLength(values.get(key) ?? "") > ANDROID_VALUE_BYTES))
        throw new Error("Row too big");
      return keys.map((key) => values.get(key) ?? null);
    },
    async write(key, value) {
      spendWrite();
      const others =
        [...sizes.values()].reduce((sum, size) => sum + size, 0) - (sizes.get(key) ?? 0);
      if (others + Buffer.byteLength(key + value) > ANDROID_TOTAL_BYTES)
        throw new Error("Database is full");
      values.set(key, value);
      sizes.set(key, Buffer.byteLength(key + value));
    },
    async remove(key) {
      spendWrite();
      values.delete(key);
      sizes.delete(key);
    },
  };

  const files = createBlobFileStore({
    keys: () => blobs.keys(),
    get: (path) => blobs.get(path),
    set(path, blob) {
      // A file write that is cut off leaves half a file.
      spendWrite(() => blobs.set(path, blob.slice(0, blob.size >> 1)));
      blobs.set(path, blob);
    },
    delete(path) {
      if (blobs.has(path)) spendWrite();
      blobs.delete(path);
    },
  });

  const cancelled = { outcome: "cancelled" };
  const services = withRecording(
    {
      ...createNodeServices(graphics, "android"),
      records,
      files,
      pickers: {
        file: async () => device.nextFile,
        photo: async () => device.nextPhoto,
        interruptedPhoto: async () => device.nextPhoto,
      },
      print: {
        platform: "android",
        renderPdf: ({ html }, path) => files.write(path, html, "utf8"),
      },
      share: { open: async (path) => void device.shared.push(path) },
      now: () => device.now,
      ads: createCountingAdSlot(recorder),
    },
    recorder,
  );

  const device = {
    values,
    blobs,
    recorder,
    /** The power fails at the write after this many. */
    writesLeft: Infinity,
    now: new Date("2027-02-01T12:00:00Z"),
    nextFile: null,
    nextPhoto: cancelled,
    shared: [],
    lastShared: (encoding = "utf8") => files.read(device.shared.at(-1), encoding),
    async launch() {
      const { bench, chores } = await start(services);
      await chores;
      return graphics ? bench : { ...bench, measure: evenMeasure };
    },
    async restore(bench, content) {
      device.nextFile = pickedFile(content);
      const { backup, counts } = await pickBackup(bench, createPace());
      await restoreBackup(bench, backup, createPace());
      return counts;
    },
    async backUp(bench) {
      await shareBackup(bench, "backup", createPace());
      return device.lastShared();
    },
  };
  return device;
}

/** A device that holds a backup's contents, and the app running on it. */
export async function deviceWith(content, graphics?: Graphics) {
  const device = createDevice(graphics);
  await device.restore(await device.launch(), content);
  return { device, bench: await device.launch() };
}

/** Everything the user has, by kind and id, with the files read in. */
export async function holdings({ library, services }) {
  const { projects, photos, layouts, printers, calibrations } = library.store.getState();
  const held = new Map();
  for (const [id, stored] of projects) held.set(`project ${id}`, await library.unpack(stored));
  for (const [id, { filePath, ...rest }] of photos)
    held.set(`photo ${id}`, { ...rest, base64: await services.files.read(filePath, "base64") });
  for (const [kind, items] of Object.entries({ layouts, printers, calibrations })) {
    for (const [id, item] of items) held.set(`${kind} ${id}`, item);
  }
  return held;
}
