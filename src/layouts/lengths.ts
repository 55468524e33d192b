import { MM_PER_INCH } from "@/drawing/units";
import type { Unit } from "./schema";

const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+) ?[/⁄] ?(\d+)$/;
const UNIT_SUFFIX = /\s*(mm|cm|in|["”″])$/i;
const MM_PER: Record<string, number> = { mm: 1, cm: 10 };
const RULER_DIVISIONS = [1, 2, 3, 4, 8, 16, 32];

/** Reads `2.5`, `2,5`, `2 1/2`, `2-1/2` or `2½`, with or without a sign. Null for anything else. */
export function parseNumber(text: string): number | null {
  const signed = text
    .replace(/[¼-¾⅐-⅞]/, " $&")
    .normalize("NFKC")
    .trim();
  const digits = signed.replace(/^[-−+]\s*/, "");
  const [, whole = 0, above, below] = FRACTION.exec(digits) ?? [];
  const value = DECIMAL.test(digits)
    ? Number(digits.replace(",", "."))
    : Number(whole) + Number(above) / Number(below);
  if (!Number.isFinite(value)) return null;
  return /^[-−]/.test(signed) && value !== 0 ? -value : value;
}

/** In millimetres. A unit that is typed after the number wins over `unit`. */
export function parseLength(text: string, unit: Unit): number | null {
  const typedUnit = UNIT_SUFFIX.exec(text.trim())?.[1]?.toLowerCase();
  const value = parseNumber(text.trim().replace(UNIT_SUFFIX, ""));
  return value === null ? null : value * (MM_PER[typedUnit ?? unit] ?? MM_PER_INCH);
}

export function formatNumber(value: number, decimals: number): string {
  return String(Number(value.toFixed(decimals)));
}

/** Inches read as on the box, `2 5/8`, where such a fraction is right to a hundredth of a millimetre. */
export function formatLength(mm: number, unit: Unit): string {
  if (unit === "mm") return formatNumber(mm, 2);
  const inches = mm / MM_PER_INCH;
  const parts = RULER_DIVISIONS.find(
    (count) => Math.abs(Math.round(inches * count) / count - inches) < 0.0004,
  );
  if (!parts || inches < 0) return formatNumber(inches, 3);
  const count = Math.round(inches * parts);
  if (parts === 1) return String(count);
  return `${Math.floor(count / parts) || ""} ${count % parts}/${parts}`.trim();
}
