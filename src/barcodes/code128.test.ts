import fc from "fast-check";
import { expect, test } from "vitest";
import { moduleCount } from "./bars";
import { encodeCode128 } from "./code128";

const SETS = { A: /^[ -_]/, B: /^[ -~]/, C: /^\d\d/ };

/** Tries every start, switch and shift among all three sets. */
function fewestSymbols(rest: string, current = ""): number {
  if (rest === "") return 0;
  const costs = Object.entries(SETS).flatMap(([set, pattern]) => {
    if (!pattern.test(rest)) return [];
    const after = rest.replace(pattern, "");
    if (set === current) return [1 + fewestSymbols(after, set)];
    const canShift = ["AB", "BA"].includes(current + set);
    return (canShift ? [set, current] : [set]).map((next) => 2 + fewestSymbols(after, next));
  });
  return Math.min(...costs);
}

test("no choice of code sets is shorter", () => {
  const values = fc.string({ unit: fc.constantFrom(..."01234567Aa"), minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(values, (value) => {
      const checkAndStop = 11 + 13;
      expect(moduleCount(encodeCode128(value))).toBe(11 * fewestSymbols(value) + checkAndStop);
    }),
    { numRuns: 200, examples: [["a123456a"], ["a1234567a"], ["1234a5678"]] },
  );
});
