import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { beginDrag, continueDrag, type Drag, type Dragged } from "@/design/drag";
import { gripAt, type Target, targetAt, touchFrame } from "@/design/hit-test";
import { type Box, holdsPoint } from "@/drawing/geometry";
import { TOUCH_TARGET } from "@/styles/theme";
import { type Camera, type Framing, panned, zoomed } from "./camera";

const SNAP_POINTS = 6;
const DRAG_FROM_POINTS = 4;

/** Where the element under the finger is now. The design learns of it when the finger lifts. */
export type Moving = (Dragged & { id: string }) | null;

/** Where a touch began, and what it took hold of. With no drag it slides the view. */
export type Grasp = { x: number; y: number; drag: Drag | null } | null;

export interface Motion {
  camera: SharedValue<Camera>;
  moving: SharedValue<Moving>;
}

interface GestureContext extends Motion {
  grasp: SharedValue<Grasp>;
  framing: Framing;
  targets: Target[];
  selected: Target | undefined;
  onSelect(id: string | null): void;
  onMoved(id: string, box: Box): void;
  onSnap(): void;
}

/** All of it runs on the UI thread. React hears only of a tap, a snap and the end of a drag. */
export function canvasGesture(context: GestureContext): ComposedGesture {
  const { camera, moving, grasp, framing, targets, selected, onSelect, onMoved, onSnap } = context;

  const onLabel = (point: { x: number; y: number }): [x: number, y: number, fingertip: number] => {
    "worklet";
    const { x, y, scale } = camera.get();
    return [(point.x - x) / scale, (point.y - y) / scale, TOUCH_TARGET / scale];
  };

  const tap = Gesture.Tap().onStart((event) => {
    "worklet";
    scheduleOnRN(onSelect, targetAt(targets, ...onLabel(event))?.id ?? null);
  });

  const pan = Gesture.Pan()
    .minDistance(DRAG_FROM_POINTS)
    .averageTouches(true)
    .onBegin((event) => {
      "worklet";
      const [x, y, fingertip] = onLabel(event);
      const grip = selected ? gripAt(selected, x, y, fingertip) : null;
      // The selected element can be pulled out from under others.
      const keepsHold = selected && (grip || holdsPoint(touchFrame(selected, fingertip), x, y));
      const target = keepsHold ? selected : targetAt(targets, x, y, fingertip);
      grasp.set({
        x: event.x,
        y: event.y,
        drag: target && beginDrag(target, grip, targets, framing.label),
      });
    })
    .onChange((event) => {
      "worklet";
      const held = grasp.get();
      if (!held?.drag || event.numberOfPointers > 1) {
        grasp.set(null);
        moving.set(null);
        camera.set(panned(framing, camera.get(), event.changeX, event.changeY));
        return;
      }
      const { scale } = camera.get();
      const before = moving.get();
      const now = continueDrag(
        held.drag,
        (event.x - held.x) / scale,
        (event.y - held.y) / scale,
        SNAP_POINTS / scale,
      );
      const caughtX = now.guideX !== null && now.guideX !== before?.guideX;
      const caughtY = now.guideY !== null && now.guideY !== before?.guideY;
      if (caughtX || caughtY) scheduleOnRN(onSnap);
      moving.set({ ...now, id: held.drag.target.id });
    })
    .onEnd((_, hasSucceeded) => {
      "worklet";
      const last = moving.get();
      if (last && hasSucceeded) scheduleOnRN(onMoved, last.id, last.box);
      else moving.set(null);
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    "worklet";
    camera.set(zoomed(framing, camera.get(), scaleChange, { x: focalX, y: focalY }));
  });

  return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch));
}
