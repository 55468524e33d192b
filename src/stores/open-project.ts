import { createStore, type StoreApi } from "zustand/vanilla";
import { hasNumberPlaceholder } from "@/design/needs";
import type { Fill, List } from "@/fill/schema";
import { findLayout } from "@/layouts/stock";
import { withFill } from "@/projects/project-fill";
import { fitToLayout } from "@/projects/project-layout";
import type { Project } from "@/projects/schema";
import { touched, type Workbench } from "./workbench";

const AUTOSAVE_MS = 500;
const MAX_UNDO_STEPS = 200;

type Step = Pick<Project, "design" | "layoutId" | "pageTurned" | "usedCells" | "skipFirst"> & {
  fillMode: Fill["mode"];
};

interface ProjectState {
  project: Project;
  past: Step[];
  future: Step[];
  /** The list that the current one replaced, so that the user can bring it back. Not stored. */
  replacedList: List | null;
}

/** A project while its screens are up. */
export interface OpenProject {
  store: StoreApi<ProjectState>;
  /**
   * A change of design or layout is an undo step. Edits in a row with the same `run`, such as the
   * keystrokes in one field, are a single step.
   */
  edit(change: (project: Project) => Project, run?: string): void;
  undo(): void;
  redo(): void;
  /** Saves now what autosave is waiting to. */
  flush(): void;
  close(): void;
}

/** Rejects if the project is gone or its list cannot be read. */
export async function openProject(bench: Workbench, id: string): Promise<OpenProject> {
  const { library, ads } = bench;
  const countOpen = (by: number) =>
    library.store.setState(({ openProjects }) => ({ openProjects: openProjects + by }));
  const { projects, layouts } = library.store.getState();
  const stored = projects.get(id);
  if (!stored) throw new Error(`No project has the id ${id}`);

  countOpen(1);
  const whole = await library.unpack(stored).catch((error: unknown) => {
    countOpen(-1);
    throw error;
  });
  const layout = findLayout(layouts, whole.layoutId);
  let saved = layout ? { ...whole, design: fitToLayout(whole.design, layout) } : whole;
  let record = stored;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun: string | undefined;
  const store = createStore<ProjectState>(() => ({
    project: saved,
    past: [],
    future: [],
    replacedList: null,
  }));

  function flush(): void {
    clearTimeout(timer);
    const { project } = store.getState();
    if (project === saved) return;
    const hasSameRows = project.fill.list?.rows === saved.fill.list?.rows;
    const changed = touched(bench, { ...project, updatedAt: record.updatedAt });
    record = library.pack(changed, hasSameRows ? record.fill.list?.tableFile : undefined);
    saved = project;
    library.put("projects", [record]);
  }

  const stopSaving = store.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(flush, AUTOSAVE_MS);
  });

  function edit(change: (project: Project) => Project, run?: string): void {
    const { project: before, past } = store.getState();
    const project = change(before);
    if (project === before) return;
    if (project.design === before.design && project.layoutId === before.layoutId) {
      store.setState({ project });
      return;
    }
    const continuesRun = run !== undefined && run === lastRun;
    lastRun = run;
    store.setState({
      project,
      future: [],
      past: continuesRun ? past : [...past, createStep(before)].slice(-MAX_UNDO_STEPS),
    });
  }

  function restoreStep(from: "past" | "future", to: "past" | "future"): void {
    const { project, ...steps } = store.getState();
    const step = steps[from].at(-1);
    if (!step) return;
    lastRun = undefined;
    store.setState({
      project: applyStep(project, step),
      [from]: steps[from].slice(0, -1),
      [to]: [...steps[to], createStep(project)],
    });
  }

  function close(): void {
    flush();
    stopSaving();
    countOpen(-1);
    ads.projectClosed();
    void library.tidy();
  }

  return {
    store,
    edit,
    flush,
    close,
    undo: () => restoreStep("past", "future"),
    redo: () => restoreStep("future", "past"),
  };
}

function createStep({ design, layoutId, pageTurned, usedCells, skipFirst, fill }: Project): Step {
  return { design, layoutId, pageTurned, usedCells, skipFirst, fillMode: fill.mode };
}

function applyStep(project: Project, { fillMode, design, ...layoutFields }: Step): Project {
  // usedCells and skipFirst index into a layout, so they are only restored together with it.
  const changesLayout = layoutFields.layoutId !== project.layoutId;
  const restored = changesLayout ? { ...project, ...layoutFields, design } : { ...project, design };
  // Inserting {number} turns numbering on and vice versa, so the two are undone together.
  const togglesNumber = hasNumberPlaceholder(design) !== hasNumberPlaceholder(project.design);
  const involvesNumbering = fillMode === "numbering" || project.fill.mode === "numbering";
  return togglesNumber && involvesNumbering ? withFill(restored, { mode: fillMode }) : restored;
}
