export type QuantityFault = "empty" | "negative" | "fractional" | "ambiguous" | "not-a-number";

/** Reads a cell as a number of copies, in any of the ways that spreadsheets write whole numbers. */
export function parseQuantity(cell: string): number | QuantityFault {
  const text = cell.trim();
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
