import fc from "fast-check";
import { expect, test } from "vitest";
import { MM_PER_POINT } from "@/drawing/units";
import { evenMeasure } from "../../test/fakes/device";
import { fitText, LINE_HEIGHT } from "./text-fit";

/** The box is given in points, where a character at 10 pt is 5 wide and a line 12 tall. */
function fit(text, width, height, sizePt = 10, minSizePt = 5) {
  const fitted = fitText(
    {
      text,
      width: width * MM_PER_POINT,
      height: height * MM_PER_POINT,
      sizePt,
      minSizePt,
      bold: false,
    },
    evenMeasure,
  );
  return { ...fitted, lines: fitted.lines.map((line) => line.text) };
}

test.each([
  ["wraps at spaces before it shrinks", "one two three", 35, 24, 10, ["one two", "three"]],
  ["shrinks in half points", "abcdefghij", 43, 50, 8.5, ["abcdefghij"]],
  ["shrinks a code before breaking it", "LSL-77-A-12", 33, 100, 6, ["LSL-77-A-12"]],
  ["breaks a code at its hyphens at the minimum", "LSL-77-A-12", 18, 100, 5, ["LSL-77-", "A-12"]],
  [
    "wraps between CJK characters, but not before a stop",
    "北京市。上海",
    15,
    36,
    10,
    ["北京", "市。上", "海"],
  ],
  [
    "never splits an accent or a joined emoji",
    "e\u0301e\u0301👩‍🔧",
    7.5,
    100,
    5,
    ["e\u0301", "e\u0301", "👩‍🔧"],
  ],
  ["keeps a blank line and inner spaces", "a  b\n\nc", 50, 36, 10, ["a  b", "", "c"]],
])("%s", (_, text, width, height, sizePt, lines) => {
  expect(fit(text, width, height)).toEqual({ sizePt, lines, overflows: false });
});

test("text that does not fit at the minimum overflows there", () => {
  expect(fit("word ".repeat(500_000), 40, 20, 12, 8)).toEqual({
    sizePt: 8,
    lines: ["word word", "word word", "word word"],
    overflows: true,
  });
});

test("the search finds the size that stepping down would, and loses no word", () => {
  const words = fc.array(fc.stringMatching(/^[a-z]{1,8}$/), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(
      words,
      fc.integer({ min: 30, max: 150 }),
      fc.integer({ min: 6, max: 60 }),
      (list, width, height) => {
        const text = list.join(" ");
        const sizes = Array.from({ length: 31 }, (_, step) => 20 - step / 2);
        const fitsAt = (size) => {
          const perLine = Math.floor(width / (size / 2) + 1e-9);
          const lines = text.match(new RegExp(`\\S.{0,${perLine - 1}}(?= |$)`, "g")).length;
          return (
            list.every((word) => word.length <= perLine) &&
            lines * size * LINE_HEIGHT <= height + 1e-9
          );
        };
        const expected = sizes.find(fitsAt);
        fc.pre(expected !== undefined);
        const { sizePt, lines } = fit(text, width, height, 20, 5);
        expect([sizePt, lines.join(" ")]).toEqual([expected, text]);
      },
    ),
  );
});
