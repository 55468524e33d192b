/**
 * A square of modules at one bit each, so that one operation works on 32 of them. It is cut into
 * upright strips, 32 columns wide. A word is one row of one strip, with its leftmost module in the
 * lowest bit, and the words of a strip follow each other from top to bottom.
 */
export interface Grid {
  side: number;
  /** Words per strip: the side, rounded up to a multiple of 32. */
  stride: number;
  words: Int32Array;
}

export function emptyGrid(side: number): Grid {
  const strips = Math.ceil(side / 32);
  const stride = strips * 32;
  return { side, stride, words: new Int32Array(strips * stride) };
}

/** Which bit of the grid holds a module, counted through all of its words. */
export function bitIndex(grid: Grid, x: number, y: number): number {
  return ((x >> 5) * grid.stride + y) * 32 + (x & 31);
}

export function isSet(grid: Grid, x: number, y: number): boolean {
  return (grid.words[bitIndex(grid, x, y) >> 5]! & (1 << (x & 31))) !== 0;
}

export function setModule(grid: Grid, x: number, y: number): void {
  grid.words[bitIndex(grid, x, y) >> 5]! |= 1 << (x & 31);
}

/** A copy whose rows are the grid's columns. */
export function transposed({ side, stride, words }: Grid): Grid {
  const result = emptyGrid(side);
  for (let x = 0; x < side; x += 32) {
    for (let y = 0; y < side; y += 32) {
      const from = (x >> 5) * stride + y;
      const to = (y >> 5) * stride + x;
      result.words.set(words.subarray(from, from + 32), to);
      transposeTile(result.words, to);
    }
  }
  return result;
}

/** Swaps two opposite quarters of a 32 × 32 tile, then does the same within every quarter. */
function transposeTile(words: Int32Array, start: number): void {
  const end = start + 32;
  for (let half = 16, left = 0xffff; half > 0; half >>= 1, left ^= left << half) {
    for (let i = start; i < end; i = (i + half + 1) & ~half) {
      const upper = words[i]!;
      const lower = words[i + half]!;
      const differing = ((upper >>> half) ^ lower) & left;
      words[i] = upper ^ (differing << half);
      words[i + half] = lower ^ differing;
    }
  }
}
