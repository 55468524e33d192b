import type { Layout } from "./schema";

/** Makers round their figures, and inches do not divide evenly. */
const TOLERANCE_MM = 0.05;

export interface Excess {
  way: "wide" | "tall";
  byMm: number;
}

/** The ways in which the labels, gaps and margins are more than the page holds. */
export function excessOf(layout: Layout): Excess[] {
  const { cols, rows } = layout;
  const width =
    layout.marginLeft + cols * layout.labelWmm + (cols - 1) * layout.gapX + layout.marginRight;
  const height =
    layout.marginTop + rows * layout.labelHmm + (rows - 1) * layout.gapY + layout.marginBottom;
  const both: Excess[] = [
    { way: "wide", byMm: width - layout.pageWmm },
    { way: "tall", byMm: height - layout.pageHmm },
  ];
  return both.filter(({ byMm }) => byMm > TOLERANCE_MM + 1e-9);
}
