import type { SkData, SkImage } from "@shopify/react-native-skia";
import type { Photo } from "@/design/schema";
import type { Images } from "@/drawing/skia-painter";
import type { Services } from "@/platform/services";

/** A decoded photo can take 16 MB. */
const MAX_DECODED = 8;
const THUMBNAIL_EDGE_PX = 200;

/** A photo that cannot be read or decoded is absent from the result. */
type LoadImages = (photoIds: readonly string[]) => Promise<Images>;

export interface ImageLoaders {
  loadImages: LoadImages;
  /** Loads small copies, since Skia decodes on the JavaScript thread when it draws a thumbnail. */
  loadThumbnailImages: LoadImages;
}

type FindPhoto = (id: string) => Photo | undefined;

export function createImageLoaders(services: Services, findPhoto: FindPhoto): ImageLoaders {
  const { files, graphics, readResizedPhoto } = services;
  return {
    loadImages: createImageCache(graphics, findPhoto, async (path) =>
      graphics.skia.Data.fromBytes(await files.readBytes(path)),
    ),
    loadThumbnailImages: createImageCache(graphics, findPhoto, async (path) =>
      graphics.skia.Data.fromBase64(await readResizedPhoto(path, THUMBNAIL_EDGE_PX)),
    ),
  };
}

function createImageCache(
  graphics: Services["graphics"],
  findPhoto: FindPhoto,
  readEncoded: (path: string) => Promise<SkData>,
): LoadImages {
  const recent = new Map<string, SkImage>();

  async function loadImage({ filePath }: Photo): Promise<SkImage | null> {
    const image =
      recent.get(filePath) ?? graphics.skia.Image.MakeImageFromEncoded(await readEncoded(filePath));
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
      const image = photo && (await loadImage(photo).catch(() => null));
      if (image) images.set(id, image);
    }
    return images;
  };
}
