import { useLocalSearchParams } from "expo-router";
import Crosshair from "lucide-react-native/icons/crosshair";
import { useTranslation } from "react-i18next";
import { useLibrary } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Footer, Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { NotFoundScreen } from "@/screens/shell/not-found-screen";
import { calibrationsOf } from "@/stores/printer-actions";
import { goCalibrate } from "./add-printer";
import { CalibrationCard } from "./calibration-card";

/** The route parameter `calibrationId` names the calibration to show first. */
export function PrinterScreen() {
  const { t } = useTranslation();
  const { id, calibrationId } = useLocalSearchParams<{ id: string; calibrationId?: string }>();
  const printer = useLibrary(({ printers }) => printers.get(id));
  const calibrations = useLibrary((state) => state.calibrations);
  if (!printer) return <NotFoundScreen />;

  const printerCalibrations = calibrationsOf({ calibrations }, id).sort(
    (a, b) => Number(b.id === calibrationId) - Number(a.id === calibrationId),
  );
  const calibrate = (
    <Button
      look={printerCalibrations.length === 0 ? "accent" : "plain"}
      icon={Crosshair}
      label={t("printers.calibrate")}
      onPress={() => goCalibrate(id)}
    />
  );
  return (
    <Screen title={printer.name}>
      {printerCalibrations.length === 0 ? (
        <EmptyState title={t("printers.notCalibrated")} body={t("printers.uncalibratedHint")}>
          {calibrate}
        </EmptyState>
      ) : (
        <>
          <Scroll>
            {printerCalibrations.map((calibration) => (
              <CalibrationCard key={calibration.id} calibration={calibration} />
            ))}
          </Scroll>
          <Footer>{calibrate}</Footer>
        </>
      )}
    </Screen>
  );
}
