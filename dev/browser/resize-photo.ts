import type { PickedPhoto } from "@/platform/services";

const JPEG_QUALITY = 0.85;

/** Re-encodes `image` upright and no larger than `maxEdgePx`. Anything but a JPEG becomes a PNG. */
export async function resizePhoto(image: Blob, maxEdgePx: number): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const widthPx = Math.max(1, Math.round(bitmap.width * scale));
  const heightPx = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement("canvas"), {
    width: widthPx,
    height: heightPx,
  });
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, widthPx, heightPx);
  const isJpeg = image.type === "image/jpeg";
  const [, base64 = ""] = canvas
    .toDataURL(isJpeg ? "image/jpeg" : "image/png", JPEG_QUALITY)
    .split(",");
  return { base64, type: isJpeg ? "jpg" : "png", widthPx, heightPx };
}
