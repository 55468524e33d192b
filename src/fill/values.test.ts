import fc from "fast-check";
import { expect, test } from "vitest";
import { listFill, project } from "../../test/builders";
import { numberAt, numberingSample } from "./numbering";
import { compileText } from "./placeholders";
import { parseQuantity } from "./quantity";
import { isChosen, withChoice } from "./row-choice";

test.each([
  ["2", 2],
  [" 02 ", 2],
  ["2.0", 2],
  ["2,00", 2],
  ["+3", 3],
  ["0", 0],
  ["-0", 0],
  ["0.000", 0],
  ["", "empty"],
  ["-1", "negative"],
  ["1.5", "fractional"],
  ["0,5", "fractional"],
  ["1,000", "ambiguous"],
  ["1.250", "ambiguous"],
  ["two", "not-a-number"],
  ["１２", 12],
  ["2²", "not-a-number"],
  ["2E+00", 2],
  ["1,20E+01", 12],
  ["1.25E+01", "not-a-number"],
  ["1e3", "not-a-number"],
])("the quantity %j is %j", (cell, expected) => {
  expect(parseQuantity(cell)).toBe(expected);
});

test("numbers are padded after the sign, and stay exact past 2^53", () => {
  const series = { start: 1, step: -2, count: 3, pad: 3, prefix: "#", suffix: "a" };
  expect(numberingSample(series)).toBe("#001a, #-001a, #-003a");
  expect(numberAt({ ...series, start: Number.MAX_SAFE_INTEGER, step: 1 }, 2)).toBe(
    "#9007199254740993a",
  );
});

test.each([
  ["{a}\n{empty}\n{ A }", "Ann\nAnn"],
  ["{a}\n\n{a}", "Ann\n\nAnn"],
  ["{a} {empty} Lee", "Ann Lee"],
  ["{braces} {Prise}", "{a} $& {Prise}"],
])("%j is filled as %j", (text, expected) => {
  expect(compileText(text)((key) => ({ a: "Ann", empty: "", braces: "{a} $&" })[key])).toBe(
    expected,
  );
});

test("the choice of rows follows every change", () => {
  const rows = Array.from({ length: 12 }, (_, index) => index + 2);
  const changes = fc.array(fc.tuple(fc.subarray(rows), fc.boolean()));
  fc.assert(
    fc.property(changes, (steps) => {
      let { list } = project({ fill: listFill([["a"], ...rows.map(() => ["x"])]) }).fill;
      for (const [some, chosen] of steps) list = withChoice(list, some, chosen);
      const expected = rows.map(
        (row) => steps.findLast(([some]) => some.includes(row))?.[1] ?? true,
      );
      expect(rows.map((row) => isChosen(list, row))).toEqual(expected);
    }),
  );
});
