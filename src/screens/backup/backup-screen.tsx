import dayjs from "dayjs";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTask } from "@/components/hooks/use-task";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { TaskStatus } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { backupFailure } from "@/i18n/failure-messages";
import { shareBackup } from "@/stores/backup-actions";
import { RestoreSection } from "./restore-section";

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("backup.title")}>
      <Scroll gap="xxl">
        <SaveSection />
        <RestoreSection />
      </Scroll>
    </Screen>
  );
}

function SaveSection() {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const task = useTask(backupFailure);
  const [leftOut, setLeftOut] = useState<string[] | null>(null);

  function save() {
    const name = t("backup.save.fileName", {
      date: dayjs(bench.services.now()).format("YYYY-MM-DD"),
    });
    setLeftOut(null);
    task.run(t("backup.save.working"), async (pace) =>
      setLeftOut(await shareBackup(bench, name, pace)),
    );
  }

  return (
    <Section title={t("backup.save.title")}>
      <Text size="small" tone="muted">
        {t("backup.save.body")}
      </Text>
      <Button
        look="accent"
        icon={Share}
        label={t("backup.save.action")}
        disabled={task.isRunning}
        onPress={save}
      />
      <TaskStatus task={task} />
      {leftOut && <Notice status="accent" body={t("backup.save.handed")} />}
      {leftOut && leftOut.length > 0 && (
        <Notice status="warning" body={t("backup.save.leftOut", { names: leftOut.join(", ") })} />
      )}
    </Section>
  );
}
