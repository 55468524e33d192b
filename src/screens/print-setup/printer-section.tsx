import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Crosshair from "lucide-react-native/icons/crosshair";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findCalibration } from "@/calibration/correction";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Card, CardBody, Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { paperName } from "@/i18n/layout-words";
import { pageSize } from "@/layouts/paper";
import type { Layout } from "@/layouts/schema";
import { AddPrinterSheet, goCalibrate } from "@/screens/printers/add-printer";
import { useOpenProject, useProject } from "@/screens/project/use-project";

/** `layout` is as it is fed, since that gives the page that the printer sees. */
export function PrinterSection({ layout }: { layout: Layout }) {
  const { t } = useTranslation();
  const { library } = useWorkbench();
  const { edit } = useOpenProject();
  const printers = useLibrary((state) => state.printers);
  const id = useProject(({ printerId }) => printers.get(printerId ?? "")?.id ?? null);
  const page = pageSize(layout);
  const isCalibrated = useLibrary(
    ({ calibrations }) => findCalibration(calibrations.values(), id, page) !== undefined,
  );
  const [isAdding, setAdding] = useState(false);
  const options = [...printers.values()].map((printer) => ({
    value: printer.id,
    label: printer.name,
  }));

  function choose(printerId: string | null) {
    edit((project) => ({ ...project, printerId }));
    library.prefer({ lastPrinterId: printerId });
  }

  function calibrateNew(printerId: string) {
    choose(printerId);
    goCalibrate(printerId, page);
  }

  return (
    <Section title={t("printing.sections.printer")}>
      <Card>
        {options.length > 0 && (
          <CardBody>
            <Select
              label={t("printing.printer")}
              hint={id === null ? t("printing.choosePrinterHint") : undefined}
              value={id}
              options={[{ value: null, label: t("printing.noPrinter") }, ...options]}
              onChange={choose}
            />
          </CardBody>
        )}
        {id === null ? (
          <Row
            opens
            title={t("printers.add")}
            detail={t("printing.addPrinterHint")}
            before={<Icon glyph={Plus} tone="muted" />}
            onPress={() => setAdding(true)}
          />
        ) : (
          <Row
            opens
            title={t(isCalibrated ? "printing.calibrated" : "printing.notCalibrated", {
              paper: paperName(page, layout.unit),
            })}
            before={
              isCalibrated ? (
                <Icon glyph={CircleCheck} tone="success" />
              ) : (
                <Icon glyph={Crosshair} tone="warning" />
              )
            }
            onPress={() =>
              isCalibrated
                ? router.navigate({ pathname: "/printer/[id]", params: { id } })
                : goCalibrate(id, page)
            }
          />
        )}
      </Card>
      {isAdding && <AddPrinterSheet onAdded={calibrateNew} onClose={() => setAdding(false)} />}
    </Section>
  );
}
