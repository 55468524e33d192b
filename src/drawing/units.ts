export const MM_PER_INCH = 25.4;
export const MM_PER_POINT = MM_PER_INCH / 72;

/** A length to the thousandth, which is finer than any printer and short to write. */
export function round3(value: number): number {
  return Math.round(value * 1000) / 1000;
}
