import type { Layout } from "@/layouts/schema";
import type { Records, StoredProject } from "@/storage/records";
import { touched, type Workbench } from "./workbench";

/** Projects in Trash count, since they can come back. */
export function projectsOn(
  { projects }: Pick<Records, "projects">,
  layoutId: string,
): StoredProject[] {
  return [...projects.values()].filter((project) => project.layoutId === layoutId);
}

export function saveLayout(bench: Workbench, layout: Layout): void {
  const { library } = bench;
  const state = library.store.getState();
  const old = state.layouts.get(layout.id);
  library.put("layouts", [touched(bench, layout)]);
  if (!old || (old.cols === layout.cols && old.rows === layout.rows)) return;
  // Cell numbers now mean other places on the sheet.
  const marked = projectsOn(state, layout.id).filter(
    ({ usedCells, skipFirst }) => usedCells.length + skipFirst > 0,
  );
  library.put(
    "projects",
    marked.map((project) => touched(bench, { ...project, usedCells: [], skipFirst: 0 })),
  );
  library.remove("leftovers", [layout.id]);
}

/** Does nothing to a layout that a project uses. */
export function deleteLayout({ library }: Workbench, id: string): void {
  if (projectsOn(library.store.getState(), id).length > 0) return;
  library.remove("leftovers", [id]);
  library.remove("layouts", [id]);
}
