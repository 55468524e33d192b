import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { calibratedPage, FINE_STEP_MM, fineTuned, serves } from "@/calibration/correction";
import type { Calibration } from "@/calibration/schema";
import { frameInset, holdsRulers, outlinesPage } from "@/calibration/test-pages";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/choices";
import { Row } from "@/components/ui/row";
import { Card, CardBody, Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { calibratedPaperName, layoutName, lengthText } from "@/i18n/layout-words";
import { isRoll, pageSize } from "@/layouts/paper";
import { saveCalibration } from "@/stores/printer-actions";
import { goCalibrate } from "./add-printer";
import { CorrectionFigures } from "./correction-figures";
import { TestPrint } from "./test-print";
import { useKnownLayouts } from "./use-known-layouts";

const WAYS = {
  fineXmm: [
    { way: "left", icon: ArrowLeft, steps: -1 },
    { way: "right", icon: ArrowRight, steps: 1 },
  ],
  fineYmm: [
    { way: "up", icon: ArrowUp, steps: -1 },
    { way: "down", icon: ArrowDown, steps: 1 },
  ],
} as const;

interface CalibrationProps {
  calibration: Calibration;
}

export function CalibrationCard({ calibration }: CalibrationProps) {
  const { t } = useTranslation();
  const page = calibratedPage(calibration);
  return (
    <Section title={calibratedPaperName(calibration)}>
      <Card>
        {(!page || holdsRulers(page)) && (
          <CardBody>
            <CorrectionFigures correction={calibration} />
            <Button
              look="outline"
              label={t("printers.measureAgain")}
              onPress={() => goCalibrate(calibration.printerId, page)}
            />
          </CardBody>
        )}
        <FineTuneRow calibration={calibration} axis="fineXmm" />
        <FineTuneRow calibration={calibration} axis="fineYmm" />
        <OutlinesTest calibration={calibration} />
      </Card>
    </Section>
  );
}

function FineTuneRow({ calibration, axis }: CalibrationProps & { axis: keyof typeof WAYS }) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const mm = calibration[axis];
  const moved = {
    length: lengthText(Math.abs(mm), "mm"),
    way: t(`printers.fine.ways.${WAYS[axis][mm < 0 ? 0 : 1].way}`),
  };
  const buttons = WAYS[axis].map(({ way, icon, steps }) => (
    <Chip
      key={way}
      icon={icon}
      label={t("printers.fine.move", {
        length: lengthText(FINE_STEP_MM, "mm"),
        way: t(`printers.fine.ways.${way}`),
      })}
      onPress={() => saveCalibration(bench, fineTuned(calibration, axis, steps))}
    />
  ));
  return (
    <Row
      title={t(`printers.fine.${axis}`)}
      detail={mm === 0 ? t("printers.fine.none") : t("printers.fine.moved", moved)}
      after={buttons}
    />
  );
}

function OutlinesTest({ calibration }: CalibrationProps) {
  const { t } = useTranslation();
  const layouts = useKnownLayouts().filter((layout) => serves(calibration, pageSize(layout)));
  const [id, setId] = useState<string>();
  const layout = layouts.find((each) => each.id === id) ?? layouts[0];
  if (!layout) return null;
  const options = layouts.map((each) => ({ value: each.id, label: layoutName(each) }));
  return (
    <CardBody>
      {options.length > 1 && (
        <Select
          label={t("printers.outlines.layout")}
          value={layout.id}
          options={options}
          onChange={setId}
        />
      )}
      <TestPrint
        label={t("printers.outlines.action")}
        hint={
          isRoll(layout)
            ? t("printers.outlines.singleHint", { length: lengthText(frameInset(layout), "mm") })
            : t("printers.outlines.sheetHint")
        }
        pages={{
          title: t("printers.outlines.title"),
          size: pageSize(layout),
          count: 1,
          marksOf: () => outlinesPage(layout),
          correction: calibration,
        }}
      />
    </CardBody>
  );
}
