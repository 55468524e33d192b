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
