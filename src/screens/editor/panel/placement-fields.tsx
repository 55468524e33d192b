import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Inline } from "@/components/ui/flow";
import { LengthField } from "@/components/ui/number-field";
import { Section } from "@/components/ui/section";
import { MIN_SIDE_MM, moveElement, restackElement } from "@/design/edits";
import { backToFront, footprint } from "@/design/footprint";
import type { Element } from "@/design/schema";
import { useEditDesign } from "@/screens/editor/use-design";
import { useLayout, useProject } from "@/screens/project/use-project";

/** Everything that a drag does, by numbers and buttons. */
export function PlacementFields({ element }: { element: Element }) {
  const { t } = useTranslation();
  const design = useProject((project) => project.design);
  const { unit } = useLayout();
  const editDesign = useEditDesign();
  const box = footprint(element);
  const order = backToFront(design);
  const fields = [
    { side: "x", min: 0, max: Math.max(0, design.widthMm - box.width) },
    { side: "y", min: 0, max: Math.max(0, design.heightMm - box.height) },
    { side: "width", min: MIN_SIDE_MM, max: design.widthMm },
    { side: "height", min: MIN_SIDE_MM, max: design.heightMm },
  ] as const;
  const restack = (step: 1 | -1) => editDesign((current) => restackElement(current, element, step));
  return (
    <Section title={t("editor.placement.title")}>
      <Inline gap="md" align="stretch">
        {fields.map(({ side, ...limits }) => (
          <LengthField
            key={side}
            {...limits}
            half
            unit={unit}
            label={t(`editor.placement.${side}`)}
            value={box[side]}
            onChange={(mm) =>
              editDesign(
                (current) => moveElement(current, element.id, { ...box, [side]: mm }),
                `${element.id} ${side}`,
              )
            }
          />
        ))}
      </Inline>
      <Inline gap="md" align="stretch">
        <Button
          grow
          look="outline"
          label={t("editor.backward")}
          disabled={order[0] === element}
          onPress={() => restack(-1)}
        />
        <Button
          grow
          look="outline"
          label={t("editor.forward")}
          disabled={order.at(-1) === element}
          onPress={() => restack(1)}
        />
      </Inline>
    </Section>
  );
}
