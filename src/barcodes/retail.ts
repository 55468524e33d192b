/** EAN and UPC symbols, by ISO/IEC 15420 and the GS1 General Specifications. */
import type { Widths } from "./bars";

/** How many digits each takes, the check digit included. */
export const RETAIL_LENGTHS = { EAN13: 13, EAN8: 8, UPCA: 12, UPCE: 8 };

export type RetailSymbology = keyof typeof RETAIL_LENGTHS;

/** Number set A. Set B is its mirror image, and set C has the same widths but starts on a bar. */
const SET_A = ["3211", "2221", "2122", "1411", "1132", "1231", "1114", "1312", "1213", "3112"];
const SET_B = SET_A.map((widths) => widths.split("").reverse().join(""));

/** A digit that has no bars of its own is told by the sets that six other digits are drawn from. */
const EAN13_SETS = "AAAAAA AABABB AABBAB AABBBA ABAABB ABBAAB ABBBAA ABABAB ABABBA ABBABA".split(
  " ",
);
const UPCE_SETS = "BBBAAA BBABAA BBAABA BBAAAB BABBAA BAABBA BAAABB BABABA BABAAB BAABAB".split(
  " ",
);

const SIDE_GUARD = "111";
const CENTRE_GUARD = "11111";
const UPCE_END_GUARD = "111111";

/** The check digit that belongs after `digits`. */
export function checkDigit(symbology: RetailSymbology, digits: string): string {
  const data = symbology === "UPCE" ? expandUpcE(digits) : digits;
  let sum = 0;
  for (let i = 0; i < data.length; i++) sum += Number(data[i]) * ((data.length - i) % 2 ? 3 : 1);
  return String((10 - (sum % 10)) % 10);
}

/** The 11 UPC-A digits that 7 UPC-E digits stand for. The last says where zeros were left out. */
function expandUpcE(digits: string): string {
  const last = Number(digits[6]);
  if (last <= 2) return `${digits.slice(0, 3)}${last}0000${digits.slice(3, 6)}`;
  if (last <= 4) return `${digits.slice(0, last + 1)}00000${digits.slice(last + 1, 6)}`;
  return `${digits.slice(0, 6)}0000${last}`;
}

export function encodeRetail(symbology: RetailSymbology, value: string): Widths {
  if (symbology === "UPCE") {
    const sets = UPCE_SETS[Number(value[7])];
    // Number system 1 swaps the two sets.
    const mirrored = value[0] === "0" ? "B" : "A";
    return SIDE_GUARD + encodeDigits(value.slice(1, 7), sets, mirrored) + UPCE_END_GUARD;
  }
  const drawn = symbology === "EAN13" ? value.slice(1) : value;
  const sets = symbology === "EAN13" ? EAN13_SETS[Number(value[0])] : undefined;
  const left = encodeDigits(drawn.slice(0, drawn.length / 2), sets);
  const right = encodeDigits(drawn.slice(drawn.length / 2));
  return SIDE_GUARD + left + CENTRE_GUARD + right + SIDE_GUARD;
}

function encodeDigits(digits: string, sets = "", mirrored = "B"): Widths {
  let widths = "";
  for (let i = 0; i < digits.length; i++) {
    widths += (sets[i] === mirrored ? SET_B : SET_A)[Number(digits[i])];
  }
  return widths;
}
