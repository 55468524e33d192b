import type { Services } from "@/platform/services";
import { daysLeft } from "@/projects/trash";
import { OUTBOX_FOLDER } from "@/storage/outbox";
import { resumeInterruptedPhoto } from "./photo-actions";
import { openWorkbench, type Workbench } from "./workbench";

/** Opens the user's records and purges Trash. `chores` settles when the rest of the clean-up has run. */
export async function start(
  services: Services,
): Promise<{ bench: Workbench; chores: Promise<unknown> }> {
  const bench = await openWorkbench(services);
  const { library } = bench;
  const expired = [...library.store.getState().projects.values()].filter(
    ({ deletedAt }) => deletedAt !== null && daysLeft(deletedAt, services.now()) === 0,
  );
  library.remove(
    "projects",
    expired.map(({ id }) => id),
  );
  const chores = Promise.allSettled([
    services.files.remove(OUTBOX_FOLDER),
    resumeInterruptedPhoto(bench).finally(library.tidy),
  ]);
  return { bench, chores };
}
