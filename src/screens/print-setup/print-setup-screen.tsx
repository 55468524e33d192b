import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Section } from "@/components/ui/section";
import { cellCount } from "@/layouts/cells";
import { firstLabels } from "@/printing/check";
import { narrowRun, type PrintRange } from "@/printing/impose";
import { sheetsOf } from "@/printing/job";
import { PlainCopies } from "@/screens/data-fill/copies-field";
import { CheckSummary } from "@/screens/project/check-summary";
import { useCheck } from "@/screens/project/use-check";
import { useContent, useLayout, useProject } from "@/screens/project/use-project";
import { MoreWays } from "./more-ways";
import { PrintFooter } from "./print-footer";
import { PrinterSection } from "./printer-section";
import { SheetPreview } from "./sheet-preview";
import { LeftoverOffer, SheetSection } from "./sheet-section";

export function PrintSetupScreen() {
  const { t } = useTranslation();
  const project = useProject((open) => open);
  const layout = useLayout();
  const content = useContent();
  const check = useCheck(content);
  const [range, setRange] = useState<PrintRange | null>(null);

  // The first page shows at once, however long the whole check takes.
  const firstPage = useMemo(() => firstLabels(content, cellCount(layout)), [content, layout]);
  const labels = check.current?.labels ?? firstPage;
  const whole = useMemo(
    () => ({ labels, sheets: sheetsOf(project, layout) }),
    [labels, project, layout],
  );
  const run = useMemo(() => narrowRun(whole, range), [whole, range]);

  return (
    <Screen title={t("printing.title")}>
      <Scroll>
        {check.latest && <CheckSummary checked={check.latest} />}
        <LeftoverOffer />
        <SheetPreview run={run} isCounted={check.current !== undefined} />
        <SheetSection />
        {project.fill.mode === "none" && (
          <Section title={t("fill.copies")}>
            <PlainCopies />
          </Section>
        )}
        <PrinterSection layout={whole.sheets.layout} />
        {labels.length > 0 && <MoreWays whole={whole} range={range} onRange={setRange} />}
      </Scroll>
      <PrintFooter check={check} sheets={whole.sheets} range={range} />
    </Screen>
  );
}
