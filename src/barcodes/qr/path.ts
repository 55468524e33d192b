import type { Grid } from "./grid";
import { sideOf } from "./versions";

// Ready-made commands, since turning numbers into text would cost more than finding the runs.
const LENGTHS = Array.from({ length: sideOf(40) + 1 }, (_, length) => length);
const SKIPS = LENGTHS.map((length) => `m${length} 0`);
const RUNS = LENGTHS.map((length) => `h${length}`);

/**
 * SVG path data with a line along each run of dark modules, to be stroked one module wide.
 * Strokes make a smaller PDF than filled boxes do, and make it sooner.
 */
export function runsPath({ side, stride, words }: Grid): string {
  const { clz32 } = Math;
  const rows: string[] = [];
  for (let y = 0; y < side; y++) {
    let row = "";
    let pen = 0;
    let dark = 0;
    // Sides are odd, so a row's last word has a spare light bit that ends its last run.
    for (let left = 0, i = y; left < side; left += 32, i += stride) {
      const word = words[i]!;
      for (let edges = word ^ ((word << 1) | dark); edges; edges &= edges - 1) {
        const x = left + 31 - clz32(edges & -edges);
        if (dark) row += RUNS[x - pen];
        else row += row ? SKIPS[x - pen] : `M${x} ${y}`;
        pen = x;
        dark ^= 1;
      }
    }
    rows.push(row);
  }
  return rows.join("");
}
