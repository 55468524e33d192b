import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/field";
import { Column, Inline } from "@/components/ui/flow";
import { LiveText } from "@/components/ui/live-text";
import { NumberField } from "@/components/ui/number-field";
import { Text } from "@/components/ui/text";
import { numberingSample } from "@/fill/numbering";
import { MAX_AFFIX_LENGTH, MAX_PAD, type Numbering } from "@/fill/schema";
import { LabelPreview } from "@/screens/project/label-preview";
import { useContent, useProject } from "@/screens/project/use-project";
import { CopiesField, MAX_TYPED_COUNT } from "./copies-field";
import { useFillEditor } from "./use-fill";

const LARGEST = 999_999_999_999_999;
const NUMBERS = [
  { name: "start", min: -LARGEST, max: LARGEST },
  { name: "step", min: -LARGEST, max: LARGEST },
  { name: "count", min: 1, max: MAX_TYPED_COUNT },
  { name: "pad", min: 0, max: MAX_PAD },
] as const;

export function NumberingFill() {
  const { t } = useTranslation();
  const { setFill } = useFillEditor();
  const numbering = useProject(({ fill }) => fill.numbering);
  const { entries, composer } = useContent();
  const first = entries.at(0);
  const set = (change: Partial<Numbering>) => setFill({ numbering: { ...numbering, ...change } });
  return (
    <>
      <Column gap="sm">
        {first && <LabelPreview label={composer.label(first.values)} />}
        <LiveText size="title" centered>
          {numberingSample(numbering)}
        </LiveText>
        <Text size="caption" tone="muted" centered>
          {t("fill.numbering.hint")}
        </Text>
      </Column>
      <Inline gap="md" align="stretch">
        {NUMBERS.map(({ name, ...limits }) => (
          <NumberField
            key={name}
            {...limits}
            half
            label={t(`fill.numbering.${name}`)}
            value={numbering[name]}
            onChange={(value) => set({ [name]: value })}
          />
        ))}
        {(["prefix", "suffix"] as const).map((name) => (
          <TextField
            key={name}
            half
            label={t(`fill.numbering.${name}`)}
            value={numbering[name]}
            maxLength={MAX_AFFIX_LENGTH}
            autoCorrect={false}
            onChangeText={(value) => set({ [name]: value })}
          />
        ))}
        <CopiesField half label={t("fill.copiesEach")} />
      </Inline>
    </>
  );
}
