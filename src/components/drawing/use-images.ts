import { useMemo } from "react";
import { useComputed } from "@/components/hooks/use-computed";
import { useWorkbench } from "@/components/hooks/use-workbench";
import type { Images } from "@/drawing/skia-painter";

const NO_IMAGES: Images = new Map();

/** The decoded photos, as they arrive. */
export function useImages(photoIds: readonly string[] = []): Images {
  const { loadImages } = useWorkbench();
  const key = photoIds.join("\n");
  const load = useMemo(
    () => (key === "" ? null : () => loadImages(key.split("\n"))),
    [key, loadImages],
  );
  return useComputed(load).latest ?? NO_IMAGES;
}
