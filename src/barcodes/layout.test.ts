import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { Box } from "@/drawing/geometry";
import type { Mark, TextMark } from "@/drawing/marks";
import { readBack, strokedBoxes } from "../../test/scan";
import { layOutBarcode, MIN_MODULE_MM } from "./layout";
import { checkDigit, type RetailSymbology } from "./retail";
import { SYMBOLOGIES, type Symbology } from "./symbology";
import { barcodeFault } from "./validate";

const SLACK = 1e-9;

const VALUES: Record<Symbology, fc.Arbitrary<string>> = {
  EAN13: retailValues("EAN13", /^\d{12}$/),
  EAN8: retailValues("EAN8", /^\d{7}$/),
  UPCA: retailValues("UPCA", /^\d{11}$/),
  UPCE: retailValues("UPCE", /^[01]\d{6}$/),
  CODE128: fc.stringMatching(/^([ -~]{1,4}|\d{1,7}){1,8}$/),
  CODE39: fc.stringMatching(/^[A-Z0-9 .$/+%-]{1,30}$/),
  QR: fc.oneof(
    fc.stringMatching(/^\d{1,90}$/),
    fc.stringMatching(/^[A-Z0-9 $%*+./:-]{1,60}$/),
    fc.string(),
    fc.string({ unit: "grapheme" }),
  ),
};

function retailValues(symbology: RetailSymbology, pattern: RegExp): fc.Arbitrary<string> {
  return fc.stringMatching(pattern).map((digits) => digits + checkDigit(symbology, digits));
}

function layOut(symbology: Symbology, value: string, width: number, height = 20, showText = true) {
  return layOutBarcode({ symbology, value, width, height, showText }, (text) => 0.7 * text.length);
}

function texts(marks: Mark[]): TextMark[] {
  return marks.filter((mark) => mark.kind === "text");
}

function inkOf({ text, x, y, width, size }: TextMark): Box {
  const descent = /^\d+$/.test(text) ? 0.02 : 0.24;
  return { x, y: y - 0.8 * size, width, height: (0.8 + descent) * size };
}

function overlap(a: Box, b: Box): boolean {
  return (
    a.x + SLACK < b.x + b.width &&
    b.x + SLACK < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

function edges(boxes: Box[]) {
  return {
    left: Math.min(...boxes.map((box) => box.x)),
    top: Math.min(...boxes.map((box) => box.y)),
    right: Math.max(...boxes.map((box) => box.x + box.width)),
    bottom: Math.max(...boxes.map((box) => box.y + box.height)),
  };
}

describe.each(SYMBOLOGIES)("%s", (symbology) => {
  const values = VALUES[symbology].filter((value) => value.trim() !== "");

  test("scans as its value", async () => {
    await fc.assert(
      fc.asyncProperty(values, async (value) => {
        expect(barcodeFault(symbology, value)).toBeNull();
        expect(await readBack(symbology, value)).toEqual([
          symbology === "UPCA" ? `0${value}` : value,
        ]);
      }),
    );
  });

  test("stays inside a box of any shape, with its text clear of the bars", () => {
    const lengths = fc.integer({ min: 1, max: 3000 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(values, lengths, lengths, fc.boolean(), (value, width, height, showText) => {
        const marks = layOut(symbology, value, width, height, showText).marks();
        const bars = strokedBoxes(marks);
        const captions = texts(marks).map(inkOf);
        const { left, top, right, bottom } = edges([...bars, ...captions]);
        expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThan(-SLACK);
        expect(Math.min(...bars.map((bar) => bar.height))).toBeGreaterThan(0);
        for (const text of captions) expect(bars.filter((bar) => overlap(bar, text))).toEqual([]);
      }),
    );
  });
});

test("every Code 128 data symbol scans", async () => {
  for (let first = 0; first < 100; first += 20) {
    const value = Array.from({ length: 20 }, (_, i) => String(first + i).padStart(2, "0")).join("");
    expect(await readBack("CODE128", value)).toEqual([value]);
  }
});

test.each<[Symbology, string]>([
  ["CODE128", "0001E5"],
  ["CODE39", "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%"],
  ["QR", "Привет € 日本"],
  ["QR", "Ann\r\nCafé 😀"],
])("%s %j scans unchanged", async (symbology, value) => {
  expect(await readBack(symbology, value)).toEqual([value]);
});

test.each<[Symbology, string, number, number]>([
  ["EAN13", "4006381333931", 11, 7],
  ["EAN8", "96385074", 7, 7],
  ["UPCA", "036000291452", 9, 9],
  ["UPCE", "04252614", 9, 7],
  ["CODE128", "A123", 10, 10],
  ["CODE39", "A123", 10, 10],
  ["QR", "A123", 4, 4],
])("%s %s leaves %i and %i modules clear", (symbology, value, before, after) => {
  const { moduleMm, marks } = layOut(symbology, value, 40, 40);
  const { left, right } = edges(strokedBoxes(marks()));
  expect(left / moduleMm).toBeCloseTo(before);
  expect((40 - right) / moduleMm).toBeCloseTo(after);
});

test.each<[Symbology, string, number]>([
  ["EAN13", "4 006381 333931", 6],
  ["EAN8", "9638 5074", 6],
  ["UPCA", "0 36000 29145 2", 10],
  ["UPCE", "0 425261 4", 5],
])("%s reads %s between %i long bars", (symbology, grouped, longBars) => {
  const value = grouped.replaceAll(" ", "");
  const marks = layOut(symbology, value, 40).marks();
  const heights = strokedBoxes(marks).map((bar) => bar.height);
  expect(texts(marks).map(({ text }) => text)).toEqual(grouped.split(" "));
  expect(heights.filter((height) => height === Math.max(...heights))).toHaveLength(longBars);

  const bare = layOut(symbology, value, 40, 20, false).marks();
  expect(texts(bare)).toEqual([]);
  for (const bar of strokedBoxes(bare)) expect(bar.height).toBeCloseTo(20);
});

test("a caption is centred, and shrinks to the width of the bars", () => {
  const marks = layOut("CODE128", "12".repeat(30), 90).marks();
  const { left, right } = edges(strokedBoxes(marks));
  expect(texts(marks)).toMatchObject([
    { x: expect.closeTo(left), width: expect.closeTo(right - left) },
  ]);
});

test("a QR code takes the shorter side, is centred and has no caption", () => {
  const { moduleMm, marks } = layOut("QR", "A123", 49, 29);
  expect(moduleMm).toBe(1);
  expect(edges(strokedBoxes(marks()))).toEqual({ left: 14, top: 4, right: 35, bottom: 25 });
  expect(texts(marks())).toEqual([]);
});

test.each([
  ["SKU-000001", 45, false],
  ["SKU-000001", 25, true],
  ["A1", 40, false],
  ["ABCDEFGHIJKLMNOPQRST", 40, true],
])("Code 128 %s at %i mm has thin bars: %s", (value, width, thin) => {
  const { moduleMm, enoughWidthMm } = layOut("CODE128", value, width);
  expect(moduleMm < MIN_MODULE_MM).toBe(thin);
  expect(layOut("CODE128", value, enoughWidthMm).moduleMm).toBe(MIN_MODULE_MM);
});

test("a box with no area gets no marks", () => {
  expect(layOut("EAN8", "96385074", 0).marks()).toEqual([]);
  expect(layOut("EAN8", "96385074", 40, 0).marks()).toEqual([]);
});
