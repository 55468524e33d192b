import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSize } from "@/components/hooks/use-size";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { boxOf, contain, inset } from "@/drawing/geometry";
import { type Drawing, recordPicture } from "@/drawing/skia-painter";
import { radius, space } from "@/styles/theme";
import { useImages } from "./use-images";

interface DrawingProps {
  drawing: Drawing;
  photoIds?: readonly string[];
}

/** A live Skia view of a drawing, `width` points wide. */
export function DrawingCanvas({ drawing, photoIds, width }: DrawingProps & { width: number }) {
  const { graphics } = useWorkbench().services;
  const images = useImages(photoIds);
  const picture = useMemo(
    () => recordPicture(drawing, graphics, images),
    [drawing, graphics, images],
  );
  const scale = width / drawing.width;
  return (
    <Canvas style={{ width, height: drawing.height * scale }}>
      <Group transform={[{ scale }]}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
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
