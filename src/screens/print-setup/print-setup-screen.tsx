import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Pace } from "@/base/pace";
import { useComputed } from "@/components/hooks/use-computed";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Section } from "@/components/ui/section";
import type { Label } from "@/design/compose";
import { cellCount } from "@/layouts/cells";
import { composeFirstLabels } from "@/printing/check";
import { narrowRun, type PrintRange } from "@/printing/impose";
import { sheetsOf } from "@/printing/job";
import { PlainCopies } from "@/screens/data-fill/copies-field";
import { CheckSummary } from "@/screens/project/check-summary";
import { useCheck } from "@/screens/project/use-check";
import { useContent, useGoTo, useLayout, useProject } from "@/screens/project/use-project";
import { MoreWays } from "./more-ways";
import { PrintFooter } from "./print-footer";
import { PrinterSection } from "./printer-section";
import { SheetPreview } from "./sheet-preview";
import { LeftoverOffer, NewSheetOffer, SheetSection } from "./sheet-section";

const NO_LABELS: Label[] = [];

export function PrintSetupScreen() {
  const { t } = useTranslation();
  const project = useProject((current) => current);
  const layout = useLayout();
  const content = useContent();
  const [isPreviewDrawn, setPreviewDrawn] = useState(false);
  // A check of more than one page waits, so that it does not slow the first page's preview.
  const check = useCheck(content, isPreviewDrawn || content.entries.length <= cellCount(layout));
  const goTo = useGoTo();
  const hasDeselectedRows =
    content.fill.mode === "list" && Boolean(content.fill.list?.unchosen.length);
  const [range, setRange] = useState<PrintRange | null>(null);

  // The first page shows at once, however long the whole check takes.
  const composeFirstPage = useCallback(
    (pace: Pace) => composeFirstLabels(content, cellCount(layout), pace),
    [content, layout],
  );
  const firstLabels = useComputed(composeFirstPage).latest;
  const labels = check.current?.labels ?? firstLabels ?? NO_LABELS;
  const sheets = useMemo(() => sheetsOf(project, layout), [project, layout]);
  const fullRun = useMemo(() => ({ labels, sheets }), [labels, sheets]);
  const run = useMemo(() => narrowRun(fullRun, range), [fullRun, range]);

  return (
    <Screen title={t("printing.title")}>
      <Scroll>
        {firstLabels && (
          <>
            {check.latest && <CheckSummary checked={check.latest} />}
            {hasDeselectedRows && (
              <Notice
                status="accent"
                body={t("fill.list.someRows")}
                action={{ label: t("fill.list.chooseRows"), onPress: () => goTo("rows") }}
              />
            )}
            <NewSheetOffer key={project.printedAt} />
            <LeftoverOffer />
            <SheetPreview
              run={run}
              isCounted={check.current !== undefined}
              onDrawn={() => setPreviewDrawn(true)}
            />
            <SheetSection />
            {content.fill.mode === "none" && (
              <Section title={t("fill.copies")}>
                <PlainCopies />
              </Section>
            )}
            <PrinterSection layout={sheets.layout} />
            {labels.length > 0 && <MoreWays fullRun={fullRun} range={range} onRange={setRange} />}
          </>
        )}
      </Scroll>
      <PrintFooter check={check} sheets={sheets} range={range} />
    </Screen>
  );
}
