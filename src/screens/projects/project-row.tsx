import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Badge } from "@/components/ui/badge";
import { MenuSheet, NameSheet } from "@/components/ui/dialogs";
import { Inline } from "@/components/ui/flow";
import { Row } from "@/components/ui/row";
import { layoutName } from "@/i18n/layout-words";
import { whenText } from "@/i18n/time-words";
import { findLayout } from "@/layouts/stock";
import { TRASH_DAYS } from "@/projects/trash";
import type { StoredProject } from "@/storage/records";
import { changeProject, duplicateProject, trashProject } from "@/stores/project-actions";
import { ProjectThumbnail } from "./project-thumbnail";

export function ProjectRow({ project }: { project: StoredProject }) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const layout = useLibrary(({ layouts }) => findLayout(layouts, project.layoutId));
  const [dialog, setDialog] = useState<"menu" | "rename" | null>(null);
  const { id, name } = project;

  const items = [
    {
      label: t("common.duplicate"),
      icon: Copy,
      onPress: () => duplicateProject(bench, project, t("projects.copyName", { name })),
    },
    { label: t("common.rename"), icon: Pencil, onPress: () => setDialog("rename") },
    {
      label: t("common.delete"),
      detail: t("projects.deleteHint", { days: TRASH_DAYS }),
      icon: Trash,
      onPress: () => trashProject(bench, project),
    },
  ];
  return (
    <>
      <Row
        title={name}
        detail={`${layout ? layoutName(layout) : t("projects.noLayout")} · ${whenText(project.updatedAt, bench.services)}`}
        before={<ProjectThumbnail project={project} />}
        onPress={() => router.navigate({ pathname: "/project/[id]", params: { id } })}
        onMenu={() => setDialog("menu")}
      >
        {project.printedAt !== null && (
          <Inline>
            <Badge status="success" label={t("projects.printed")} />
          </Inline>
        )}
      </Row>
      {dialog === "menu" && (
        <MenuSheet title={name} items={items} onClose={() => setDialog(null)} />
      )}
      {dialog === "rename" && (
        <NameSheet
          title={t("common.rename")}
          name={name}
          onSave={(next) => changeProject(bench, project, { name: next })}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
