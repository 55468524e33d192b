export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** An affine transform in SVG's order: x′ = a·x + c·y + e, y′ = b·x + d·y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** Degrees clockwise. */
export type Turn = 0 | 90 | 180 | 270;

/** Scales about the origin, then moves the origin to x, y. */
export function placement(x: number, y: number, scaleX = 1, scaleY = scaleX): Matrix {
  return [scaleX, 0, 0, scaleY, x, y];
}

/** Turns a drawing that starts at the origin so that it covers `box`. */
export function turnInto({ x, y, width, height }: Box, turn: Turn): Matrix {
  switch (turn) {
    case 0:
      return [1, 0, 0, 1, x, y];
    case 90:
      return [0, 1, -1, 0, x + width, y];
    case 180:
      return [-1, 0, 0, -1, x + width, y + height];
    case 270:
      return [0, -1, 1, 0, x, y + height];
  }
}

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function boxOf({ width, height }: Size): Box {
  return { x: 0, y: 0, width, height };
}

export function inset({ x, y, width, height }: Box, across: number, down = across): Box {
  "worklet";
  return { x: x + across, y: y + down, width: width - 2 * across, height: height - 2 * down };
}

/** The largest box of `content`'s proportions that fits in the middle of `frame`. */
export function contain(content: Size, frame: Box): Box {
  "worklet";
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  const [width, height] = [content.width * scale, content.height * scale];
  return {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
}

export function overlapArea(a: Box, b: Box): number {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, across) * Math.max(0, down);
}

export function holdsPoint(box: Box, x: number, y: number): boolean {
  "worklet";
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function encloses(outer: Box, { x, y, width, height }: Box): boolean {
  return holdsPoint(outer, x, y) && holdsPoint(outer, x + width, y + height);
}
