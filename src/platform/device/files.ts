import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "@/platform/services";

/** Expo's own joining leaves `[`, `]` and `|` as they are, and Android's URI parser refuses them. */
export function documentUri(path: string): string {
  return Paths.document.uri + path.split("/").map(encodeURIComponent).join("/");
}

/** Makes missing folders, and replaces a file that is already at `path`. */
export function createEmptyFile(path: string): File {
  const file = new File(documentUri(path));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

// Most of these calls are synchronous; `async` turns what they throw into rejections.
export const files: FileStore = {
  async list(folder) {
    const directory = new Directory(documentUri(folder));
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  async read(path, encoding) {
    const file = new File(documentUri(path));
    return encoding === "base64" ? file.base64() : file.text();
  },
  async readBytes(path) {
    return new File(documentUri(path)).bytes();
  },
  async write(path, content, encoding) {
    createEmptyFile(path).write(content, { encoding });
  },
  async writeBytes(path, bytes) {
    createEmptyFile(path).write(bytes);
  },
  async append(path, text) {
    new File(documentUri(path)).write(text, { append: true });
  },
  async remove(path) {
    const uri = documentUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },
};
