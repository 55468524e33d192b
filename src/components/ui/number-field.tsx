import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { clamp } from "@/drawing/geometry";
import { MM_PER_INCH, round3 } from "@/drawing/units";
import { formatNumber, parseNumber } from "@/layouts/lengths";
import type { Unit } from "@/layouts/schema";
import { IconButton } from "./button";
import { type FieldProps, TextField } from "./field";
import { SIGNED_NUMBER_KEYBOARD } from "./keyboard-types";

interface NumberFieldProps extends Omit<FieldProps, "error"> {
  value: number;
  min: number;
  max: number;
  /** What the − and + buttons add. */
  step?: number;
  /** 0, the default, takes whole numbers only. */
  decimals?: number;
  onChange(value: number): void;
}

/** Text that is being typed. It is discarded when `value` changes from outside. */
interface Draft {
  text: string;
  isValid: boolean;
  /** The value before typing began. */
  initialValue: number;
  /** The parsed text, or `initialValue` while the text is invalid. */
  emittedValue: number;
}

/**
 * Emits each valid number as it is typed. Invalid text shows an error and emits the initial value,
 * so that the first digits of a rejected number are not kept.
 */
export function NumberField({
  value,
  min,
  max,
  step = 1,
  decimals = 0,
  onChange,
  ...field
}: NumberFieldProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Draft | null>(null);
  const activeDraft = draft && Math.abs(draft.emittedValue - value) < 1e-6 ? draft : null;
  const { label } = field;

  function handleTextChange(text: string) {
    // In a count, 1,000 and 1.000 can only be a thousand.
    const number = parseNumber(decimals === 0 ? text.replace(/[., ](?=\d{3}\b)/g, "") : text);
    const slack = decimals === 0 ? 0 : 10 ** -decimals;
    const isValid =
      number !== null &&
      number >= min - slack &&
      number <= max + slack &&
      (decimals > 0 || Number.isInteger(number));
    const initialValue = activeDraft?.initialValue ?? value;
    const emittedValue = isValid ? clamp(number, min, max) : initialValue;
    setDraft({ text, isValid, initialValue, emittedValue });
    if (emittedValue !== value) onChange(emittedValue);
  }

  function nudge(by: number) {
    setDraft(null);
    onChange(clamp(decimals === 0 ? value + by : round3(value + by), min, max));
  }

  const limits = { min: formatNumber(min, decimals), max: formatNumber(max, decimals) };
  const isWrong = activeDraft && !activeDraft.isValid && activeDraft.text.trim() !== "";
  const unsignedKeyboard = decimals === 0 ? "number-pad" : "decimal-pad";
  return (
    <TextField
      {...field}
      value={activeDraft?.text ?? formatNumber(value, decimals)}
      error={
        isWrong
          ? t(decimals === 0 ? "common.enterWholeNumber" : "common.enterNumber", limits)
          : undefined
      }
      onChangeText={handleTextChange}
      onBlur={() => setDraft(null)}
      keyboardType={min < 0 ? SIGNED_NUMBER_KEYBOARD : unsignedKeyboard}
      maxLength={20}
      selectTextOnFocus
      centered
      before={
        <IconButton
          label={t("common.decrease", { label })}
          icon={Minus}
          disabled={value <= min + 1e-9}
          onPress={() => nudge(-step)}
        />
      }
      after={
        <IconButton
          label={t("common.increase", { label })}
          icon={Plus}
          disabled={value >= max - 1e-9}
          onPress={() => nudge(step)}
        />
      }
    />
  );
}

const UNIT_STEPS = {
  mm: { size: 1, step: 0.5, decimals: 1 },
  in: { size: MM_PER_INCH, step: 0.02, decimals: 3 },
};

/** Takes and gives millimetres, and shows them in `unit`. */
export function LengthField({
  unit,
  label,
  value,
  min,
  max,
  onChange,
  half,
}: NumberFieldProps & { unit: Unit }) {
  const { t } = useTranslation();
  const { size, step, decimals } = UNIT_STEPS[unit];
  return (
    <NumberField
      label={`${label} (${t(`common.units.${unit}`)})`}
      value={value / size}
      min={min / size}
      max={max / size}
      step={step}
      decimals={decimals}
      half={half}
      onChange={(shown) => onChange(shown * size)}
    />
  );
}
