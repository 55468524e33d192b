import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Segmented } from "@/components/ui/choices";
import { NumberField } from "@/components/ui/number-field";
import { withStroke } from "@/design/edits";
import type { ElementOf } from "@/design/schema";
import { useElementSetter } from "@/screens/editor/use-design";
import { InkPicker } from "./ink-picker";

export function IconProperties({
  element,
  onPickIcon,
}: {
  element: ElementOf<"icon">;
  onPickIcon(): void;
}) {
  const { t } = useTranslation();
  const { set } = useElementSetter(element);
  return (
    <>
      <Button look="outline" label={t("editor.icon.change")} onPress={onPickIcon} />
      <Segmented
        label={t("editor.icon.weight")}
        value={element.stroke}
        options={(["thin", "regular", "bold"] as const).map((value) => ({
          value,
          label: t(`editor.icon.weights.${value}`),
        }))}
        onChange={(stroke) => set({ stroke })}
      />
      <InkPicker value={element.color} onChange={(color) => set({ color })} />
    </>
  );
}

export function ShapeProperties({ element }: { element: ElementOf<"rect" | "ellipse" | "line"> }) {
  const { t } = useTranslation();
  const { set, adjust } = useElementSetter(element);
  const isLine = element.kind === "line";
  return (
    <>
      {!isLine && (
        <Segmented
          label={t("editor.shape.style")}
          value={element.filled ? "filled" : "outline"}
          options={(["outline", "filled"] as const).map((value) => ({
            value,
            label: t(`editor.shape.styles.${value}`),
          }))}
          onChange={(style) => set({ filled: style === "filled" })}
        />
      )}
      {(isLine || !element.filled) && (
        <NumberField
          label={t("editor.shape.stroke")}
          value={element.strokeMm}
          min={0.1}
          max={10}
          step={0.1}
          decimals={2}
          onChange={(mm) => adjust(withStroke(element, mm))}
        />
      )}
      <InkPicker value={element.color} onChange={(color) => set({ color })} />
    </>
  );
}
