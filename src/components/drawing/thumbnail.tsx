import { useEffect, useEffectEvent, useState } from "react";
import { Image, PixelRatio, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createQueue } from "@/base/queue";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { boxOf, contain, type Size } from "@/drawing/geometry";
import { type Drawing, renderPng } from "@/drawing/skia-painter";
import type { Workbench } from "@/stores/workbench";

interface ThumbnailProps extends Size {
  /** What is pictured. The picture is kept for as long as this object is. */
  of: object;
  draw(): Drawing;
  photoIds?: readonly string[];
  tint?: string;
}

const pictures = new WeakMap<object, string>();
const inTurn = createQueue();

async function renderThumbnail(
  { services, loadThumbnailImages }: Workbench,
  props: ThumbnailProps,
): Promise<string> {
  const images = await loadThumbnailImages(props.photoIds ?? []);
  const drawing = props.draw();
  const { width, height } = contain(drawing, boxOf(props));
  const pixels = {
    width: Math.ceil(width * PixelRatio.get()),
    height: Math.ceil(height * PixelRatio.get()),
  };
  return `data:image/png;base64,${renderPng(drawing, pixels, services.graphics, images)}`;
}

/**
 * A small picture for lists, where live Skia views would be too many. Pictures are drawn one to a
 * frame, and not at all for a row that has already scrolled away.
 */
export function Thumbnail(props: ThumbnailProps) {
  const { of, width, height, tint } = props;
  const bench = useWorkbench();
  const [uri, setUri] = useState(() => pictures.get(of));
  const renderCurrentThumbnail = useEffectEvent(() => renderThumbnail(bench, props));

  useEffect(() => {
    let isWanted = true;
    async function show() {
      if (!isWanted) return;
      if (!pictures.has(of)) {
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
        if (isWanted) pictures.set(of, await renderCurrentThumbnail());
      }
      if (isWanted) setUri(pictures.get(of));
    }
    // A row is still usable without its picture.
    inTurn(show).catch(() => undefined);
    return () => {
      isWanted = false;
    };
  }, [of]);

  return (
    <View aria-hidden style={styles.frame(width, height)}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          tintColor={tint}
          fadeDuration={0}
          style={styles.frame(width, height)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: (width: number, height: number) => ({ width, height }) });
