import type { SkImage } from "@shopify/react-native-skia";
import type { Photo } from "@/design/schema";
import type { Images } from "@/drawing/skia-painter";
import type { Services } from "@/platform/services";

/** A decoded photo can take 16 MB. */
const MAX_DECODED = 8;

/** A photo that cannot be read or decoded is absent from the result. */
export type LoadImages = (photoIds: readonly string[]) => Promise<Images>;

export function createImageCache(
  { files, graphics }: Pick<Services, "files" | "graphics">,
  findPhoto: (id: string) => Photo | undefined,
): LoadImages {
  const recent = new Map<string, SkImage>();

  async function load({ filePath }: Photo): Promise<SkImage | null> {
    const image =
      recent.get(filePath) ??
      graphics.skia.Image.MakeImageFromEncoded(
        graphics.skia.Data.fromBase64(await files.read(filePath, "base64")),
      );
    recent.delete(filePath);
    if (image) recent.set(filePath, image);
    const [oldest = ""] = recent.keys();
    if (recent.size > MAX_DECODED) recent.delete(oldest);
    return image;
  }

  return async (photoIds) => {
    const images = new Map<string, SkImage>();
    for (const id of photoIds) {
      const photo = findPhoto(id);
      const image = photo && (await load(photo).catch(() => null));
      if (image) images.set(id, image);
    }
    return images;
  };
}
