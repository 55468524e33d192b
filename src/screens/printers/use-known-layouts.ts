import { useLibrary } from "@/components/hooks/use-workbench";
import type { Layout } from "@/layouts/schema";
import { BUILT_IN_LAYOUTS, findLayout } from "@/layouts/stock";
import { layoutAsFed } from "@/projects/project-layout";

/** The layouts that this user may put through a printer, as fed: those of the latest projects first. */
export function useKnownLayouts(): Layout[] {
  const layouts = useLibrary((state) => state.layouts);
  const projects = useLibrary((state) => state.projects);
  const inUse = [...projects.values()]
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .flatMap((project) => {
      const layout = findLayout(layouts, project.layoutId);
      return layout ? layoutAsFed(project, layout) : [];
    });
  const all = [...inUse, ...BUILT_IN_LAYOUTS, ...layouts.values()];
  return [...new Map(all.map((layout) => [`${layout.id} ${layout.pageWmm}`, layout])).values()];
}
