import { withErrorCorrection } from "./error-correction";
import { emptyGrid, type Grid, transposed } from "./grid";
import { areaPenalty, columnPenalty } from "./penalty";
import type { QrPlan } from "./plan";
import { dataCodewords } from "./segment";
import { templateOf } from "./template";
import { sideOf } from "./versions";

/** The dark modules of the code, under the mask with the lowest penalty. */
export function encodeQr({ segment, format }: QrPlan): Grid {
  const { places, overlays } = templateOf(format);
  const codewords = withErrorCorrection(dataCodewords(segment, format), format);
  const rows = placed(codewords, places, sideOf(format.version));
  const columns = transposed(rows);
  const { mask } = overlays
    .map((overlay) => ({
      mask: overlay.rows.words,
      penalty:
        areaPenalty(rows, overlay.rows) +
        columnPenalty(rows, overlay.rows) +
        columnPenalty(columns, overlay.columns),
    }))
    .reduce((best, next) => (next.penalty < best.penalty ? next : best));
  const { words } = rows;
  for (let i = words.length - 1; i >= 0; i--) words[i]! ^= mask[i]!;
  return rows;
}

function placed(codewords: Uint8Array, places: Uint16Array, side: number): Grid {
  const grid = emptyGrid(side);
  const { words } = grid;
  const { clz32 } = Math;
  for (let i = codewords.length - 1; i >= 0; i--) {
    // A codeword's first bit has 24 leading zeros.
    const first = i * 8 - 24;
    for (let bits = codewords[i]!; bits; bits &= bits - 1) {
      const place = places[first + clz32(bits & -bits)]!;
      words[place >> 5]! |= 1 << (place & 31);
    }
  }
  return grid;
}
