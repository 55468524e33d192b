import { addElement } from "@/design/edits";
import { type ElementRequest, newElement } from "@/design/new-elements";
import type { PhotoPick, PhotoSource } from "@/platform/services";
import { writePhoto } from "@/storage/photo-files";
import { type OpenProject, openProject } from "./open-project";
import type { Workbench } from "./workbench";

export type PhotoRequest = Extract<ElementRequest, { kind: "photo" }>;

type PhotoOutcome = PhotoRequest | Exclude<PhotoPick["outcome"], "picked">;

/** Saves first, since Android may end the app while the camera is up. */
export async function pickPhoto(
  bench: Workbench,
  open: OpenProject,
  source: PhotoSource,
): Promise<PhotoOutcome> {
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
  if (typeof request === "string") return;
  const open = await openProject(bench, awaitsPhoto);
  open.edit(({ design, ...project }) => ({
    ...project,
    design: addElement(design, newElement(design, "rect", services.newId(), request)),
  }));
  open.close();
}

async function keep({ library, services }: Workbench, pick: PhotoPick): Promise<PhotoOutcome> {
  if (pick.outcome !== "picked") return pick.outcome;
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
