import { type Box, boxOf, clamp, contain, inset, type Size } from "@/drawing/geometry";

const MAX_ZOOM = 8;
/** Room around the label for handles and warning chips, in points. */
const MARGIN = 24;

/** Puts a point of the label at `x + mm × scale` on the screen. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

/** What a camera looks at and through. */
export interface Framing {
  label: Size;
  viewport: Size;
  /** The camera that shows the whole label. */
  whole: Camera;
}

export function frame(label: Size, viewport: Size): Framing {
  const { x, y, width } = contain(
    label,
    inset(boxOf(viewport), MARGIN, Math.min(MARGIN, viewport.height / 8)),
  );
  return { label, viewport, whole: { x, y, scale: width / label.width } };
}

export function toScreen(box: Box, { x, y, scale }: Camera): Box {
  "worklet";
  return {
    x: x + box.x * scale,
    y: y + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

/** A side that fits stays centred. One that does not can slide until its edge shows. */
function slide(at: number, length: number, room: number): number {
  "worklet";
  const centred = (room - length) / 2;
  const play = Math.max(0, MARGIN - centred);
  return clamp(at, centred - play, centred + play);
}

export function panned(
  { label, viewport }: Framing,
  { x, y, scale }: Camera,
  dx: number,
  dy: number,
): Camera {
  "worklet";
  return {
    scale,
    x: slide(x + dx, label.width * scale, viewport.width),
    y: slide(y + dy, label.height * scale, viewport.height),
  };
}

/** Keeps the point under the fingers where it is. */
export function zoomed(
  framing: Framing,
  camera: Camera,
  factor: number,
  focus: { x: number; y: number },
): Camera {
  "worklet";
  const scale = clamp(camera.scale * factor, framing.whole.scale, framing.whole.scale * MAX_ZOOM);
  const growth = scale / camera.scale - 1;
  return panned(
    framing,
    { ...camera, scale },
    (camera.x - focus.x) * growth,
    (camera.y - focus.y) * growth,
  );
}
