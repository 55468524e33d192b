import fc from "fast-check";
import { encodeQR } from "qr";
import { expect, test } from "vitest";
import { readBack } from "../../../test/scan";
import { encodeQr } from "./encode";
import { emptyGrid, type Grid, isSet, transposed } from "./grid";
import { areaPenalty, columnPenalty } from "./penalty";
import { planQr } from "./plan";
import { segmentOf } from "./segment";
import { type Format, FORMATS } from "./versions";

const MASKS = [0, 1, 2, 3, 4, 5, 6, 7] as const;

function rowsOf(grid: Grid): string[] {
  const indices = Array.from({ length: grid.side }, (_, i) => i);
  return indices.map((y) => indices.map((x) => Number(isSet(grid, x, y))).join(""));
}

/** The code under each mask, from an independent encoder. */
function candidates(value: string, { version, level }: Format): string[][] {
  const ecc = level === "M" ? "medium" : "low";
  return MASKS.map((mask) =>
    encodeQR(value, "raw", { version, ecc, mask, border: 1 })
      .slice(1, -1)
      .map((row) => row.slice(1, -1).map(Number).join("")),
  );
}

/** The four rules, as the standard words them. */
function plainPenalty(rows: string[]): number {
  const columns = rows.map((_, x) => rows.map((row) => row[x]).join(""));
  let points = 0;
  for (const line of [...rows, ...columns]) {
    for (const run of line.match(/0{5,}|1{5,}/g) ?? []) points += 3 + (run.length - 5);
    const finders = `0000${line}0000`.match(/(?<=0000)(?=1011101)|(?=10111010000)/g) ?? [];
    points += 40 * finders.length;
  }
  for (let y = 1; y < rows.length; y++) {
    for (let x = 1; x < rows.length; x++) {
      const block = `${rows[y - 1]?.slice(x - 1, x + 1)}${rows[y]?.slice(x - 1, x + 1)}`;
      if (block === "0000" || block === "1111") points += 3;
    }
  }
  const percentDark = (100 * rows.join("").replaceAll("0", "").length) / rows.length ** 2;
  return points + 10 * Math.floor(Math.abs(percentDark - 50) / 5);
}

function expectBestMask(value: string, format: Format): void {
  const code = encodeQr({ segment: segmentOf(value), format });
  const masked = candidates(value, format);
  const penalties = masked.map(plainPenalty);
  const lowest = Math.min(...penalties);
  expect(rowsOf(code)).toEqual(masked[penalties.indexOf(lowest)]);

  const none = emptyGrid(code.side);
  const lines = columnPenalty(code, none) + columnPenalty(transposed(code), none);
  expect(lines + areaPenalty(code, none)).toBe(lowest);
}

test("the mask with the lowest penalty is chosen", () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1, maxLength: 120, size: "max" }), (value) => {
      expectBestMask(value, planQr(value).format);
    }),
    { examples: [["\0".repeat(60)], ["0".repeat(200)]] },
  );
});

test.each(FORMATS.filter(({ version }) => [1, 7, 12, 32, 36, 39].includes(version)))(
  "version $version at level $level matches another encoder module for module",
  (format) => expectBestMask("Peelwell", format),
);

// Level L is used only for more than version 40 holds at level M.
test.each(FORMATS.filter(({ version, level }) => level === "M" || version >= 36))(
  "version $version at level $level scans when it is full",
  async (format) => {
    const bytes = format.dataCodewords - (format.version < 10 ? 3 : 4);
    const ideographs = Array.from({ length: bytes / 3 }, (_, i) => 0x4e00 + i * 17);
    const value = String.fromCodePoint(...ideographs) + "a".repeat(bytes % 3);
    expect(planQr(value).format).toBe(format);
    expect(await readBack("QR", value)).toEqual([value]);
  },
);

test.each([
  ["0123456789", 34, 1],
  ["0123456789", 432, 9],
  ["AZ $%*+-./:", 20, 1],
  ["AZ $%*+-./:", 262, 9],
  ["az", 14, 1],
  ["az", 180, 9],
])("%j repeated to %i characters fills version %i", async (pattern, capacity, version) => {
  for (const extra of [0, 1]) {
    const value = "".padEnd(capacity + extra, pattern);
    expect(planQr(value).format.version).toBe(version + extra);
    expect(await readBack("QR", value)).toEqual([value]);
  }
});

test("a value that no version holds is refused", () => {
  expect(() => planQr("日".repeat(985))).toThrow(RangeError);
});
