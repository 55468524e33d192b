import { bitLength, type Segment, segmentOf } from "./segment";
import { type Format, FORMATS } from "./versions";

/** What a code will hold and how large it will be, which is known without encoding it. */
export interface QrPlan {
  segment: Segment;
  format: Format;
}

const ROOMIEST = FORMATS.reduce((a, b) => (b.dataCodewords > a.dataCodewords ? b : a));

export function planQr(value: string): QrPlan {
  const segment = segmentOf(value);
  const format = FORMATS.find((candidate) => excessIn(candidate, segment) <= 0);
  if (!format) throw new RangeError("The value does not fit in a QR code.");
  return { segment, format };
}

/** By how many bytes the value overflows the largest code. It fits unless this is positive. */
export function excessBytes(value: string): number {
  return excessIn(ROOMIEST, segmentOf(value));
}

function excessIn(format: Format, segment: Segment): number {
  return Math.ceil(bitLength(segment, format.version) / 8) - format.dataCodewords;
}
