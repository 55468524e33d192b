import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { useCallback, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Pace } from "@/base/pace";
import { useComputed } from "@/components/hooks/use-computed";
import { useSize } from "@/components/hooks/use-size";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { boxOf, contain, inset } from "@/drawing/geometry";
import { type Drawing, recordPictureInSlices } from "@/drawing/skia-painter";
import { radius, space } from "@/styles/theme";

interface DrawingProps {
  drawing: Drawing;
  photoIds?: readonly string[];
}

interface DrawingCanvasProps extends DrawingProps {
  width: number;
  onDrawn?: () => void;
}

/** A live Skia view of a drawing, `width` points wide. */
export function DrawingCanvas({ drawing, photoIds, width, onDrawn }: DrawingCanvasProps) {
  const { services, loadImages } = useWorkbench();
  const recordDrawing = useCallback(
    async (pace: Pace) =>
      recordPictureInSlices(drawing, services.graphics, await loadImages(photoIds ?? []), pace),
    [drawing, photoIds, services, loadImages],
  );
  const { current, latest: picture } = useComputed(recordDrawing);
  useEffect(() => {
    if (picture) onDrawn?.();
  }, [picture, onDrawn]);
  const scale = width / drawing.width;
  return (
    <View testID={current ? "drawing-ready" : "drawing-pending"}>
      <Canvas style={{ width, height: drawing.height * scale }}>
        <Group transform={[{ scale }]}>{picture && <Picture picture={picture} />}</Group>
      </Canvas>
    </View>
  );
}

/** A drawing as large as fits on a darker ground. `label` says what it shows. */
export function DrawingStage({
  label,
  height,
  ...props
}: DrawingProps & { label: string; height: number }) {
  const [size, onLayout] = useSize();
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.stage(height)}>
      {size && (
        <DrawingCanvas
          {...props}
          width={contain(props.drawing, inset(boxOf(size), space.md)).width}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  stage: (height: number) => ({
    height,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.medium,
    backgroundColor: colors.stage,
  }),
}));
