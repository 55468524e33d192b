import { addElement, removeElement } from "@/design/edits";
import { hasNumberPlaceholder } from "@/design/needs";
import { createElement } from "@/design/new-elements";
import { braced, NUMBER_PLACEHOLDER } from "@/fill/placeholders";
import type { Fill, List } from "@/fill/schema";
import type { Project } from "./schema";

const GENERATED_ID_PREFIX = "numbering-";

export function withFill(project: Project, change: Partial<Fill>): Project {
  return { ...project, fill: { ...project.fill, ...change } };
}

export function withListEdit(project: Project, edit: (list: List) => List): Project {
  return project.fill.list ? withFill(project, { list: edit(project.fill.list) }) : project;
}

/**
 * Switching to numbering adds a `{number}` text, with an id made from `newId`, to a design without
 * that placeholder. Switching away removes the text again unless the user has changed its content.
 */
export function setFillMode(project: Project, mode: Fill["mode"], newId: string): Project {
  const updated = withFill(project, { mode });
  const { design } = project;
  const text = braced(NUMBER_PLACEHOLDER);
  if (mode === "numbering") {
    if (hasNumberPlaceholder(design)) return updated;
    const element = createElement(design, GENERATED_ID_PREFIX + newId, { kind: "text", text });
    return { ...updated, design: addElement(design, element) };
  }
  const generated = design.elements.find(
    (element) =>
      element.id.startsWith(GENERATED_ID_PREFIX) &&
      element.kind === "text" &&
      element.text === text,
  );
  return generated && project.fill.mode === "numbering"
    ? { ...updated, design: removeElement(design, generated) }
    : updated;
}
