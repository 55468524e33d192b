import { replaceElement } from "@/design/edits";
import type { Design, Element } from "@/design/schema";
import { useOpenProject } from "@/screens/project/use-project";

/** `run` joins edits into one undo step, as in `OpenProject.edit`. */
export function useEditDesign(): (change: (design: Design) => Design, run?: string) => void {
  const { edit } = useOpenProject();
  return (change, run) => edit((project) => ({ ...project, design: change(project.design) }), run);
}

export interface ElementSetter<Edited> {
  set(change: Partial<Edited>): void;
  /** For typing and stepping: changes in a row to the same property are one undo step. */
  adjust(change: Partial<Edited>): void;
}

export function useElementSetter<Edited extends Element>(element: Edited): ElementSetter<Edited> {
  const editDesign = useEditDesign();
  const apply = (change: Partial<Edited>, run?: string) =>
    editDesign((design) => replaceElement(design, { ...element, ...change }), run);
  return {
    set: (change) => apply(change),
    adjust: (change) => apply(change, `${element.id} ${Object.keys(change)[0]}`),
  };
}
