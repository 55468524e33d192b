/** Code 39, by ISO/IEC 16388, without the optional check character. */
import type { Widths } from "./bars";

// Wide elements are 3 modules: the standard allows 2 only where a module is over 0.5 mm.
const TWO_WIDE_BARS = "31113 13113 33111 11313 31311 13311 11133 31131 13131 11331".split(" ");
const NO_WIDE_BARS = ["11111"];

/** The characters of a family share their four spaces, and take the patterns of bars in turn. */
const FAMILIES = [
  { characters: "1234567890", spaces: "1311", bars: TWO_WIDE_BARS },
  { characters: "ABCDEFGHIJ", spaces: "1131", bars: TWO_WIDE_BARS },
  { characters: "KLMNOPQRST", spaces: "1113", bars: TWO_WIDE_BARS },
  { characters: "UVWXYZ-. *", spaces: "3111", bars: TWO_WIDE_BARS },
  { characters: "$", spaces: "3331", bars: NO_WIDE_BARS },
  { characters: "/", spaces: "3313", bars: NO_WIDE_BARS },
  { characters: "+", spaces: "3133", bars: NO_WIDE_BARS },
  { characters: "%", spaces: "1333", bars: NO_WIDE_BARS },
];

const PATTERNS = new Map(
  FAMILIES.flatMap(({ characters, spaces, bars }) =>
    bars.map((pattern, i) => [characters.charAt(i), interleave(pattern, spaces)] as const),
  ),
);

const CHARACTER_GAP = "1";

function interleave(bars: string, spaces: string): Widths {
  return Array.from(bars, (bar, i) => bar + spaces.charAt(i)).join("");
}

export function encodeCode39(value: string): Widths {
  return Array.from(`*${value}*`, (character) => PATTERNS.get(character)).join(CHARACTER_GAP);
}
