import type { AdSlot } from "@/ads/ad-slot";
import type { Region } from "@/base/region";
import type { Graphics } from "@/drawing/graphics";
import type { PrintChunk, PrintPlatform } from "@/printing/document";

/** Everything the app needs from the device. Each entry point builds one and hands it in. */
export interface Services {
  records: KeyValueStore;
  files: FileStore;
  pickers: Pickers;
  /** Returns the photo at `path` as base64, scaled to fit `maxEdgePx` off the JavaScript thread. */
  readResizedPhoto(path: string, maxEdgePx: number): Promise<string>;
  print: PrintService;
  share: ShareService;
  graphics: Graphics;
  region: Region;
  /** A light haptic tick. */
  tick(): void;
  now(): Date;
  /** A random UUID. */
  newId(): string;
  ads?: AdSlot;
}

export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Values in the order of `keys`. One unreadable value fails the whole call. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

type FileEncoding = "utf8" | "base64";

/** Paths are relative to the app's document folder, with "/" between their parts. */
export interface FileStore {
  /** The paths of the files and folders directly inside `folder`; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  read(path: string, encoding: FileEncoding): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Makes missing folders. Not atomic: write a fresh path, then point a record at it. */
  write(path: string, content: string, encoding: FileEncoding): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Adds UTF-8 text to the end of an existing file. */
  append(path: string, text: string): Promise<void>;
  /** Removes a file, or a folder with all that is in it. */
  remove(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before any are read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export const MAX_PHOTO_EDGE_PX = 2000;

/** Upright, and no longer than `MAX_PHOTO_EDGE_PX` on either side. */
export interface PickedPhoto {
  base64: string;
  type: "jpg" | "png";
  widthPx: number;
  heightPx: number;
}

export type PhotoSource = "library" | "camera";

export type PhotoPick =
  | { outcome: "picked"; photo: PickedPhoto }
  | { outcome: "cancelled" | "denied" | "unreadable" };

export interface Pickers {
  /** Null when the user cancels. */
  file(): Promise<PickedFile | null>;
  photo(source: PhotoSource): Promise<PhotoPick>;
  /** The pick that was under way when Android ended the app; "cancelled" if there was none. */
  interruptedPhoto(): Promise<PhotoPick>;
}

export interface PrintService {
  platform: PrintPlatform;
  /** Writes the PDF to `path` in the file store, replacing any file there. Calls must not overlap. */
  renderPdf(chunk: PrintChunk, path: string): Promise<void>;
  /** Opens the system's dialog. Android cannot tell a cancel, and always answers "sent". */
  openDialog(path: string, options: { landscape: boolean }): Promise<"sent" | "cancelled">;
}

export type SharedType = "pdf" | "png" | "json";

export interface ShareService {
  /** Opens the share sheet on a file in the file store. It resolves on a cancel too. */
  open(path: string, type: SharedType): Promise<void>;
}
