import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/drawing/geometry";

/** A view's size once it is laid out. It keeps the last one while the view is hidden. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return [size, onLayout];
}
