import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  NO_CORRECTION,
  readCorrection,
  suggestsPageScaling,
  type TypedMeasurements,
} from "@/calibration/correction";
import type { Printer } from "@/calibration/schema";
import { calibrationPage, holdsRulers } from "@/calibration/test-pages";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/dialogs";
import { useLeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { Footer, Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { Text } from "@/components/ui/text";
import type { Size } from "@/drawing/geometry";
import { paperName } from "@/i18n/layout-words";
import { excerpt } from "@/i18n/problem-messages";
import { isSamePage, pageSize, PAPERS } from "@/layouts/paper";
import { NotFoundScreen } from "@/screens/shell/not-found-screen";
import { saveCorrection } from "@/stores/printer-actions";
import { CorrectionFigures } from "./correction-figures";
import { MeasurementFields } from "./measurement-fields";
import { TestPrint } from "./test-print";
import { useKnownLayouts } from "./use-known-layouts";

const NOTHING_TYPED: TypedMeasurements = { rulerX: "", rulerY: "", crossX: "", crossY: "" };

export function CalibrateScreen() {
  const { id, width, height } = useLocalSearchParams<{
    id: string;
    width?: string;
    height?: string;
  }>();
  const { paper } = useWorkbench().services.region;
  const printer = useLibrary(({ printers }) => printers.get(id));
  const page =
    Number(width) > 0 && Number(height) > 0
      ? { width: Number(width), height: Number(height) }
      : PAPERS[paper];
  return printer ? <Steps printer={printer} firstPage={page} /> : <NotFoundScreen />;
}

function Steps({ printer, firstPage }: { printer: Printer; firstPage: Size }) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const [page, setPage] = useState(firstPage);
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [isConfirmingScale, setConfirmingScale] = useState(false);
  const guard = useLeaveGuard(Object.values(typed).some(Boolean));
  const options = useKnownLayouts()
    .map((layout) => ({ value: pageSize(layout), label: paperName(pageSize(layout), layout.unit) }))
    .filter(
      ({ value }, index, all) => all.findIndex((other) => isSamePage(other.value, value)) === index,
    );
  const chosen = options.find(({ value }) => isSamePage(value, page));
  const correction = holdsRulers(page) ? readCorrection(typed) : NO_CORRECTION;

  function saveAndClose() {
    if (!correction) return;
    const calibrationId = saveCorrection(bench, printer.id, page, correction);
    guard.release();
    router.dismissTo({ pathname: "/printer/[id]", params: { id: printer.id, calibrationId } });
  }

  function handleSave() {
    if (correction && suggestsPageScaling(correction)) setConfirmingScale(true);
    else saveAndClose();
  }

  const title = t("printers.page.title");
  const subject = t("printers.page.subject", {
    printer: excerpt(printer.name),
    paper: paperName(page),
  });
  const words = { title, lines: [subject, ...t("printers.page.instructions").split("\n")] };
  return (
    <Screen title={t("printers.steps.title")}>
      <Scroll>
        <Section title={t("printers.steps.page")}>
          <Select
            label={t("printers.steps.pageSize")}
            value={chosen?.value ?? page}
            options={options}
            onChange={setPage}
          />
        </Section>
        {holdsRulers(page) ? (
          <>
            <Section title={t("printers.steps.print")}>
              <TestPrint
                label={t("printers.steps.printAction")}
                hint={t("printers.steps.printHint")}
                pages={{
                  title,
                  size: page,
                  count: 1,
                  marksOf: () => calibrationPage(words, bench.measure),
                  correction: undefined,
                }}
              />
            </Section>
            <Section title={t("printers.steps.measure")}>
              <MeasurementFields typed={typed} onChange={setTyped} />
            </Section>
            <Section title={t("printers.steps.save")}>
              {correction ? (
                <CorrectionFigures correction={correction} />
              ) : (
                <Text size="small" tone="muted">
                  {t("printers.steps.waiting")}
                </Text>
              )}
            </Section>
          </>
        ) : (
          <Notice status="accent" body={t("printers.steps.tooSmall")} />
        )}
      </Scroll>
      <Footer>
        <Button
          look="accent"
          label={t("common.save")}
          disabled={!correction}
          onPress={handleSave}
        />
      </Footer>
      {isConfirmingScale && (
        <ConfirmSheet
          title={t("printers.steps.scaledTitle")}
          body={t("printers.steps.scaled")}
          confirmLabel={t("printers.steps.saveAnyway")}
          onConfirm={saveAndClose}
          onClose={() => setConfirmingScale(false)}
        />
      )}
      {guard.question}
    </Screen>
  );
}
