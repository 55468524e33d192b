import { excessBytes } from "./qr/plan";
import { checkDigit, RETAIL_LENGTHS, type RetailSymbology } from "./retail";
import { isRetail, type Symbology } from "./symbology";

export type BarcodeFault =
  | { kind: "empty" }
  /** A spreadsheet rounded a long number, so its last digits are lost. */
  | { kind: "exponent"; value: string }
  | { kind: "bad-character"; character: string }
  | { kind: "lower-case" }
  /** Half of a surrogate pair, which has no UTF-8 form. */
  | { kind: "broken-character" }
  | { kind: "wrong-length"; length: number; expected: number }
  | { kind: "wrong-first-digit" }
  /** The value is right once `digit` is appended. */
  | { kind: "missing-check-digit"; digit: string }
  /** `digit` is the right one. */
  | { kind: "wrong-check-digit"; digit: string }
  | { kind: "too-long"; length: number; max: number }
  | { kind: "too-many-bytes"; excess: number };

const MAX_QR_CHARACTERS = 1000;

/** With more letters than this, the thinnest bars that scan are already wider than a sheet. */
const MAX_BAR_CHARACTERS = 80;

/** Spreadsheets always write the plus sign, which tells their damage from a code like 0001E5. */
const EXPONENT = /^\d(?:[.,]\d+)?E\+\d+$/i;

/** Why `value` can't be drawn in this symbology, or null if it can. */
export function barcodeFault(symbology: Symbology, value: string): BarcodeFault | null {
  const trimmed = value.trim();
  if (trimmed === "") return { kind: "empty" };
  if (EXPONENT.test(trimmed)) return { kind: "exponent", value: trimmed };
  switch (symbology) {
    case "QR":
      return qrFault(value);
    case "CODE128":
      return characterFault(value, /[^ -~]/u) ?? lengthFault(value, MAX_BAR_CHARACTERS);
    case "CODE39":
      return code39Fault(value) ?? lengthFault(value, MAX_BAR_CHARACTERS);
    default:
      return characterFault(value, /[^0-9]/u) ?? retailFault(symbology, value);
  }
}

/** Removes the spaces and hyphens that group an EAN, UPC or ISBN. Other symbologies keep `value`. */
export function removeDigitSeparators(symbology: Symbology, value: string): string {
  return isRetail(symbology) ? value.trim().replace(/(\d)[ \u00a0-](?=\d)/g, "$1") : value;
}

/** Returns the retail symbology in which `digits` is complete and valid, if any. */
export function findRetailSymbology(digits: string): Symbology | undefined {
  const candidates = ["EAN13", "UPCA", "EAN8"] as const;
  return candidates.find((symbology) => barcodeFault(symbology, digits) === null);
}

function characterFault(value: string, forbidden: RegExp): BarcodeFault | null {
  const match = forbidden.exec(value);
  return match && { kind: "bad-character", character: match[0] };
}

function lengthFault(value: string, max: number): BarcodeFault | null {
  if (value.length <= max) return null;
  const { length } = Array.from(value);
  return length > max ? { kind: "too-long", length, max } : null;
}

function code39Fault(value: string): BarcodeFault | null {
  const fault = characterFault(value, /[^A-Za-z0-9 .$/+%-]/u);
  return fault ?? (/[a-z]/.test(value) ? { kind: "lower-case" } : null);
}

function qrFault(value: string): BarcodeFault | null {
  // With the u flag a whole pair is one character, outside this range.
  if (/[\ud800-\udfff]/u.test(value)) return { kind: "broken-character" };
  const tooLong = lengthFault(value, MAX_QR_CHARACTERS);
  if (tooLong) return tooLong;
  const excess = excessBytes(value);
  return excess > 0 ? { kind: "too-many-bytes", excess } : null;
}

function retailFault(symbology: RetailSymbology, digits: string): BarcodeFault | null {
  const { length } = digits;
  const expected = RETAIL_LENGTHS[symbology];
  if (length !== expected && length !== expected - 1) {
    return { kind: "wrong-length", length, expected };
  }
  if (symbology === "UPCE" && !/^[01]/.test(digits)) return { kind: "wrong-first-digit" };
  const digit = checkDigit(symbology, digits.slice(0, expected - 1));
  if (length < expected) return { kind: "missing-check-digit", digit };
  return digits.endsWith(digit) ? null : { kind: "wrong-check-digit", digit };
}
