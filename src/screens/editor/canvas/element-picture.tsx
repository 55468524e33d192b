import { Group, Picture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";
import type { ComposedElement } from "@/design/compose";
import { footprint } from "@/design/footprint";
import type { Graphics } from "@/drawing/graphics";
import type { Mark } from "@/drawing/marks";
import { rectPath } from "@/drawing/paths";
import { type Images, recordPicture } from "@/drawing/skia-painter";
import { BACKING } from "@/layouts/sheet-marks";
import type { Motion } from "./gestures";

interface ElementPictureProps extends Pick<Motion, "moving"> {
  composed: ComposedElement;
  /** A prop, since nothing inside a Skia canvas sees React's context. */
  graphics: Graphics;
  images: Images;
}

/** An element recorded once. A drag only moves the recording, and the next compose draws it true. */
export function ElementPicture({
  composed: { element, mark },
  graphics,
  images,
  moving,
}: ElementPictureProps) {
  const { id } = element;
  const from = useMemo(() => footprint(element), [element]);
  const isLettered = "sizePt" in element;

  const picture = useMemo(() => {
    // Something that prints nothing, such as an invalid barcode, must still be seen to be mended.
    const shown: Mark =
      mark.marks.length > 0 ? mark : { kind: "path", d: rectPath(from), fill: BACKING };
    return recordPicture(
      {
        width: Math.abs(from.x) + from.width,
        height: Math.abs(from.y) + from.height,
        marks: [shown],
      },
      graphics,
      images,
    );
  }, [mark, from, graphics, images]);

  const transform = useDerivedValue(() => {
    const now = moving.get();
    const to = now?.id === id ? now.box : from;
    const [across, down] = [to.width / from.width || 1, to.height / from.height || 1];
    const shrink = Math.min(1, across, down);
    return [
      { translateX: to.x + to.width / 2 },
      { translateY: to.y + to.height / 2 },
      { scaleX: isLettered ? shrink : across },
      { scaleY: isLettered ? shrink : down },
      { translateX: -from.x - from.width / 2 },
      { translateY: -from.y - from.height / 2 },
    ];
  });

  return (
    <Group transform={transform}>
      <Picture picture={picture} />
    </Group>
  );
}
