import Printer from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type Pace, stageOf } from "@/base/pace";
import { useTask } from "@/components/hooks/use-task";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/dialogs";
import { Inline } from "@/components/ui/flow";
import { Notice } from "@/components/ui/notice";
import { Progress, TaskStatus } from "@/components/ui/progress";
import { Footer } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { outputFailure } from "@/i18n/failure-messages";
import { paperName } from "@/i18n/layout-words";
import { pageSize } from "@/layouts/paper";
import { narrowRun, pageCount, type PrintRange, type Run } from "@/printing/impose";
import type { Sheets } from "@/printing/job";
import type { Check } from "@/screens/project/use-check";
import { useEntries, useOpenProject } from "@/screens/project/use-project";
import { checkNow, labelPages, printPages, sharePages } from "@/stores/output-actions";
import { markPrinted } from "@/stores/project-actions";

/** A shorter check is over before its progress could be read. */
const SHOWS_PROGRESS_FROM_ROWS = 100;

interface PrintFooterProps {
  check: Check;
  sheets: Sheets;
  range: PrintRange | null;
}

export function PrintFooter({ check, sheets, range }: PrintFooterProps) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const open = useOpenProject();
  const isLong = useEntries().length >= SHOWS_PROGRESS_FROM_ROWS;
  const task = useTask(outputFailure);
  const [sent, setSent] = useState<Run | null>(null);
  const labels = check.current?.labels ?? [];
  const isEmpty = narrowRun({ labels, sheets }, range).labels.length === 0;

  async function send(way: typeof printPages | typeof sharePages, pace: Pace) {
    open.flush();
    const { project } = open.store.getState();
    // Composed afresh, so that dates are those of this moment.
    const fresh = await checkNow(bench, project, sheets, stageOf(pace, 0, 0.2));
    const run = narrowRun({ labels: fresh.labels, sheets }, range);
    if ((await way(bench, labelPages(bench, project, run), stageOf(pace, 0.2, 1))) === "sent")
      setSent(run);
  }

  function renderStatus() {
    if (task.state.status !== "idle") return <TaskStatus task={task} />;
    if (!check.current && check.isStopped) {
      return (
        <Notice
          status="warning"
          body={t("printing.checkStopped")}
          action={{ label: t("printing.checkAgain"), onPress: () => check.setStopped(false) }}
        />
      );
    }
    if (!check.current && isLong)
      return (
        <Progress
          label={t("printing.checking")}
          progress={check.progress}
          onCancel={() => check.setStopped(true)}
        />
      );
    if (isEmpty && labels.length > 0)
      return <Notice status="danger" body={t("printing.range.empty")} />;
    const paper = paperName(pageSize(sheets.layout), sheets.layout.unit);
    return (
      <Text size="small" tone="muted" centered>
        {t("printing.paperAdvice", { paper })}
      </Text>
    );
  }

  const includesLastSheet = range?.of !== "pages" || range.to >= pageCount({ labels, sheets });
  const disabled = isEmpty || task.isRunning;
  return (
    <Footer>
      {renderStatus()}
      <Inline align="stretch">
        <Button
          grow
          icon={Share}
          label={t("printing.sharePdf")}
          disabled={disabled}
          onPress={() => task.run(t("printing.preparing"), (pace) => send(sharePages, pace))}
        />
        <Button
          grow
          look="accent"
          icon={Printer}
          label={t("printing.print")}
          disabled={disabled}
          onPress={() => task.run(t("printing.preparing"), (pace) => send(printPages, pace))}
        />
      </Inline>
      {sent && (
        <ConfirmSheet
          title={t("printing.mark.title")}
          body={t("printing.mark.body")}
          confirmLabel={t("printing.mark.confirm")}
          declineLabel={t("printing.mark.decline")}
          onConfirm={() => markPrinted(bench, open, includesLastSheet ? sent : null)}
          onClose={() => setSent(null)}
        />
      )}
    </Footer>
  );
}
