import { Path } from "@shopify/react-native-skia";
import { useDerivedValue } from "react-native-reanimated";
import { gripsOf, type Target } from "@/design/hit-test";
import { PAPER } from "@/drawing/inks";
import { onPaper, TOUCH_TARGET } from "@/styles/theme";
import { toScreen } from "./camera";
import type { Motion } from "./gestures";

const NOTHING = "M0 0";
const GRIP = "m-6 0a6 6 0 1 0 12 0a6 6 0 1 0-12 0Z";
const ACROSS_ANY_SCREEN = 4000;

/** The frame, handles and snap guides, in screen points so that zooming leaves them the same size. */
export function SelectionOverlay({
  selected,
  camera,
  moving,
}: Motion & { selected: Target | undefined }) {
  const frame = useDerivedValue(() => {
    const box = moving.get()?.box ?? selected;
    if (!box) return NOTHING;
    const { x, y, width, height } = toScreen(box, camera.get());
    return `M${x} ${y}h${width}v${height}h${-width}Z`;
  });

  const grips = useDerivedValue(() => {
    const now = moving.get();
    if (!selected || (now && now.id !== selected.id)) return NOTHING;
    const box = toScreen(now?.box ?? selected, camera.get());
    let path = "";
    for (const { x, y } of gripsOf(box, selected.resize, TOUCH_TARGET)) path += `M${x} ${y}${GRIP}`;
    return path;
  });

  const guides = useDerivedValue(() => {
    const now = moving.get();
    const { x, y, scale } = camera.get();
    let path = NOTHING;
    if (now && now.guideX !== null) path += `M${x + now.guideX * scale} 0v${ACROSS_ANY_SCREEN}`;
    if (now && now.guideY !== null) path += `M0 ${y + now.guideY * scale}h${ACROSS_ANY_SCREEN}`;
    return path;
  });

  return (
    <>
      <Path path={frame} style="stroke" strokeWidth={1.5} color={onPaper.selection} />
      <Path path={guides} style="stroke" strokeWidth={1} color={onPaper.guide} />
      <Path path={grips} color={PAPER} />
      <Path path={grips} style="stroke" strokeWidth={1.5} color={onPaper.selection} />
    </>
  );
}
