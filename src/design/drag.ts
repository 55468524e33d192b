import { type Box, clamp, type Size } from "@/drawing/geometry";
import { MIN_SIDE_MM } from "./edits";
import type { Grip, Target } from "./hit-test";

// These run on the UI thread, and a worklet must be declared before the worklets that call it.

/** A stretch along one axis. */
interface Span {
  start: number;
  length: number;
  /** The line that it snapped to. */
  guide: number | null;
}

interface Axis {
  start: number;
  length: number;
  limit: number;
  lines: number[];
}

export interface Drag {
  target: Target;
  /** Null moves the element. */
  grip: Grip | null;
  across: Axis;
  down: Axis;
}

export interface Dragged {
  box: Box;
  guideX: number | null;
  guideY: number | null;
}

/** Collects the edges and centres of the label and of the other elements, once for a gesture. */
export function beginDrag(
  target: Target,
  grip: Grip | null,
  targets: readonly Target[],
  label: Size,
): Drag {
  "worklet";
  const xs = [label.width / 2, 0, label.width];
  const ys = [label.height / 2, 0, label.height];
  for (const { id, x, y, width, height } of targets) {
    if (id === target.id) continue;
    xs.push(x + width / 2, x, x + width);
    ys.push(y + height / 2, y, y + height);
  }
  return {
    target,
    grip,
    across: { start: target.x, length: target.width, limit: label.width, lines: xs },
    down: { start: target.y, length: target.height, limit: label.height, lines: ys },
  };
}

/** Keeps `at` within `min` and `max`, and pulls it so that one of its `offsets` meets a near line. */
function snap(
  at: number,
  offsets: number[],
  lines: number[],
  [min, max, reach]: [number, number, number],
) {
  "worklet";
  const free = clamp(at, min, max);
  let result: { at: number; guide: number | null } = { at: free, guide: null };
  let nearest = reach;
  for (const line of lines) {
    for (const offset of offsets) {
      const snapped = line - offset;
      const distance = Math.abs(snapped - free);
      if (distance >= nearest - 1e-9 || snapped < min - 1e-9 || snapped > max + 1e-9) continue;
      result = { at: snapped, guide: line };
      nearest = distance;
    }
  }
  return result;
}

function moveSpan({ start, length, limit, lines }: Axis, by: number, reach: number): Span {
  "worklet";
  const spare = limit - length;
  const { at, guide } = snap(start + by, [length / 2, 0, length], lines, [
    Math.min(0, spare),
    Math.max(0, spare),
    reach,
  ]);
  return { start: at, length, guide };
}

function pullSpan(
  { start, length, limit, lines }: Axis,
  side: number,
  by: number,
  reach: number,
): Span {
  "worklet";
  const end = start + length;
  if (side === 0) return { start, length, guide: null };
  if (side < 0) {
    const { at, guide } = snap(start + by, [0], lines, [0, end - MIN_SIDE_MM, reach]);
    return { start: at, length: end - at, guide };
  }
  const { at, guide } = snap(end + by, [0], lines, [
    start + MIN_SIDE_MM,
    Math.max(limit, start + MIN_SIDE_MM),
    reach,
  ]);
  return { start, length: at - start, guide };
}

function scaleSpan({ start, length }: Axis, side: number, scale: number, pulled: Span): Span {
  "worklet";
  const scaled = length * scale;
  const guide = Math.abs(scaled - pulled.length) < 1e-6 ? pulled.guide : null;
  return { start: side < 0 ? start + length - scaled : start, length: scaled, guide };
}

function largestScale({ start, length, limit }: Axis, side: number): number {
  "worklet";
  return (side < 0 ? start + length : limit - start) / length;
}

/** Where the element is after the finger has moved by `dx` and `dy` millimetres. */
export function continueDrag(
  { target, grip, across, down }: Drag,
  dx: number,
  dy: number,
  reach: number,
): Dragged {
  "worklet";
  let x = grip ? pullSpan(across, grip.across, dx, reach) : moveSpan(across, dx, reach);
  let y = grip ? pullSpan(down, grip.down, dy, reach) : moveSpan(down, dy, reach);
  if (grip && target.resize === "ratio") {
    const wanted = Math.abs(dx) >= Math.abs(dy) ? x.length / across.length : y.length / down.length;
    const scale = Math.min(
      wanted,
      largestScale(across, grip.across),
      largestScale(down, grip.down),
    );
    x = scaleSpan(across, grip.across, scale, x);
    y = scaleSpan(down, grip.down, scale, y);
  }
  return {
    box: { x: x.start, y: y.start, width: x.length, height: y.length },
    guideX: x.guide,
    guideY: y.guide,
  };
}
