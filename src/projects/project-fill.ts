import { addElement, removeElement, replaceElement } from "@/design/edits";
import { designNeeds } from "@/design/needs";
import { type LabelShape, newElement } from "@/design/new-elements";
import { braced, keyOf, NUMBER_PLACEHOLDER } from "@/fill/placeholders";
import type { Fill, List } from "@/fill/schema";
import type { Project } from "./schema";

/** More would not fit a label, nor a text's length limit. */
export const MAX_ADDED_COLUMNS = 20;

const BROUGHT_BY_NUMBERING = "numbering-";

interface TextPlace {
  id: string;
  shape: LabelShape;
}

export function withFill(project: Project, change: Partial<Fill>): Project {
  return { ...project, fill: { ...project.fill, ...change } };
}

export function withListEdit(project: Project, edit: (list: List) => List): Project {
  return project.fill.list ? withFill(project, { list: edit(project.fill.list) }) : project;
}

/** Writes the columns one to a line, into the text with that id or else into a new one. */
export function withColumns(
  project: Project,
  columns: string[],
  { id, shape }: TextPlace,
): Project {
  const { design } = project;
  const text = columns.slice(0, MAX_ADDED_COLUMNS).map(braced).join("\n");
  const old = design.elements.find((element) => element.id === id);
  if (old?.kind === "text") return { ...project, design: replaceElement(design, { ...old, text }) };
  return {
    ...project,
    design: addElement(design, newElement(design, shape, id, { kind: "text", text })),
  };
}

/**
 * Numbering needs somewhere to print, so it brings its own text to a label that has none. It takes
 * that text away again if the user only looked in, or "{number}" would print on every label.
 */
export function withFillMode(
  project: Project,
  mode: Fill["mode"],
  { id, shape }: TextPlace,
): Project {
  const filled = withFill(project, { mode });
  const { design } = project;
  if (mode === "numbering") {
    const showsNumber = designNeeds(design).placeholders.some(
      (name) => keyOf(name) === NUMBER_PLACEHOLDER,
    );
    return showsNumber
      ? filled
      : withColumns(filled, [NUMBER_PLACEHOLDER], { id: BROUGHT_BY_NUMBERING + id, shape });
  }
  const brought = design.elements.find(
    (element) =>
      element.id.startsWith(BROUGHT_BY_NUMBERING) &&
      element.kind === "text" &&
      element.text === braced(NUMBER_PLACEHOLDER),
  );
  return brought && project.fill.mode === "numbering"
    ? { ...filled, design: removeElement(design, brought) }
    : filled;
}
