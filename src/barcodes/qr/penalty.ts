/**
 * The standard's four rules for how hard a masked code is to scan. Each function scores the XOR of
 * two grids, and walks down one strip at a time, judging its 32 columns at once. This is most of
 * the cost of a code, and the phone's engine inlines nothing, so what runs on every row makes no call.
 */
import type { Grid } from "./grid";

const BLOCK_POINTS = 3;
const FINDER_POINTS = 40;
const BALANCE_POINTS = 10;

const BIT_COUNTS = bitCounts();

/** How many bits are set in each 16-bit number. Copying whole rows keeps it cheap at start-up. */
function bitCounts(): Uint8Array {
  const inByte = new Uint8Array(256);
  for (let i = 1; i < 256; i++) inByte[i] = inByte[i >> 1]! + (i & 1);
  const rows: Uint8Array[] = [];
  const counts = new Uint8Array(256 * 256);
  inByte.forEach((high, i) =>
    counts.set((rows[high] ??= inByte.map((low) => high + low)), i * 256),
  );
  return counts;
}

function bitCount(word: number): number {
  return BIT_COUNTS[word & 0xffff]! + BIT_COUNTS[word >>> 16]!;
}

function lowBits(count: number): number {
  return count >= 32 ? -1 : ~(-1 << count);
}

/** Rules 1 and 3, down the columns: runs of five or more, and look-alikes of a finder pattern. */
export function columnPenalty(
  { side, stride, words: data }: Grid,
  { words: overlay }: Grid,
): number {
  const counts = BIT_COUNTS;
  let points = 0;
  for (let x = 0, top = 0; x < side; x += 32, top += stride) {
    const columns = lowBits(side - x);
    const bottom = top + side;
    let above = data[top]! ^ overlay[top]!;
    // Each marks the columns where a pattern ends. A number in its name says how many rows up.
    let same1 = 0,
      triple1 = 0,
      triple2 = 0,
      long1 = 0,
      lately = 0;
    let notch1 = 0,
      notch2 = 0,
      notch3 = 0,
      notch4 = 0,
      falling = 0;
    for (let i = top + 1; i < bottom; i++) {
      const dark = data[i]! ^ overlay[i]!;
      const changed = dark ^ above;

      // A finder is two notches, each dark, light and dark, whose ends make three dark in a row.
      const notch = falling & dark;
      const finder = notch & notch4 & triple2;
      if (finder) {
        // It scores with four light modules on either side, and the quiet zone is light.
        let before = finder;
        for (let j = i - 7; before && j >= top && j > i - 11; j--)
          before &= ~(data[j]! ^ overlay[j]!);
        let after = finder ^ before;
        for (let j = i + 1; after && j < bottom && j < i + 5; j++)
          after &= ~(data[j]! ^ overlay[j]!);
        for (let found = before | after; found; found &= found - 1) points += FINDER_POINTS;
      }

      // A run of five or more scores its length less 2. That is a point at each row from its fifth
      // on, and at the two rows after its end, where the next run is still too short to score.
      const same = changed ^ columns;
      const triple = same & same1;
      const long = triple & triple2;
      const scoring = long | lately;
      points += counts[scoring & 0xffff]! + counts[scoring >>> 16]!;

      lately = long | long1;
      long1 = long;
      triple2 = triple1;
      triple1 = triple;
      same1 = same;
      notch4 = notch3;
      notch3 = notch2;
      notch2 = notch1;
      notch1 = notch;
      falling = changed & above;
      above = dark;
    }
    // The two rows past the edge.
    points += bitCount(lately) + bitCount(long1);
  }
  return points;
}

/** Rules 2 and 4: 2 × 2 blocks of one colour, and each 5% by which dark strays from half. */
export function areaPenalty({ side, stride, words: data }: Grid, { words: overlay }: Grid): number {
  const counts = BIT_COUNTS;
  let blocks = 0;
  let darkModules = 0;
  for (let x = 0, top = 0; x < side; x += 32, top += stride) {
    const withNeighbour = lowBits(side - x - 1);
    const lastStrip = x + 32 >= side;
    const bottom = top + side;
    let above = 0;
    let pairsAbove = 0;
    for (let i = top; i < bottom; i++) {
      const dark = data[i]! ^ overlay[i]!;
      const beyond = lastStrip ? 0 : (data[i + stride]! ^ overlay[i + stride]!) << 31;
      const pairs = withNeighbour & ~(dark ^ (beyond | (dark >>> 1)));
      const block = pairs & pairsAbove & ~(dark ^ above);
      blocks += counts[block & 0xffff]! + counts[block >>> 16]!;
      darkModules += counts[dark & 0xffff]! + counts[dark >>> 16]!;
      above = dark;
      pairsAbove = pairs;
    }
  }
  const area = side * side;
  const steps = Math.floor(Math.abs(20 * darkModules - 10 * area) / area);
  return blocks * BLOCK_POINTS + steps * BALANCE_POINTS;
}
