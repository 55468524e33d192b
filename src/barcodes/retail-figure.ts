import { caption } from "@/drawing/caption";
import { drawBars } from "./bars";
import type { Figure } from "./figure";
import { encodeRetail, type RetailSymbology } from "./retail";

type Range = readonly [start: number, end: number];

interface DigitGroup {
  digits: Range;
  /** The modules that it is centred in, counted from the first bar. Bars there stop above it. */
  room: Range;
  /** Its type size, as a share of the other digits'. */
  scale?: number;
}

interface Plan {
  quiet: readonly [left: number, right: number];
  barModules: number;
  groups: readonly DigitGroup[];
}

const UPC_OUTER_SCALE = 0.75;

const PLANS: Record<RetailSymbology, Plan> = {
  EAN13: {
    quiet: [11, 7],
    barModules: 95,
    groups: [
      { digits: [0, 1], room: [-10, -2] },
      { digits: [1, 7], room: [3, 46] },
      { digits: [7, 13], room: [49, 92] },
    ],
  },
  EAN8: {
    quiet: [7, 7],
    barModules: 67,
    groups: [
      { digits: [0, 4], room: [3, 32] },
      { digits: [4, 8], room: [35, 64] },
    ],
  },
  UPCA: {
    quiet: [9, 9],
    barModules: 95,
    groups: [
      { digits: [0, 1], room: [-9, -3], scale: UPC_OUTER_SCALE },
      { digits: [1, 6], room: [10, 46] },
      { digits: [6, 11], room: [49, 85] },
      { digits: [11, 12], room: [98, 104], scale: UPC_OUTER_SCALE },
    ],
  },
  UPCE: {
    quiet: [9, 7],
    barModules: 51,
    groups: [
      { digits: [0, 1], room: [-9, -3], scale: UPC_OUTER_SCALE },
      { digits: [1, 7], room: [3, 46] },
      { digits: [7, 8], room: [53, 58], scale: UPC_OUTER_SCALE },
    ],
  },
};

/** The digits' type size is at most this many modules, and this share of the box's height. */
const DIGIT_MODULES = 11;
const DIGIT_SHARE = 0.3;

/** Ems from the foot of the box up to the baseline, and to the ends of the long and short bars. */
const BASELINE_RISE = 0.06;
const LONG_BAR_RISE = 0.42;
const SHORT_BAR_RISE = 0.9;

/** An EAN or UPC symbol as on a retail pack: the digits sit between long guard bars. */
export function retailFigure(symbology: RetailSymbology, value: string, showText: boolean): Figure {
  const { quiet, barModules, groups } = PLANS[symbology];
  return {
    modules: quiet[0] + barModules + quiet[1],
    draw({ height }, moduleMm, measure) {
      const widths = encodeRetail(symbology, value);
      const bars = { x: quiet[0] * moduleMm, y: 0, width: barModules * moduleMm, height };
      if (!showText) return [drawBars(widths, bars)];
      const em = Math.min(DIGIT_MODULES * moduleMm, DIGIT_SHARE * height);
      const y = height - BASELINE_RISE * em;
      const captions = groups.map(({ digits, room: [start, end], scale = 1 }) => {
        const text = value.slice(...digits);
        const x = bars.x + ((start + end) / 2) * moduleMm;
        const size = Math.min(em * scale, ((end - start) * moduleMm) / measure(text, false));
        return caption(text, { x, y, size, align: "center" }, measure);
      });
      const long = { ...bars, height: height - LONG_BAR_RISE * em };
      const short = {
        height: height - SHORT_BAR_RISE * em,
        includes: (at: number) => groups.some(({ room }) => at >= room[0] && at < room[1]),
      };
      return [drawBars(widths, long, short), ...captions];
    },
  };
}
