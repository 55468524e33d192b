import type { Design } from "@/design/schema";
import { NO_FILL } from "@/fill/schema";
import { cellCount, NEW_SHEET } from "@/layouts/cells";
import { type Run, usedAfter } from "@/printing/impose";
import { freeName } from "@/projects/project-list";
import type { StoredProject } from "@/storage/records";
import type { OpenProject } from "./open-project";
import { touched, type Workbench } from "./workbench";

/** Returns the new project's id. */
export function createProject(
  bench: Workbench,
  start: { name: string; layoutId: string; design: Design },
): string {
  const { library } = bench;
  const printer = library.store.getState().printers.get(library.preferences().lastPrinterId ?? "");
  const project: StoredProject = {
    ...start,
    ...newIdentity(bench, start.name),
    ...NEW_SHEET,
    fill: { ...NO_FILL, list: null },
    printerId: printer?.id ?? null,
    pageTurned: false,
    cutLines: false,
  };
  library.put("projects", [project]);
  return project.id;
}

/** The copy shares the original's photo and list files, which are never changed in place. */
export function duplicateProject(bench: Workbench, project: StoredProject, name: string): void {
  bench.library.put("projects", [{ ...project, ...newIdentity(bench, name) }]);
}

function newIdentity({ services, library }: Workbench, name: string) {
  const now = services.now().toISOString();
  const listed = [...library.store.getState().projects.values()].filter(
    ({ deletedAt }) => deletedAt === null,
  );
  return {
    id: services.newId(),
    name: freeName(name, listed),
    createdAt: now,
    updatedAt: now,
    printedAt: null,
    deletedAt: null,
  };
}

/** For a project that is not open. */
export function changeProject(
  bench: Workbench,
  project: StoredProject,
  change: Partial<StoredProject>,
): void {
  bench.library.put("projects", [touched(bench, { ...project, ...change })]);
}

export function trashProject(bench: Workbench, project: StoredProject): void {
  changeProject(bench, project, { deletedAt: bench.services.now().toISOString() });
}

export function deleteForever({ library }: Workbench, ids: string[]): Promise<void> {
  library.remove("projects", ids);
  return library.tidy();
}

/** Sets `printedAt` and records what is left of the last sheet of `run`, which is null for earlier pages. */
export function markPrinted(
  { library, services, ads }: Workbench,
  open: OpenProject,
  run: Run | null,
): void {
  const printedAt = services.now().toISOString();
  open.edit((project) => ({ ...project, printedAt }));
  open.flush();
  const { layoutId, printerId } = open.store.getState().project;
  if (run && changesLeftover(run)) {
    library.put("leftovers", [{ id: layoutId, usedCells: usedAfter(run), printedAt }]);
  }
  if (printerId !== null) library.prefer({ lastPrinterId: printerId });
  ads.markedPrinted();
}

/** A run on plain paper, or on whole new sheets, leaves the recorded partly used sheet as it was. */
function changesLeftover(run: Run): boolean {
  const { cutLines, firstCells, layout } = run.sheets;
  return !cutLines && (usedAfter(run).length > 0 || firstCells.length < cellCount(layout));
}
