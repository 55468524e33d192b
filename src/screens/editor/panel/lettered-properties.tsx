import Bold from "lucide-react-native/icons/bold";
import AlignCenter from "lucide-react-native/icons/text-align-center";
import AlignRight from "lucide-react-native/icons/text-align-end";
import AlignLeft from "lucide-react-native/icons/text-align-start";
import { useTranslation } from "react-i18next";
import { useScene } from "@/components/hooks/use-workbench";
import { Chip, Segmented } from "@/components/ui/choices";
import { TextField } from "@/components/ui/field";
import { Fill, Inline } from "@/components/ui/flow";
import { NumberField } from "@/components/ui/number-field";
import { Select } from "@/components/ui/select";
import { DATE_FORMATS, dateText } from "@/design/dates";
import type { ElementOf } from "@/design/schema";
import { SIZE_STEP_PT } from "@/design/text-fit";
import { MAX_AFFIX_LENGTH } from "@/fill/schema";
import { formatNumber } from "@/layouts/lengths";
import { ColumnSelect } from "@/screens/data-fill/column-select";
import { useElementSetter } from "@/screens/editor/use-design";
import { useProject } from "@/screens/project/use-project";
import { ContentField } from "./content-field";
import { InkPicker } from "./ink-picker";

const TYPE_SIZE = { min: 2, max: 500, decimals: 1, half: true };
const MAX_DAYS_AHEAD = 3650;
const ALIGNS = [
  { value: "left", icon: AlignLeft },
  { value: "center", icon: AlignCenter },
  { value: "right", icon: AlignRight },
] as const;

interface LetteredProps<Kind extends "text" | "date"> {
  element: ElementOf<Kind>;
  /** The size that the text came out at. */
  fittedPt: number | undefined;
}

export function TextProperties({
  element,
  fittedPt,
  isNew,
}: LetteredProps<"text"> & { isNew: boolean }) {
  const { t } = useTranslation();
  const { set, adjust } = useElementSetter(element);
  const list = useProject(({ fill }) => (fill.mode === "list" ? fill.list : null));
  return (
    <>
      <ContentField
        label={t("editor.kinds.text")}
        lines={3}
        value={element.text}
        isNew={isNew}
        onChangeText={(text) => adjust({ text })}
      />
      <Lettering element={element} fittedPt={fittedPt} />
      {list && (
        <ColumnSelect
          list={list}
          label={t("editor.lettering.inkColumn")}
          hint={t("editor.lettering.inkColumnHint")}
          none={t("editor.lettering.sameInk")}
          value={element.colorMapping}
          onChange={(colorMapping) => set({ colorMapping })}
        />
      )}
    </>
  );
}

export function DateProperties({ element, fittedPt }: LetteredProps<"date">) {
  const { t } = useTranslation();
  const { set, adjust } = useElementSetter(element);
  const { today } = useScene();
  const formats = [...new Set([...DATE_FORMATS, element.format])].map((format) => ({
    value: format,
    label: `${dateText({ ...element, format, prefix: "" }, today)}  (${format})`,
  }));
  return (
    <>
      <Inline gap="md" align="stretch">
        <TextField
          half
          label={t("editor.date.prefix")}
          placeholder={t("editor.date.prefixExample")}
          value={element.prefix}
          maxLength={MAX_AFFIX_LENGTH}
          onChangeText={(prefix) => adjust({ prefix })}
        />
        <NumberField
          half
          label={t("editor.date.offset")}
          value={element.offsetDays}
          min={0}
          max={MAX_DAYS_AHEAD}
          onChange={(offsetDays) => adjust({ offsetDays })}
        />
      </Inline>
      <Select
        label={t("editor.date.format")}
        hint={t("editor.date.hint")}
        value={element.format}
        options={formats}
        onChange={(format) => set({ format })}
      />
      <Lettering element={element} fittedPt={fittedPt} />
    </>
  );
}

function Lettering({ element, fittedPt = element.sizePt }: LetteredProps<"text" | "date">) {
  const { t } = useTranslation();
  const { set, adjust } = useElementSetter(element);
  const shrunk =
    fittedPt < element.sizePt
      ? t("editor.lettering.shrunk", { size: formatNumber(fittedPt, 1) })
      : undefined;
  return (
    <>
      <Inline gap="md" align="stretch">
        <NumberField
          {...TYPE_SIZE}
          label={t("editor.lettering.size")}
          hint={shrunk}
          value={element.sizePt}
          onChange={(sizePt) => adjust({ sizePt })}
        />
        <NumberField
          {...TYPE_SIZE}
          step={SIZE_STEP_PT}
          label={t("editor.lettering.minSize")}
          value={element.minSizePt}
          onChange={(minSizePt) => adjust({ minSizePt })}
        />
      </Inline>
      <Inline gap="md">
        <Chip
          role="checkbox"
          label={t("editor.lettering.bold")}
          icon={Bold}
          checked={element.bold}
          onPress={() => set({ bold: !element.bold })}
        />
        <Fill>
          <Segmented
            label={t("editor.lettering.align")}
            value={element.align}
            options={ALIGNS.map(({ value, icon }) => ({
              value,
              icon,
              label: t(`editor.lettering.aligns.${value}`),
            }))}
            onChange={(align) => set({ align })}
          />
        </Fill>
      </Inline>
      <InkPicker value={element.color} onChange={(color) => set({ color })} />
    </>
  );
}
