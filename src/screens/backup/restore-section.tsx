import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CHANGES } from "@/backup/merge";
import { useTask } from "@/components/hooks/use-task";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { TaskStatus } from "@/components/ui/progress";
import { Row } from "@/components/ui/row";
import { Scroll } from "@/components/ui/scroll";
import { Card, Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { restoreFailure } from "@/i18n/failure-messages";
import { whenText } from "@/i18n/time-words";
import { pickBackup, restoreBackup, type RestorePreview } from "@/stores/backup-actions";

export function RestoreSection() {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const unsaved = useLibrary((state) => state.unsaved);
  const task = useTask(restoreFailure);
  const [stage, setStage] = useState<RestorePreview | "restored" | null>(null);

  function pick() {
    setStage(null);
    task.run(t("backup.restore.reading"), async (pace) => setStage(await pickBackup(bench, pace)));
  }

  function restore({ backup }: RestorePreview) {
    setStage(null);
    task.run(t("backup.restore.working"), async (pace) => {
      await restoreBackup(bench, backup, pace);
      setStage("restored");
    });
  }

  return (
    <Section title={t("backup.restore.title")}>
      <Text size="small" tone="muted">
        {t("backup.restore.body")}
      </Text>
      <Button
        icon={FileUp}
        label={t("backup.restore.action")}
        disabled={task.isRunning}
        onPress={pick}
      />
      <TaskStatus task={task} />
      {stage === "restored" && (
        <Notice
          status={unsaved ? "warning" : "success"}
          body={t(unsaved ? "backup.restore.notSaved" : "backup.restore.done")}
        />
      )}
      {stage && stage !== "restored" && (
        <PreviewSheet
          preview={stage}
          onConfirm={() => restore(stage)}
          onClose={() => setStage(null)}
        />
      )}
    </Section>
  );
}

interface PreviewSheetProps {
  preview: RestorePreview;
  onConfirm(): void;
  onClose(): void;
}

function PreviewSheet({ preview, onConfirm, onClose }: PreviewSheetProps) {
  const { backup, counts, movedToTrashCount, keptInTrashCount } = preview;
  const { t } = useTranslation();
  const { services } = useWorkbench();
  const bringsNothing = counts.every(({ added, updated }) => added + updated === 0);
  const footer = (
    <>
      <Button grow label={t("common.cancel")} onPress={onClose} />
      <Button
        grow
        look="accent"
        label={t("backup.restore.confirm")}
        disabled={bringsNothing}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet title={t("backup.restore.previewTitle")} onClose={onClose} footer={footer}>
      <Scroll gap="md" isOnlyText>
        <Text size="small" tone="muted">
          {t("backup.restore.madeAt", { when: whenText(backup.exportedAt, services) })}
        </Text>
        {bringsNothing && <Notice status="success" body={t("backup.restore.nothingNew")} />}
        {movedToTrashCount > 0 && (
          <Notice
            status="warning"
            body={t("backup.restore.movedToTrash", { count: movedToTrashCount })}
          />
        )}
        {keptInTrashCount > 0 && (
          <Notice
            status="accent"
            body={t("backup.restore.keptInTrash", { count: keptInTrashCount })}
          />
        )}
        <Card>
          {counts.map((count) => (
            <Row
              key={count.kind}
              title={t(`backup.kinds.${count.kind}`)}
              detail={CHANGES.map((change) =>
                t(`backup.restore.changes.${change}`, { number: count[change] }),
              ).join(" · ")}
            />
          ))}
        </Card>
      </Scroll>
    </Sheet>
  );
}
