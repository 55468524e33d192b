import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  MEASUREMENTS,
  NOMINAL,
  readMeasurement,
  type TypedMeasurements,
} from "@/calibration/correction";
import { measuringGuide } from "@/calibration/measuring-guide";
import { DrawingStage } from "@/components/drawing/drawing-canvas";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { TextField } from "@/components/ui/field";
import { Inline } from "@/components/ui/flow";

type Name = keyof TypedMeasurements;

interface MeasurementFieldsProps {
  typed: TypedMeasurements;
  onChange(typed: TypedMeasurements): void;
}

export function MeasurementFields({ typed, onChange }: MeasurementFieldsProps) {
  const { t } = useTranslation();
  const { measure } = useWorkbench();
  const [typing, setTyping] = useState<Name | null>(null);

  function type(name: Name, text: string) {
    setTyping(name);
    onChange({ ...typed, [name]: text });
  }

  function isWrong(name: Name): boolean {
    // "14" is on its way to "148".
    const isUnfinished = typing === name && typed[name].length < String(NOMINAL[name]).length;
    return typed[name] !== "" && !isUnfinished && readMeasurement(name, typed[name]) === null;
  }

  return (
    <>
      <DrawingStage
        label={t("printers.steps.picture")}
        drawing={measuringGuide(measure)}
        height={200}
      />
      <Inline gap="md" align="stretch">
        {MEASUREMENTS.map((name) => (
          <TextField
            key={name}
            half
            label={t(`printers.fields.${name}`)}
            hint={t("printers.steps.nominal", { value: NOMINAL[name] })}
            error={isWrong(name) ? t("printers.steps.check") : undefined}
            value={typed[name]}
            onChangeText={(text) => type(name, text)}
            onBlur={() => setTyping(null)}
            keyboardType="decimal-pad"
            maxLength={20}
          />
        ))}
      </Inline>
    </>
  );
}
