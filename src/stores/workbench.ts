import { type AdRules, createAdRules } from "@/ads/ad-rules";
import { createQueue } from "@/base/queue";
import type { Scene } from "@/design/compose-element";
import type { Photo } from "@/design/schema";
import type { MeasureText } from "@/drawing/marks";
import { createMeasure, shapedWidth } from "@/drawing/measure";
import type { Services } from "@/platform/services";
import { openVault } from "@/storage/vault";
import { createLibrary, type Library } from "./library";
import { createImageLoaders, type ImageLoaders } from "./photo-images";

/** The running app's state and services, which every action takes. */
export interface Workbench extends ImageLoaders {
  services: Services;
  library: Library;
  ads: AdRules;
  measure: MeasureText;
  /** Two PDFs made at once hang the phone's renderer. */
  renderQueue: ReturnType<typeof createQueue>;
}

/** Rejects if the device's store cannot be read. */
export async function openWorkbench(services: Services): Promise<Workbench> {
  const library = createLibrary(await openVault(services));
  return {
    services,
    library,
    ads: createAdRules({
      slot: services.ads,
      isProjectOpen: () => library.store.getState().openProjects > 0,
      marksSinceAd: {
        get: () => library.preferences().marksSinceAd,
        set: (marksSinceAd) => library.prefer({ marksSinceAd }),
      },
    }),
    measure: createMeasure(shapedWidth(services.graphics)),
    ...createImageLoaders(services, (id) => library.store.getState().photos.get(id)),
    renderQueue: createQueue(),
  };
}

export function sceneOf(
  { measure, services }: Workbench,
  photos: ReadonlyMap<string, Photo>,
): Scene {
  return {
    measure,
    today: services.now(),
    photoSize(id) {
      const photo = photos.get(id);
      return photo && { width: photo.widthPx, height: photo.heightPx };
    },
  };
}

/** Marks an item as changed. The time never goes back, even if the clock has, since a restore trusts it. */
export function touched<Item extends { updatedAt: string }>(
  { services }: Workbench,
  item: Item,
): Item {
  const time = Math.max(services.now().getTime(), Date.parse(item.updatedAt) + 1);
  return { ...item, updatedAt: new Date(time).toISOString() };
}
