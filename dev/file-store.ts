import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { FileStore } from "@/platform/services";
import { createTextBlob } from "./text-blob";

/** Where a stand-in keeps its files: a Map in Node, IndexedDB in a browser. */
interface Blobs {
  keys(): Iterable<string> | Promise<Iterable<string>>;
  get(path: string): Blob | undefined | Promise<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
}

export interface BlobFileStore extends FileStore {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

export function createBlobFileStore(blobs: Blobs): BlobFileStore {
  async function readBlob(path: string): Promise<Blob> {
    const blob = await blobs.get(path);
    if (!blob) throw new Error(`There is no file ${path}`);
    return blob;
  }

  async function readBytes(path: string) {
    return new Uint8Array(await (await readBlob(path)).arrayBuffer());
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await blobs.set(path, blob);
  }

  async function inside(folder: string): Promise<string[]> {
    return [...(await blobs.keys())].filter((path) => path.startsWith(`${folder}/`));
  }

  return {
    readBlob,
    writeBlob,
    async list(folder) {
      const depth = folder.split("/").length + 1;
      return [...new Set((await inside(folder)).map((path) => path.split("/", depth).join("/")))];
    },
    readBytes,
    read: async (path, encoding) =>
      encoding === "utf8" ? (await readBlob(path)).text() : toBase64(await readBytes(path)),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
    write: async (path, content, encoding) =>
      writeBlob(
        path,
        encoding === "utf8" ? await createTextBlob(content) : new Blob([fromBase64(content)]),
      ),
    append: async (path, text) =>
      writeBlob(path, new Blob([await readBlob(path), await createTextBlob(text)])),
    async remove(path) {
      for (const each of [path, ...(await inside(path))]) await blobs.delete(each);
    },
  };
}
