import { router } from "expo-router";
import { createContext, use, useMemo } from "react";
import { useStore } from "zustand";
import { useLibrary, useScene } from "@/components/hooks/use-workbench";
import { designNeeds } from "@/design/needs";
import { type Entries, entriesOf, type Needs } from "@/fill/entries";
import { freeCells } from "@/layouts/cells";
import type { Layout } from "@/layouts/schema";
import { findLayout } from "@/layouts/stock";
import { type Content, contentOf } from "@/printing/job";
import type { Project } from "@/projects/schema";
import type { OpenProject } from "@/stores/open-project";

export const OpenProjectContext = createContext<OpenProject | null>(null);

export function useOpenProject(): OpenProject {
  const open = use(OpenProjectContext);
  if (!open) throw new Error("No project is open");
  return open;
}

export function useProject<Selected>(select: (project: Project) => Selected): Selected {
  return useStore(useOpenProject().store, ({ project }) => select(project));
}

export function useLayout(): Layout {
  const layoutId = useProject((project) => project.layoutId);
  const layout = useLibrary(({ layouts }) => findLayout(layouts, layoutId));
  if (!layout) throw new Error(`There is no layout ${layoutId}`);
  return layout;
}

export function useGoTo(): (
  screen: "fill" | "rows" | "typed-list" | "print" | "problems" | "change-layout",
) => void {
  const id = useProject((project) => project.id);
  return (screen) => router.navigate({ pathname: `/project/[id]/${screen}`, params: { id } });
}

/** The same object for as long as the placeholders are the same, however the design changes. */
export function useNeeds(): Needs {
  const json = useProject(({ design }) => JSON.stringify(designNeeds(design)));
  return useMemo(() => JSON.parse(json), [json]);
}

/** Marking a cell changes what is printed only when the sheet is being filled. */
function useFreeCellCount(): number {
  const layout = useLayout();
  return useProject((project) =>
    project.fill.wholeSheet && project.fill.mode === "none" ? freeCells(layout, project).length : 0,
  );
}

export function useEntries(): Entries {
  const fill = useProject((project) => project.fill);
  const needs = useNeeds();
  const free = useFreeCellCount();
  return useMemo(() => entriesOf(fill, needs, free), [fill, needs, free]);
}

export function useContent(): Content {
  const design = useProject((project) => project.design);
  const fill = useProject((project) => project.fill);
  const free = useFreeCellCount();
  const scene = useScene();
  return useMemo(() => contentOf({ design, fill }, free, scene), [design, fill, free, scene]);
}
