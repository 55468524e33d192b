import { caption } from "@/drawing/caption";
import { drawBars, moduleCount, type Widths } from "./bars";
import type { Figure } from "./figure";

const QUIET_MODULES = 10;

/** The caption's type size is at most this many modules, and this share of the box's height. */
const CAPTION_MODULES = 10;
const CAPTION_SHARE = 0.25;

/** Ems above the baseline, with the gap under the bars, and below it. */
const ASCENT = 0.95;
const DESCENT = 0.25;

/** Bars of one height, over a centred line of text if there is any. */
export function plainFigure(widths: Widths, text: string | null): Figure {
  const barModules = moduleCount(widths);
  return {
    modules: barModules + 2 * QUIET_MODULES,
    draw({ width, height }, moduleMm, measure) {
      const bars = { x: QUIET_MODULES * moduleMm, y: 0, width: barModules * moduleMm, height };
      if (text === null) return [drawBars(widths, bars)];
      const size = Math.min(
        CAPTION_MODULES * moduleMm,
        CAPTION_SHARE * height,
        bars.width / measure(text, false),
      );
      const baseline = height - DESCENT * size;
      return [
        drawBars(widths, { ...bars, height: baseline - ASCENT * size }),
        caption(text, { x: width / 2, y: baseline, size, align: "center" }, measure),
      ];
    },
  };
}
