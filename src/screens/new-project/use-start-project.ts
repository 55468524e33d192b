import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useWorkbench } from "@/components/hooks/use-workbench";
import type { Design } from "@/design/schema";
import { templateWords } from "@/i18n/template-words";
import type { Layout } from "@/layouts/schema";
import { blankDesign } from "@/projects/project-layout";
import { templateDesign, type TemplateId } from "@/projects/templates";
import { createProject } from "@/stores/project-actions";

interface ProjectStarter {
  /** No template gives a blank design. */
  designOf(template: TemplateId | undefined, layout: Layout): Design;
  /** Makes the project and opens the Editor, with the tabs right under it. */
  start(template: TemplateId | undefined, layout: Layout): void;
}

export function useStartProject(): ProjectStarter {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const hasStarted = useRef(false);

  function designOf(template: TemplateId | undefined, layout: Layout): Design {
    return template
      ? templateDesign(template, layout, templateWords(template), bench.services.region)
      : blankDesign(layout);
  }

  function start(template: TemplateId | undefined, layout: Layout): void {
    // A double tap makes one project.
    if (hasStarted.current) return;
    hasStarted.current = true;
    const name = template ? t(`templates.${template}.name`) : t("templates.untitled");
    const id = createProject(bench, {
      name,
      layoutId: layout.id,
      design: designOf(template, layout),
    });
    router.dismissTo("/");
    router.push({ pathname: "/project/[id]", params: { id } });
  }

  return { designOf, start };
}
