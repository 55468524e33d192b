import PrinterGlyph from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { useTask } from "@/components/hooks/use-task";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button, IconButton } from "@/components/ui/button";
import { Column, Inline } from "@/components/ui/flow";
import { TaskStatus } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { outputFailure } from "@/i18n/failure-messages";
import { paperName } from "@/i18n/layout-words";
import type { Pages } from "@/printing/document";
import { printPages, sharePages } from "@/stores/output-actions";

/** A test page must take the same way to the printer as the labels will, so it can be shared too. */
export function TestPrint({ label, hint, pages }: { label: string; hint: string; pages: Pages }) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const task = useTask(outputFailure);
  const send = (way: typeof printPages | typeof sharePages) =>
    task.run(t("printing.preparing"), (pace) => way(bench, pages, pace));
  return (
    <Column gap="sm">
      <Text
        size="small"
        tone="muted"
      >{`${hint} ${t("printing.paperAdvice", { paper: paperName(pages.size) })}`}</Text>
      <Inline>
        <Button
          grow
          icon={PrinterGlyph}
          label={label}
          disabled={task.isRunning}
          onPress={() => send(printPages)}
        />
        <IconButton
          label={t("printing.sharePdf")}
          icon={Share}
          disabled={task.isRunning}
          onPress={() => send(sharePages)}
        />
      </Inline>
      <TaskStatus task={task} />
    </Column>
  );
}
