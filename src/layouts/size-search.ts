import { MM_PER_INCH } from "@/drawing/units";
import { parseLength } from "./lengths";
import type { Layout } from "./schema";

/** Packaging rounds sizes to the millimetre, or to a sixteenth of an inch. */
const TOLERANCE_MM = MM_PER_INCH / 32 + 0.25;

const NUMBER = String.raw`[\d.¼-¾⅐-⅞][\d.,/⁄¼-¾⅐-⅞ -]*`;
const UNIT = `mm|cm|in|["”″]`;
const WIDTH_BY_HEIGHT = new RegExp(`(${NUMBER})(?:${UNIT})? *(?:[x×*]|by) *(${NUMBER})(${UNIT})?`);
const SINGLE_LENGTH = new RegExp(`^\\D*?(${NUMBER})(${UNIT})?\\D*$`);

/**
 * Returns the layouts whose label has the size in the lower-case `query`, closest first. A single
 * length is a round label's diameter. Without a unit, both millimetres and inches are tried.
 */
export function searchBySize(layouts: readonly Layout[], query: string): Layout[] {
  const [, width, height, unit = ""] = WIDTH_BY_HEIGHT.exec(query) ?? [];
  if (width && height) return filterBySides(layouts, width + unit, height + unit);
  const [, diameter, diameterUnit = ""] = SINGLE_LENGTH.exec(query) ?? [];
  if (!diameter) return [];
  const roundLayouts = layouts.filter((layout) => layout.shape === "round");
  return filterBySides(roundLayouts, diameter + diameterUnit, diameter + diameterUnit);
}

function filterBySides(
  layouts: readonly Layout[],
  widthText: string,
  heightText: string,
): Layout[] {
  const candidateSizes = (["mm", "in"] as const).flatMap((defaultUnit) => {
    const width = parseLength(widthText, defaultUnit);
    const height = parseLength(heightText, defaultUnit);
    if (width === null || height === null) return [];
    return [
      { width, height },
      { width: height, height: width },
    ];
  });

  function measureDeviation({ labelWmm, labelHmm }: Layout): number {
    const deviations = candidateSizes.map(({ width, height }) =>
      Math.max(Math.abs(width - labelWmm), Math.abs(height - labelHmm)),
    );
    // Rounded, so that sizes that differ only by unit conversion keep their catalogue order.
    return Math.round(Math.min(...deviations) * 10) / 10;
  }

  return layouts
    .filter((layout) => measureDeviation(layout) <= TOLERANCE_MM)
    .sort((a, b) => measureDeviation(a) - measureDeviation(b));
}
