import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { MAX_PHOTO_EDGE_PX, type PickedPhoto } from "@/platform/services";
import { documentUri } from "./files";

// Logos come in these, and JPEG would fill their clear parts in.
const TRANSPARENT_TYPES = new Set(["image/png", "image/webp", "image/gif", "image/avif"]);
const JPEG_QUALITY = 0.85;

/** Small photos are re-encoded too: the pickers hand over HEIC, and pixels rotated only by EXIF. */
export function encodePhoto({ uri, mimeType }: ImagePickerAsset): Promise<PickedPhoto> {
  return resizePhoto(uri, TRANSPARENT_TYPES.has(mimeType ?? "") ? "png" : "jpg", MAX_PHOTO_EDGE_PX);
}

export async function readResizedPhoto(path: string, maxEdgePx: number): Promise<string> {
  const type = path.endsWith(".png") ? "png" : "jpg";
  return (await resizePhoto(documentUri(path), type, maxEdgePx)).base64;
}

async function resizePhoto(
  uri: string,
  type: PickedPhoto["type"],
  maxEdgePx: number,
): Promise<PickedPhoto> {
  const format = type === "png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await loadWithinLimit(uri, maxEdgePx);
  const saved = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(saved.uri);
  const base64 = await file.base64().finally(() => file.delete());
  return { base64, type, widthPx: saved.width, heightPx: saved.height };
}

async function loadWithinLimit(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The size that the picker reports can be zero, so the upright pixels are measured.
    const upright = await context.renderAsync();
    const { width, height } = upright;
    upright.release();
    const scale = maxEdgePx / Math.max(width, height);
    if (scale < 1) {
      context.resize({
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
      });
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
