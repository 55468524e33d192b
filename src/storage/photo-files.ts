import type { Photo } from "@/design/schema";
import type { FileStore, PickedPhoto, Services } from "@/platform/services";
import { PHOTOS_FOLDER } from "./records";

/** Writes the picture under a name of our own making, and returns its record. */
export async function writePhoto(
  { files, newId }: Pick<Services, "files" | "newId">,
  id: string,
  { base64, type, widthPx, heightPx }: PickedPhoto,
): Promise<Photo> {
  const filePath = `${PHOTOS_FOLDER}/${newId()}.${type}`;
  await files.write(filePath, base64, "base64");
  const padding = base64.slice(-2).split("=").length - 1;
  return { id, filePath, widthPx, heightPx, bytes: (base64.length / 4) * 3 - padding };
}

export async function photoDataUri(files: FileStore, { filePath }: Photo): Promise<string> {
  const type = filePath.endsWith(".png") ? "png" : "jpeg";
  return `data:image/${type};base64,${await files.read(filePath, "base64")}`;
}
