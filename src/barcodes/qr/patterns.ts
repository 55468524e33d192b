/** The parts of a QR code that carry no data. */
import { emptyGrid, type Grid, setModule } from "./grid";
import { alignmentCentres, type Level, sideOf } from "./versions";

/** Which rings are dark, from the centre out. A finder's last ring parts it from the data. */
const FINDER_RINGS = [true, true, false, true, false];
const ALIGNMENT_RINGS = [true, false, true];

const TIMING_LINE = 6;
const FORMAT_LINE = 8;

const FORMAT_BITS = 15;
const FORMAT_GENERATOR = 0x537;
const FORMAT_MASK = 0x5412;
const LEVEL_INDICATORS = { M: 0, L: 1 };

const VERSION_BITS = 18;
const VERSION_GENERATOR = 0x1f25;

interface FixedPatterns {
  dark: Grid;
  /** Every module that data must avoid, those kept for the format information included. */
  reserved: Grid;
}

export function fixedPatterns(version: number): FixedPatterns {
  const side = sideOf(version);
  const patterns = { dark: emptyGrid(side), reserved: emptyGrid(side) };
  drawTarget(patterns, 3, 3, FINDER_RINGS);
  drawTarget(patterns, side - 4, 3, FINDER_RINGS);
  for (let i = 8; i < side - 8; i++) drawMirrored(patterns, i, TIMING_LINE, i % 2 === 0);

  const centres = alignmentCentres(version);
  for (const x of centres) {
    for (const y of centres.filter((centre) => centre <= x)) {
      const onFinder = y === TIMING_LINE && (x === TIMING_LINE || x === side - 7);
      if (!onFinder) drawTarget(patterns, x, y, ALIGNMENT_RINGS);
    }
  }

  if (version >= 7) {
    const bits = withBchCheck(version, VERSION_GENERATOR);
    for (let i = 0; i < VERSION_BITS; i++) {
      drawMirrored(patterns, side - 11 + (i % 3), Math.floor(i / 3), ((bits >> i) & 1) === 1);
    }
  }
  drawFormatBits(patterns.reserved, 2 ** FORMAT_BITS - 1);
  return patterns;
}

export function drawFormatInformation(grid: Grid, level: Level, mask: number): void {
  const bits = withBchCheck((LEVEL_INDICATORS[level] << 3) | mask, FORMAT_GENERATOR);
  drawFormatBits(grid, bits ^ FORMAT_MASK);
}

/** One copy bends round the top left finder, and the other two finders share the second. */
function drawFormatBits(grid: Grid, bits: number): void {
  const { side } = grid;
  for (let i = 0; i < FORMAT_BITS; i++) {
    if (((bits >> i) & 1) === 0) continue;
    if (i < 8) {
      setModule(grid, FORMAT_LINE, skippingTiming(i));
      setModule(grid, side - 1 - i, FORMAT_LINE);
    } else {
      setModule(grid, skippingTiming(FORMAT_BITS - 1 - i), FORMAT_LINE);
      setModule(grid, FORMAT_LINE, side - FORMAT_BITS + i);
    }
  }
  // This one is dark in every code.
  setModule(grid, FORMAT_LINE, side - 8);
}

/** The row or column that is `index`th when the timing line is not counted. */
export function skippingTiming(index: number): number {
  return index < TIMING_LINE ? index : index + 1;
}

/** Concentric squares, cut off at the edge of the code. */
function drawTarget(patterns: FixedPatterns, cx: number, cy: number, rings: boolean[]): void {
  const reach = rings.length - 1;
  const last = patterns.dark.side - 1;
  for (let y = Math.max(cy - reach, 0); y <= Math.min(cy + reach, last); y++) {
    for (let x = Math.max(cx - reach, 0); x <= Math.min(cx + reach, last); x++) {
      const ring = Math.max(Math.abs(x - cx), Math.abs(y - cy));
      drawMirrored(patterns, x, y, rings[ring] === true);
    }
  }
}

/** The fixed patterns are symmetric about the diagonal, so each module is drawn on both sides. */
function drawMirrored(patterns: FixedPatterns, x: number, y: number, dark: boolean): void {
  setModule(patterns.reserved, x, y);
  setModule(patterns.reserved, y, x);
  if (!dark) return;
  setModule(patterns.dark, x, y);
  setModule(patterns.dark, y, x);
}

function withBchCheck(value: number, generator: number): number {
  const shifted = value << (31 - Math.clz32(generator));
  let remainder = shifted;
  while (Math.clz32(remainder) <= Math.clz32(generator)) {
    remainder ^= generator << (Math.clz32(generator) - Math.clz32(remainder));
  }
  return shifted | remainder;
}
