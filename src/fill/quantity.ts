export type QuantityFault = "empty" | "negative" | "fractional" | "ambiguous" | "not-a-number";

/** The full-width forms of ASCII that Chinese and Japanese keyboards type. */
const FULL_WIDTH = /[\uff01-\uff5e]+/g;

/** Reads a cell as a number of copies, in any of the ways that spreadsheets write whole numbers. */
export function parseQuantity(cell: string): number | QuantityFault {
  const text = expandExponent(cell.trim().replace(FULL_WIDTH, (run) => run.normalize("NFKC")));
  if (text === "") return "empty";
  const match = /^([-−+]?)(\d*)(?:[.,](\d*))?$/.exec(text);
  const [, sign, whole = "", fraction = ""] = match ?? [];
  if (whole + fraction === "") return "not-a-number";
  const count = Number(whole);
  const hasFraction = /[1-9]/.test(fraction);
  if (sign && sign !== "+" && (count > 0 || hasFraction)) return "negative";
  // 1,000 is a thousand in one country and one in the next.
  if (fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) return "ambiguous";
  return hasFraction ? "fractional" : count;
}

/**
 * Rewrites an integer in scientific notation, such as `1.20E+01`, as plain digits. Any other `text`
 * is returned unchanged, including `1E+03`, whose missing digits a spreadsheet may have rounded off.
 */
function expandExponent(text: string): string {
  const match = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(text);
  if (!match) return text;
  const [, leadingDigit, fraction = "", exponent] = match;
  const shift = Number(exponent);
  const isExactInteger = fraction.length >= shift && Number(fraction.slice(shift)) === 0;
  return isExactInteger ? leadingDigit + fraction.slice(0, shift) : text;
}
