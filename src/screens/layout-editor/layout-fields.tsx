import { useTranslation } from "react-i18next";
import { MAX_NAME_LENGTH } from "@/base/record-fields";
import { Segmented } from "@/components/ui/choices";
import { TextField } from "@/components/ui/field";
import { Inline } from "@/components/ui/flow";
import { FRACTION_KEYBOARD } from "@/components/ui/keyboard-types";
import { Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { Text } from "@/components/ui/text";
import { lengthText } from "@/i18n/layout-words";
import {
  fieldFault,
  fieldText,
  isCount,
  type LayoutDraft,
  type LayoutField,
  withPage,
  withText,
  withUnit,
} from "@/layouts/layout-draft";
import type { Layout } from "@/layouts/schema";

interface DraftProps {
  draft: LayoutDraft;
  onChange(draft: LayoutDraft): void;
}

export function LayoutFields({ draft, onChange }: DraftProps) {
  const { t } = useTranslation();
  const { layout } = draft;
  const set = (change: Partial<Layout>) => onChange({ ...draft, layout: { ...layout, ...change } });
  const figures = (...fields: LayoutField[]) => (
    <Inline gap="md" align="stretch">
      {fields.map((field) => (
        <FigureField key={field} field={field} draft={draft} onChange={onChange} />
      ))}
    </Inline>
  );
  return (
    <>
      <TextField
        label={t("common.name")}
        value={layout.name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(name) => set({ name })}
      />
      <Section title={t("layouts.editor.sections.page")}>
        <Inline gap="md">
          <Select
            half
            label={t("layouts.editor.unit")}
            value={layout.unit}
            options={(["mm", "in"] as const).map((value) => ({
              value,
              label: t(`layouts.editor.unitNames.${value}`),
            }))}
            onChange={(unit) => onChange(withUnit(draft, unit))}
          />
          <Select
            half
            label={t("layouts.editor.pageSize")}
            value={draft.page}
            options={(["a4", "letter", "roll", "custom"] as const).map((value) => ({
              value,
              label: t(`layouts.papers.${value}`),
            }))}
            onChange={(page) => onChange(withPage(draft, page))}
          />
        </Inline>
        {draft.page === "custom" && figures("pageWmm", "pageHmm")}
        {draft.page === "roll" && (
          <Text size="caption" tone="muted">
            {t("layouts.editor.rollHint")}
          </Text>
        )}
      </Section>
      <Section title={t("layouts.editor.sections.labels")}>
        {figures("labelWmm", "labelHmm")}
        {draft.page !== "roll" && figures("cols", "rows")}
        <Segmented
          label={t("layouts.editor.shape")}
          value={layout.shape}
          options={(["rect", "round"] as const).map((value) => ({
            value,
            label: t(`layouts.editor.shapes.${value}`),
          }))}
          onChange={(shape) => set({ shape })}
        />
        {layout.shape === "rect" && figures("radiusMm")}
      </Section>
      {draft.page !== "roll" && (
        <Section title={t("layouts.editor.sections.spacing")}>
          {figures("marginTop", "marginLeft", "marginBottom", "marginRight", "gapX", "gapY")}
          <Text size="caption" tone="muted">
            {t("layouts.editor.marginHint")}
          </Text>
        </Section>
      )}
    </>
  );
}

function FigureField({ field, draft, onChange }: DraftProps & { field: LayoutField }) {
  const { t } = useTranslation();
  const { unit } = draft.layout;
  const name = t(`layouts.editor.fields.${field}`);

  function error(): string | undefined {
    const fault = fieldFault(draft, field);
    if (fault?.kind === "count") return t("layouts.editor.faults.count", { max: fault.max });
    if (fault?.kind === "not-a-number") return t("layouts.editor.faults.not-a-number");
    return fault
      ? t(`layouts.editor.faults.${fault.kind}`, { limit: lengthText(fault.limitMm, unit) })
      : undefined;
  }

  const lengthKeyboard = unit === "in" ? FRACTION_KEYBOARD : "decimal-pad";
  return (
    <TextField
      half
      label={isCount(field) ? name : `${name} (${t(`common.units.${unit}`)})`}
      value={fieldText(draft, field)}
      error={error()}
      onChangeText={(text) => onChange(withText(draft, field, text))}
      keyboardType={isCount(field) ? "number-pad" : lengthKeyboard}
      maxLength={20}
      selectTextOnFocus
    />
  );
}
