import { addElement } from "@/design/edits";
import { designNeeds } from "@/design/needs";
import { type LabelShape, newElement } from "@/design/new-elements";
import { braced, keyOf, NUMBER_PLACEHOLDER } from "@/fill/placeholders";
import type { Fill, List } from "@/fill/schema";
import type { Project } from "./schema";

interface NewText {
  id: string;
  shape: LabelShape;
}

export function withFill(project: Project, change: Partial<Fill>): Project {
  return { ...project, fill: { ...project.fill, ...change } };
}

export function withListEdit(project: Project, edit: (list: List) => List): Project {
  return project.fill.list ? withFill(project, { list: edit(project.fill.list) }) : project;
}

export function withNewText(project: Project, text: string, { id, shape }: NewText): Project {
  const { design } = project;
  return {
    ...project,
    design: addElement(design, newElement(design, shape, id, { kind: "text", text })),
  };
}

/** Numbering needs somewhere to print, so it brings its own text to a label that has none. */
export function withFillMode(project: Project, mode: Fill["mode"], newText: NewText): Project {
  const filled = withFill(project, { mode });
  const showsNumber = designNeeds(project.design).placeholders.some(
    (name) => keyOf(name) === NUMBER_PLACEHOLDER,
  );
  return mode === "numbering" && !showsNumber
    ? withNewText(filled, braced(NUMBER_PLACEHOLDER), newText)
    : filled;
}
