import type { Box } from "./geometry";
import { round3 } from "./units";

export function rectPath(box: Box, radius = 0): string {
  const [left, top] = [round3(box.x), round3(box.y)];
  const [right, bottom] = [round3(box.x + box.width), round3(box.y + box.height)];
  const r = round3(Math.min(radius, box.width / 2, box.height / 2));
  if (r <= 0) return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const corner = `a${r} ${r} 0 0 1 `;
  return (
    `M${round3(left + r)} ${top}H${round3(right - r)}${corner}${r} ${r}` +
    `V${round3(bottom - r)}${corner}${-r} ${r}H${round3(left + r)}${corner}${-r} ${-r}` +
    `V${round3(top + r)}${corner}${r} ${-r}Z`
  );
}

export function ellipsePath({ x, y, width, height }: Box): string {
  const [rx, ry] = [round3(width / 2), round3(height / 2)];
  const half = `a${rx} ${ry} 0 0 1 `;
  return `M${round3(x)} ${round3(y + ry)}${half}${2 * rx} 0${half}${-2 * rx} 0Z`;
}

export function linePath(x1: number, y1: number, x2: number, y2: number): string {
  return `M${round3(x1)} ${round3(y1)}L${round3(x2)} ${round3(y2)}`;
}
