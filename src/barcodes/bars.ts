import { type Box, placement } from "@/drawing/geometry";
import { INKS } from "@/drawing/inks";
import type { GroupMark, PathMark } from "@/drawing/marks";

/** The widths of bars and spaces by turns, in modules, one digit each. A code starts on a bar. */
export type Widths = string;

/** Bars that stop short of the others, to make room for digits. */
interface ShortBars {
  height: number;
  /** Whether the bar that starts on this module is one of them. */
  includes(module: number): boolean;
}

/** Heights are whole rows of about a module. A flat box needs finer ones to place its short bars. */
const MIN_ROWS = 20;

export function moduleCount(widths: Widths): number {
  let count = 0;
  for (let i = 0; i < widths.length; i++) count += Number(widths[i]);
  return count;
}

/**
 * Bars that span `box` exactly: the quiet zones lie outside it. They are strokes, one path for
 * each width, because a coarse printer inks every dot that a filled box touches, and bars that
 * are thickened so stop scanning.
 */
export function drawBars(widths: Widths, box: Box, short?: ShortBars): GroupMark {
  const moduleMm = box.width / moduleCount(widths);
  const rows = Math.max(Math.round(box.height / moduleMm), MIN_ROWS);
  const shortRows = short ? Math.floor((rows * short.height) / box.height) : rows;
  const pens = new Map<number, { d: string; x: number; y: number }>();
  for (let i = 0, x = 0; i < widths.length; i += 2) {
    const width = Number(widths[i]);
    const y = short?.includes(x) ? shortRows : rows;
    const pen = pens.get(width);
    const moved = pen ? `${pen.d}m${x - pen.x}-${pen.y}` : `M${x + width / 2} 0`;
    pens.set(width, { d: `${moved}v${y}`, x, y });
    x += width + Number(widths.charAt(i + 1));
  }
  return {
    kind: "group",
    transform: placement(box.x, box.y, moduleMm, box.height / rows),
    marks: Array.from(pens, ([width, { d }]): PathMark => ({
      kind: "path",
      d,
      stroke: { color: INKS.black, width },
    })),
  };
}
