import type { Numbering } from "./schema";

/** The text of label `index`, counted from 0. A minus sign goes before the zeros. */
export function numberAt({ start, step, pad, prefix, suffix }: Numbering, index: number): string {
  // Serial numbers can pass the last integer that a float holds exactly.
  const value = BigInt(start) + BigInt(index) * BigInt(step);
  const digits = String(value < 0 ? -value : value).padStart(pad, "0");
  return `${prefix}${value < 0 ? "-" : ""}${digits}${suffix}`;
}

/** The first two and the last: "BOX-01, BOX-02 … BOX-12". */
export function numberingSample(numbering: Numbering): string {
  const { count } = numbering;
  const first = Array.from({ length: count > 3 ? 2 : count }, (_, index) =>
    numberAt(numbering, index),
  );
  return first.join(", ") + (count > 3 ? ` … ${numberAt(numbering, count - 1)}` : "");
}
