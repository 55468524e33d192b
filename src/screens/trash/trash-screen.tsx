import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/dialogs";
import { EmptyState } from "@/components/ui/empty-state";
import { Inline } from "@/components/ui/flow";
import { Row } from "@/components/ui/row";
import { Band, Screen } from "@/components/ui/screen";
import { LongList } from "@/components/ui/scroll";
import { Card } from "@/components/ui/section";
import { daysLeft, TRASH_DAYS } from "@/projects/trash";
import { ProjectThumbnail } from "@/screens/projects/project-thumbnail";
import type { StoredProject } from "@/storage/records";
import { changeProject, deleteForever } from "@/stores/project-actions";

export function TrashScreen() {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const projects = useLibrary((state) => state.projects);
  const [doomed, setDoomed] = useState<{ title: string; ids: string[] } | null>(null);
  const trashed = [...projects.values()]
    .filter(({ deletedAt }) => deletedAt !== null)
    .sort((a, b) => Date.parse(b.deletedAt ?? "") - Date.parse(a.deletedAt ?? ""));

  const doomAll = () =>
    setDoomed({ title: t("projects.trash.emptyTitle"), ids: trashed.map(({ id }) => id) });
  const doom = ({ id, name }: StoredProject) =>
    setDoomed({ title: t("projects.trash.deleteTitle", { name }), ids: [id] });
  return (
    <Screen
      title={t("projects.trash.title")}
      actions={
        trashed.length > 1 && (
          <Button look="bare" label={t("projects.trash.emptyTrash")} onPress={doomAll} />
        )
      }
    >
      {trashed.length === 0 ? (
        <EmptyState
          title={t("projects.trash.empty")}
          body={t("projects.trash.rule", { days: TRASH_DAYS })}
        />
      ) : (
        <LongList
          data={trashed}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TrashedProject project={item} onDelete={doom} />}
        />
      )}
      {doomed && (
        <ConfirmSheet
          destructive
          title={doomed.title}
          body={t("projects.trash.deleteBody")}
          confirmLabel={t("projects.trash.deleteForever")}
          onConfirm={() => void deleteForever(bench, doomed.ids)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}

function TrashedProject({
  project,
  onDelete,
}: {
  project: StoredProject;
  onDelete(project: StoredProject): void;
}) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const { name } = project;
  const count = daysLeft(project.deletedAt ?? "", bench.services.now());
  return (
    <Band>
      <Card>
        <Row
          title={name}
          detail={t("projects.trash.daysLeft", { count })}
          before={<ProjectThumbnail project={project} />}
        />
        <Band>
          <Inline align="stretch">
            <Button
              grow
              label={t("projects.trash.restore")}
              aria-label={t("projects.trash.restoreNamed", { name })}
              onPress={() => changeProject(bench, project, { deletedAt: null })}
            />
            <Button
              grow
              look="outline"
              label={t("projects.trash.deleteForever")}
              aria-label={t("projects.trash.deleteNamed", { name })}
              onPress={() => onDelete(project)}
            />
          </Inline>
        </Band>
      </Card>
    </Band>
  );
}
