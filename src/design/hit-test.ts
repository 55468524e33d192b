import { type Box, holdsPoint, inset } from "@/drawing/geometry";

// These run on the UI thread, and a worklet must be declared before the worklets that call it.

/** What a gesture knows of an element. */
export interface Target extends Box {
  id: string;
  /** Which sides can be pulled. "ratio" has corners only, which keep the proportions. */
  resize: "free" | "ratio" | "across" | "down";
}

/** A handle, by the side it pulls on each axis: -1 the left or top, 1 the other, 0 neither. */
export interface Grip {
  across: number;
  down: number;
}

/** The box grown about its centre to at least a fingertip each way. */
export function touchFrame(box: Box, fingertip: number): Box {
  "worklet";
  return inset(
    box,
    Math.min(0, (box.width - fingertip) / 2),
    Math.min(0, (box.height - fingertip) / 2),
  );
}

/** The handles of an element, with their places. They stand clear of one that is small. */
export function gripsOf(
  box: Box,
  resize: Target["resize"],
  fingertip: number,
): (Grip & { x: number; y: number })[] {
  "worklet";
  const frame = touchFrame(box, fingertip);
  const grips = [];
  for (let across = -1; across <= 1; across++) {
    for (let down = -1; down <= 1; down++) {
      const isCorner = across !== 0 && down !== 0;
      const pullsAcross = across !== 0 && down === 0;
      const pullsDown = across === 0 && down !== 0;
      const offered = {
        ratio: isCorner,
        across: pullsAcross,
        down: pullsDown,
        free:
          isCorner ||
          (pullsAcross && frame.height > 1.5 * fingertip) ||
          (pullsDown && frame.width > 1.5 * fingertip),
      };
      if (!offered[resize]) continue;
      const x = frame.x + (frame.width * (across + 1)) / 2;
      grips.push({ across, down, x, y: frame.y + (frame.height * (down + 1)) / 2 });
    }
  }
  return grips;
}

export function gripAt(target: Target, x: number, y: number, fingertip: number): Grip | null {
  "worklet";
  // The middle always moves the element, however close its handles are.
  if (holdsPoint(inset(touchFrame(target, fingertip), fingertip / 4), x, y)) return null;
  let nearest: Grip | null = null;
  let reach = fingertip * 0.6;
  for (const grip of gripsOf(target, target.resize, fingertip)) {
    const distance = Math.hypot(grip.x - x, grip.y - y);
    if (distance <= reach) {
      nearest = grip;
      reach = distance;
    }
  }
  return nearest;
}

function smaller(best: Target | null, other: Target): Target {
  "worklet";
  return best && best.width * best.height < other.width * other.height ? best : other;
}

/**
 * The element that a touch means, from `targets` in back-to-front order. The smallest wins, so a
 * background or a frame never catches a touch meant for what lies on it, even a near miss.
 */
export function targetAt(
  targets: readonly Target[],
  x: number,
  y: number,
  fingertip: number,
): Target | null {
  "worklet";
  let hit: Target | null = null;
  let near: Target | null = null;
  for (const target of targets) {
    if (holdsPoint(target, x, y)) hit = smaller(hit, target);
    else if (holdsPoint(touchFrame(target, fingertip), x, y)) near = smaller(near, target);
  }
  if (!hit || !near) return hit ?? near;
  const liesOnHit = holdsPoint(hit, near.x + near.width / 2, near.y + near.height / 2);
  return liesOnHit ? smaller(hit, near) : hit;
}
