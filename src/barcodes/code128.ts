/** Code 128, by ISO/IEC 15417, for ASCII 32 to 126. */
import type { Widths } from "./bars";

/** By symbol value, ten to a line. */
const PATTERNS = `
  212222 222122 222221 121223 121322 131222 122213 122312 132212 221213
  221312 231212 112232 122132 122231 113222 123122 123221 223211 221132
  221231 213212 223112 312131 311222 321122 321221 312212 322112 322211
  212123 212321 232121 111323 131123 131321 112313 132113 132311 211313
  231113 231311 112133 112331 132131 113123 113321 133121 313121 211331
  231131 213113 213311 213131 311123 311321 331121 312113 312311 332111
  314111 221411 431111 111224 111422 121124 121421 141122 141221 112214
  112412 122114 122411 142112 142211 241211 221114 413111 241112 134111
  111242 121142 121241 114212 124112 124211 411212 421112 421211 212141
  214121 412121 111143 111341 131141 114113 114311 411113 411311 113141
  114131 311141 411131 211412 211214 211232 2331112`
  .trim()
  .split(/\s+/);

const SWITCH_TO_C = 99;
const SWITCH_TO_B = 100;
const START_B = 104;
const START_C = 105;
const STOP = 106;

export function encodeCode128(value: string): Widths {
  const symbols = shortestSymbols(value);
  const check = symbols.reduce((sum, symbol, position) => sum + symbol * position) % 103;
  return [...symbols, check, STOP].map((symbol) => PATTERNS[symbol]).join("");
}

/**
 * Set B holds every allowed character, so set A and shifts can never shorten a code. What is left
 * to choose is where to use set C, which holds two digits in a symbol.
 */
function shortestSymbols(value: string): number[] {
  const { viaB, viaC } = costsToEnd(value);
  let inC = viaC[0]! < viaB[0]!;
  const symbols = [inC ? START_C : START_B];
  for (let i = 0; i < value.length; i += inC ? 2 : 1) {
    if (inC ? viaB[i]! + 1 < viaC[i]! : viaC[i]! + 1 < viaB[i]!) {
      inC = !inC;
      symbols.push(inC ? SWITCH_TO_C : SWITCH_TO_B);
    }
    symbols.push(inC ? Number(value.slice(i, i + 2)) : value.charCodeAt(i) - 32);
  }
  return symbols;
}

/** The fewest symbols that hold the value from each position on, if the first is of set B or C. */
function costsToEnd(value: string): { viaB: Float32Array; viaC: Float32Array } {
  const viaB = new Float32Array(value.length + 1);
  const viaC = new Float32Array(value.length + 1);
  let digitsAhead = 0;
  for (let i = value.length - 1; i >= 0; i--) {
    const character = value.charAt(i);
    digitsAhead = character >= "0" && character <= "9" ? digitsAhead + 1 : 0;
    viaB[i] = 1 + Math.min(viaB[i + 1]!, viaC[i + 1]! + 1);
    viaC[i] = digitsAhead < 2 ? Infinity : 1 + Math.min(viaC[i + 2]!, viaB[i + 2]! + 1);
  }
  return { viaB, viaC };
}
