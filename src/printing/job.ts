import { type Composer, createComposer } from "@/design/compose";
import type { Scene } from "@/design/compose-element";
import { designNeeds } from "@/design/needs";
import type { Turn } from "@/drawing/geometry";
import { type Entries, entriesOf } from "@/fill/entries";
import type { Fill } from "@/fill/schema";
import { freeCells } from "@/layouts/cells";
import type { Layout } from "@/layouts/schema";
import { layoutAsFed } from "@/projects/project-layout";
import type { Project } from "@/projects/schema";

/** What is printed. */
export interface Content {
  fill: Fill;
  entries: Entries;
  composer: Composer;
}

/** What it is printed on. */
export interface Sheets {
  /** As it is fed. */
  layout: Layout;
  /** The free cells of the first sheet. */
  firstCells: number[];
  /** How a design is turned to lie in a cell. */
  turn: Turn;
  cutLines: boolean;
}

export function contentOf(
  { design, fill }: Pick<Project, "design" | "fill">,
  freeCellCount: number,
  scene: Scene,
): Content {
  return {
    fill,
    entries: entriesOf(fill, designNeeds(design), freeCellCount),
    composer: createComposer(design, scene),
  };
}

export function sheetsOf(project: Project, layout: Layout): Sheets {
  const fed = layoutAsFed(project, layout);
  return {
    layout: fed,
    firstCells: freeCells(fed, project),
    turn: project.design.turned === (fed !== layout) ? 0 : 90,
    cutLines: project.cutLines,
  };
}
