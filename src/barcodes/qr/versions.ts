/** The sizes and capacities of QR codes, by ISO/IEC 18004. */

/** Error correction: M restores about 15% of a damaged code, and L about 7%. */
export type Level = "M" | "L";

/** One version at one level. */
export interface Format {
  version: number;
  level: Level;
  dataCodewords: number;
  blocks: number;
  /** How many error correction codewords follow each block. */
  checksPerBlock: number;
}

const BLOCKS = {
  M: Uint8Array.from([
    1, 1, 1, 2, 2, 4, 4, 4, 5, 5, 5, 8, 9, 9, 10, 10, 11, 13, 14, 16, 17, 17, 18, 20, 21, 23, 25,
    26, 28, 29, 31, 33, 35, 37, 38, 40, 43, 45, 47, 49,
  ]),
  L: Uint8Array.from([
    1, 1, 1, 1, 1, 2, 2, 2, 2, 4, 4, 4, 4, 4, 6, 6, 6, 6, 7, 8, 8, 9, 9, 10, 12, 12, 12, 13, 14, 15,
    16, 17, 18, 19, 19, 20, 21, 22, 24, 25,
  ]),
};

const CHECKS_PER_BLOCK = {
  M: [
    10, 16, 26, 18, 24, 16, 18, 22, 22, 26, 30, 22, 22, 24, 24, 28, 28, 26, 26, 26, 26, 28, 28, 28,
    28, 28, 28, 28, 28, 28, 28, 28, 28, 28, 28, 28, 28, 28, 28, 28,
  ],
  L: [
    7, 10, 15, 20, 26, 18, 20, 24, 30, 18, 20, 24, 26, 30, 22, 24, 28, 30, 28, 28, 28, 28, 30, 30,
    26, 28, 30, 30, 30, 30, 30, 30, 30, 30, 30, 30, 30, 30, 30, 30,
  ],
};

/** In order of preference: every version at level M comes before any at level L. */
export const FORMATS: readonly Format[] = [...formatsAt("M"), ...formatsAt("L")];

function formatsAt(level: Level): Format[] {
  return CHECKS_PER_BLOCK[level].map((checksPerBlock, index) => {
    const version = index + 1;
    const blocks = BLOCKS[level][index]!;
    const dataCodewords = (dataModules(version) >> 3) - blocks * checksPerBlock;
    return { version, level, dataCodewords, blocks, checksPerBlock };
  });
}

export function sideOf(version: number): number {
  return 17 + 4 * version;
}

/** The rows, and equally the columns, on which alignment patterns are centred. */
export function alignmentCentres(version: number): number[] {
  const count = alignmentsPerSide(version);
  const last = sideOf(version) - 7;
  // The standard's table follows this rule for every version but one.
  const step = version === 32 ? 26 : 2 * Math.ceil((last - 6) / (count - 1) / 2);
  return Array.from({ length: count }, (_, i) => (i === 0 ? 6 : last - (count - 1 - i) * step));
}

function alignmentsPerSide(version: number): number {
  return version === 1 ? 0 : Math.floor(version / 7) + 2;
}

/** How many modules the fixed patterns leave free. */
export function dataModules(version: number): number {
  const side = sideOf(version);
  const perSide = alignmentsPerSide(version);
  const finders = 3 * 64;
  const timing = 2 * (side - 16);
  // Three corners have none, and those on a timing line share 5 modules with it.
  const alignment = version === 1 ? 0 : 25 * (perSide ** 2 - 3) - 2 * 5 * (perSide - 2);
  const information = version < 7 ? 31 : 67;
  return side ** 2 - finders - timing - alignment - information;
}
