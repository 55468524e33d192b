import { addElement } from "@/design/edits";
import { type ElementRequest, createElement } from "@/design/new-elements";
import type { PhotoPick, PhotoSource } from "@/platform/services";
import { writePhoto } from "@/storage/photo-files";
import { type OpenProject, openProject } from "./open-project";
import type { Workbench } from "./workbench";

export class PhotoRefused extends Error {
  constructor(readonly reason: "denied" | "unreadable") {
    super(reason);
  }
}

/** Null on a cancel. Saves first, since Android may end the app while the camera is up. */
export async function pickPhoto(
  bench: Workbench,
  open: OpenProject,
  source: PhotoSource,
): Promise<ElementRequest | null> {
  const { library, services } = bench;
  open.flush();
  library.prefer({ awaitsPhoto: open.store.getState().project.id });
  await library.save();
  try {
    return await keep(bench, await services.pickers.photo(source));
  } finally {
    library.prefer({ awaitsPhoto: null });
  }
}

export async function resumeInterruptedPhoto(bench: Workbench): Promise<void> {
  const { library, services } = bench;
  const { awaitsPhoto } = library.preferences();
  if (awaitsPhoto === null) return;
  library.prefer({ awaitsPhoto: null });
  const request = await keep(bench, await services.pickers.interruptedPhoto());
  if (!request) return;
  const open = await openProject(bench, awaitsPhoto);
  open.edit(({ design, ...project }) => ({
    ...project,
    design: addElement(design, createElement(design, services.newId(), request)),
  }));
  open.close();
}

async function keep(
  { library, services }: Workbench,
  pick: PhotoPick,
): Promise<ElementRequest | null> {
  if (pick.outcome === "cancelled") return null;
  if (pick.outcome !== "picked") throw new PhotoRefused(pick.outcome);
  const photoId = services.newId();
  await library.exclusively(async () =>
    library.put("photos", [await writePhoto(services, photoId, pick.photo)]),
  );
  return {
    kind: "photo",
    photoId,
    pixels: { width: pick.photo.widthPx, height: pick.photo.heightPx },
  };
}
