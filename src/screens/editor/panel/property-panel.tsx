import Copy from "lucide-react-native/icons/copy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button, IconButton } from "@/components/ui/button";
import { Scroll } from "@/components/ui/scroll";
import type { ComposedElement } from "@/design/compose";
import { duplicateElement, isFull, removeElement, replaceElement, turned } from "@/design/edits";
import type { Element } from "@/design/schema";
import { PaneSheet } from "@/screens/editor/pane-sheet";
import { useEditDesign } from "@/screens/editor/use-design";
import { useProject } from "@/screens/project/use-project";
import { BarcodeProperties } from "./barcode-properties";
import { IconProperties, ShapeProperties } from "./drawn-properties";
import { DateProperties, TextProperties } from "./lettered-properties";
import { PlacementFields } from "./placement-fields";

interface PropertyPanelProps {
  composed: ComposedElement;
  /** It was just added, so its text is ready to be typed over. */
  isNew: boolean;
  onSelect(id: string | null): void;
  onPickIcon(): void;
}

export function PropertyPanel(props: PropertyPanelProps) {
  const { t } = useTranslation();
  const {
    composed: { element },
    onSelect,
  } = props;
  return (
    <PaneSheet
      title={t(`editor.kinds.${element.kind}`)}
      actions={<ElementActions element={element} onSelect={onSelect} />}
      onClose={() => onSelect(null)}
    >
      <Scroll key={element.id} gap="lg">
        <OwnProperties {...props} />
        <PlacementFields element={element} />
      </Scroll>
    </PaneSheet>
  );
}

function OwnProperties({
  composed: { element, flaws, sizePt },
  isNew,
  onPickIcon,
}: PropertyPanelProps) {
  switch (element.kind) {
    case "text":
      return <TextProperties element={element} fittedPt={sizePt} isNew={isNew} />;
    case "date":
      return <DateProperties element={element} fittedPt={sizePt} />;
    case "barcode":
      return <BarcodeProperties element={element} flaws={flaws} isNew={isNew} />;
    case "icon":
      return <IconProperties element={element} onPickIcon={onPickIcon} />;
    case "photo":
      return null;
    default:
      return <ShapeProperties element={element} />;
  }
}

function ElementActions({
  element,
  onSelect,
}: Pick<PropertyPanelProps, "onSelect"> & { element: Element }) {
  const { t } = useTranslation();
  const { newId } = useWorkbench().services;
  const design = useProject((project) => project.design);
  const editDesign = useEditDesign();
  const [turns, setTurns] = useState<{ first: Element; last: Element } | null>(null);

  function turn() {
    const first = turns?.last === element ? turns.first : element;
    const last = turned(design, element, first);
    setTurns({ first, last });
    editDesign((current) => replaceElement(current, last));
  }

  function duplicate() {
    const id = newId();
    editDesign((current) => duplicateElement(current, element, id));
    onSelect(id);
  }

  function remove() {
    editDesign((current) => removeElement(current, element));
    onSelect(null);
  }

  return (
    <>
      <IconButton label={t("editor.rotate")} icon={RotateCw} onPress={turn} />
      <IconButton
        label={t("common.duplicate")}
        icon={Copy}
        disabled={isFull(design)}
        onPress={duplicate}
      />
      <IconButton label={t("common.delete")} icon={Trash} onPress={remove} />
      <Button look="bare" label={t("common.done")} onPress={() => onSelect(null)} />
    </>
  );
}
