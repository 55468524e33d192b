import { Canvas, Group, Path } from "@shopify/react-native-skia";
import Maximize from "lucide-react-native/icons/maximize";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedReaction, useDerivedValue, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { useImages } from "@/components/drawing/use-images";
import { useSize } from "@/components/hooks/use-size";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Chip } from "@/components/ui/choices";
import type { ComposedElement } from "@/design/compose";
import { moveElement } from "@/design/edits";
import { labelBox, targetOf } from "@/design/footprint";
import { photoIdsOf } from "@/design/needs";
import type { Box, Size } from "@/drawing/geometry";
import { PAPER } from "@/drawing/inks";
import { labelSizeText } from "@/i18n/layout-words";
import { labelOutline } from "@/layouts/cells";
import { useEditDesign } from "@/screens/editor/use-design";
import { useLayout, useProject } from "@/screens/project/use-project";
import { space } from "@/styles/theme";
import { frame } from "./camera";
import { ElementPicture } from "./element-picture";
import { canvasGesture, type Grasp, type Moving } from "./gestures";
import { SelectionOverlay } from "./selection-overlay";
import { WarningChips } from "./warning-chips";

interface LabelCanvasProps {
  composed: ComposedElement[];
  selectedId: string | null;
  onSelect(id: string | null): void;
}

export function LabelCanvas(props: LabelCanvasProps) {
  const [viewport, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.viewport}>
      {viewport && <SizedCanvas {...props} viewport={viewport} />}
    </View>
  );
}

function SizedCanvas({
  composed,
  selectedId,
  onSelect,
  viewport,
}: LabelCanvasProps & { viewport: Size }) {
  const { t } = useTranslation();
  const { tick, graphics } = useWorkbench().services;
  const layout = useLayout();
  const design = useProject((project) => project.design);
  const editDesign = useEditDesign();
  const images = useImages(photoIdsOf(design));
  const { widthMm: width, heightMm: height } = design;
  const framing = useMemo(() => frame({ width, height }, viewport), [width, height, viewport]);
  const targets = useMemo(() => composed.map(({ element }) => targetOf(element)), [composed]);
  const selected = targets.find(({ id }) => id === selectedId);

  const camera = useSharedValue(framing.whole);
  const moving = useSharedValue<Moving>(null);
  const grasp = useSharedValue<Grasp>(null);
  const [isZoomed, setZoomed] = useState(false);
  useEffect(() => camera.set(framing.whole), [camera, framing]);
  // Only once the design has caught up, or the element would jump back for a frame.
  useEffect(() => {
    if (targets.length > 0) moving.set(null);
  }, [moving, targets]);
  useAnimatedReaction(
    () => camera.get().scale > framing.whole.scale * 1.01,
    (now, before) => now !== before && scheduleOnRN(setZoomed, now),
  );
  const transform = useDerivedValue(() => {
    const { x, y, scale } = camera.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  function onMoved(id: string, box: Box) {
    editDesign((current) => moveElement(current, id, box));
    onSelect(id);
  }

  const motion = { camera, moving };
  const gesture = canvasGesture({
    ...motion,
    grasp,
    framing,
    targets,
    selected,
    onSelect,
    onMoved,
    onSnap: tick,
  });
  // Other elements' chips would intercept drags on the selected one.
  const elementsWithChips = selected
    ? composed.filter(({ element }) => element.id === selected.id)
    : composed;
  const outline = labelOutline(layout, labelBox(design));
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("editor.canvas", { size: labelSizeText(layout) })}
          collapsable={false}
          style={styles.surface}
        >
          <Canvas style={viewport}>
            <Group transform={transform} clip={outline}>
              <Path path={outline} color={PAPER} />
              {composed.map((each) => (
                <ElementPicture
                  key={each.element.id}
                  composed={each}
                  graphics={graphics}
                  images={images}
                  moving={moving}
                />
              ))}
            </Group>
            <SelectionOverlay {...motion} selected={selected} />
          </Canvas>
        </View>
      </GestureDetector>
      <WarningChips
        {...motion}
        composed={elementsWithChips}
        viewport={viewport}
        onSelect={onSelect}
      />
      {isZoomed && (
        <View style={styles.corner}>
          <Chip
            label={t("editor.resetZoom")}
            icon={Maximize}
            onPress={() => camera.set(framing.whole)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  surface: { position: "absolute" },
  corner: { position: "absolute", top: space.sm, right: space.sm },
});
