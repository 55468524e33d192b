import { DesignThumbnail } from "@/components/drawing/design-thumbnail";
import { useLibrary } from "@/components/hooks/use-workbench";
import { designNeeds } from "@/design/needs";
import { sampleValues } from "@/fill/entries";
import { findLayout } from "@/layouts/stock";
import type { StoredProject } from "@/storage/records";

export function ProjectThumbnail({ project }: { project: StoredProject }) {
  const layout = useLibrary(({ layouts }) => findLayout(layouts, project.layoutId));
  const values = sampleValues(project.fill, designNeeds(project.design));
  return <DesignThumbnail of={project} cut={layout} values={values} width={96} height={60} />;
}
