import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useScene, useWorkbench } from "@/components/hooks/use-workbench";
import { Screen } from "@/components/ui/screen";
import { composeElements } from "@/design/compose";
import { addElement, replaceElement } from "@/design/edits";
import { type ElementRequest, createElement } from "@/design/new-elements";
import { useProject } from "@/screens/project/use-project";
import { LabelCanvas } from "./canvas/label-canvas";
import { EditorActions } from "./editor-actions";
import { IconSheet } from "./icon-sheet";
import { LabelStepper, useShownLabel } from "./label-stepper";
import { Overview } from "./overview";
import { PropertyPanel } from "./panel/property-panel";
import { useEditDesign } from "./use-design";

/**
 * The label keeps its own part of the screen and the panels open in the rest, so neither a panel
 * nor the keyboard, which shrinks both parts, ever covers it.
 */
export function EditorScreen() {
  const { newId } = useWorkbench().services;
  const name = useProject((project) => project.name);
  const design = useProject((project) => project.design);
  const editDesign = useEditDesign();
  const scene = useScene();
  const shown = useShownLabel();
  const { width, height } = useWindowDimensions();
  const [selection, setSelection] = useState<{ id: string; isNew?: boolean } | null>(null);
  const [isPickingIcon, setPickingIcon] = useState(false);

  const composed = useMemo(
    () => composeElements(design, scene, shown.values),
    [design, scene, shown.values],
  );
  const selected = composed.find(({ element }) => element.id === selection?.id);
  const select = (id: string | null) => setSelection(id === null ? null : { id });

  function add(request: ElementRequest) {
    const id = newId();
    editDesign((current) => addElement(current, createElement(current, id, request)));
    setSelection({ id, isNew: true });
  }

  function pickIcon(iconKey: string) {
    const element = selected?.element;
    if (element?.kind === "icon")
      editDesign((current) => replaceElement(current, { ...element, iconKey }));
    else add({ kind: "icon", iconKey });
    setPickingIcon(false);
  }

  function renderPane() {
    if (isPickingIcon) return <IconSheet onPick={pickIcon} onClose={() => setPickingIcon(false)} />;
    const actions = { onSelect: select, onPickIcon: () => setPickingIcon(true) };
    if (selected)
      return <PropertyPanel {...actions} composed={selected} isNew={selection?.isNew ?? false} />;
    return <Overview {...actions} composed={composed} onAdd={add} />;
  }

  return (
    <Screen title={name} actions={<EditorActions />}>
      <View style={[styles.body, width > height && styles.sideBySide]}>
        {/* Unmounted, because on iOS a Skia canvas loses its picture under `display: "none"`. */}
        {!isPickingIcon && (
          <View style={styles.stage}>
            <LabelCanvas
              composed={composed}
              selectedId={selected?.element.id ?? null}
              onSelect={select}
            />
            <LabelStepper shown={shown} />
          </View>
        )}
        <View style={styles.pane}>{renderPane()}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  body: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  stage: { flex: 4, backgroundColor: colors.stage },
  pane: { flex: 5, overflow: "hidden" },
}));
