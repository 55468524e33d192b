import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { customLayout, stockLayout } from "../../test/builders";
import { excessOf } from "./fit";
import { checkDraft, draftOf, fieldText, withPage, withText, withUnit } from "./layout-draft";
import { searchLayouts } from "./layout-search";
import { layoutSections } from "./layout-sections";
import { formatLength, parseLength } from "./lengths";
import { layoutSchema } from "./schema";
import { STOCK } from "./stock";

const typed = (values, draft = draftOf(customLayout())) =>
  Object.entries(values).reduce((next, [field, text]) => withText(next, field, text), draft);
const idsFor = (query) => searchLayouts(STOCK, query).map(({ layout }) => layout.id);

describe("the catalogue", () => {
  test("has 87 sizes and 614 codes, each of which fits its page", () => {
    expect(STOCK.filter(({ codes }) => codes.length > 0)).toHaveLength(87);
    expect(STOCK.flatMap(({ codes }) => codes)).toHaveLength(614);
    expect(STOCK.flatMap(({ layout }) => excessOf(layoutSchema.parse(layout)))).toEqual([]);
  });

  test("finds every entry by each of its codes, and first when the brand is given", () => {
    for (const { layout, codes } of STOCK) {
      for (const { brand, code } of codes) {
        expect(idsFor(code), code).toContain(layout.id);
        expect(idsFor(`${brand} ${code}`)[0], `${brand} ${code}`).toBe(layout.id);
      }
    }
  });

  test("keeps the ids that projects have stored", async () => {
    await expect(STOCK.map(({ layout }) => `${layout.id}\n`).join("")).toMatchFileSnapshot(
      "../../test/samples/layout-ids.txt",
    );
  });

  test.each([
    ["5160", "letter-30"],
    ["avery l7160", "a4-21"],
    ["L 7160", "a4-21"],
    ["avery5160 labels", "letter-30"],
    ["7160", "a4-21"],
    ["DK11209", "brother-dk-11209"],
    ["63,5 x 38,1", "a4-21"],
    ["38x21mm", "a4-65"],
    ['1" x 2-5/8"', "letter-30"],
    ["4x6", "single-4x6"],
    ["4 by 6 inches", "single-4x6"],
    ["a4 65", "a4-65"],
    ["L7160-100", "a4-21"],
    ["Avery Template 5160 Easy Peel", "letter-30"],
    ["30-up", "letter-30"],
    ["05160", "letter-30"],
    ["5160/8160", "letter-30"],
    ["HERMA Nr. 4677", "a4-21"],
    ["L7160 63.5 x 38.1", "a4-21"],
    ["address labels 1 x 2 5/8 in", "letter-30"],
  ])("%j finds %s first", (query, id) => {
    expect(idsFor(query)[0]).toBe(id);
  });

  test.each([
    ["70 x 36", { labelWmm: 70, labelHmm: 36 }],
    ["40 mm round", { labelWmm: 40, shape: "round" }],
    ["Ø 40", { labelWmm: 40, shape: "round" }],
    ['1.5" round', { labelWmm: 38.1, shape: "round" }],
    ["2 1/2", { labelWmm: 63.5, shape: "round" }],
  ])("%j finds the closest size first", (query, expected) => {
    expect(searchLayouts(STOCK, query)[0].layout).toMatchObject(expected);
  });

  test("keeps brands apart", () => {
    expect(idsFor("herma 5160")).not.toContain("letter-30");
    expect(idsFor("no such thing")).toEqual([]);
  });

  test.each([
    ["a4", "a4-21"],
    ["letter", "letter-30"],
  ])("lists the nine built-in layouts with %s on top", (paper, first) => {
    const listed = layoutSections({ query: "", custom: [], usedIds: new Set(), paper }).flatMap(
      ({ matches }) => matches,
    );
    expect([listed.length, listed[0].layout.id]).toEqual([9, first]);
  });
});

describe("lengths", () => {
  test.each([
    ["63,5", "mm", 63.5],
    [".5", "in", 12.7],
    ["2 5/8", "in", 66.675],
    ["2⅝", "in", 66.675],
    ['1/2"', "mm", 12.7],
    ["2 cm", "in", 20],
  ])("%j in %s is %d mm", (text, unit, mm) => {
    expect(parseLength(text, unit)).toBeCloseTo(mm, 9);
  });

  test.each(["", "abc", "1,2,3", "1/0", "1e3", "2 5", "12abc"])("%j is no length", (text) => {
    expect(parseLength(text, "mm")).toBeNull();
  });

  test("what is shown reads back within 0.015 mm", () => {
    fc.assert(
      fc.property(fc.nat(3_000_000), fc.constantFrom("mm", "in"), (tenThousandths, unit) => {
        const mm = tenThousandths / 10_000;
        expect(Math.abs(parseLength(formatLength(mm, unit), unit) - mm)).toBeLessThan(0.015);
      }),
    );
  });
});

describe("a custom layout", () => {
  test("that is too wide says by how much, and an exact fit passes", () => {
    const wide = typed({
      cols: "7",
      labelWmm: "25.4",
      gapX: "2,5",
      marginLeft: "9",
      marginRight: "9",
    });
    expect(checkDraft(wide)).toEqual({
      canSave: false,
      excess: [{ way: "wide", byMm: expect.closeTo(0.8, 6) }],
    });
    const exact = {
      cols: "2",
      labelWmm: "88.9mm",
      gapX: "",
      marginLeft: "3/4",
      marginRight: "3/4",
    };
    expect(checkDraft(typed(exact, draftOf(stockLayout("letter-10"))))).toEqual({
      canSave: true,
      excess: [],
    });
  });

  test.each([{ labelWmm: "0" }, { gapX: "-1" }, { cols: "1.5" }, { rows: "" }, { labelHmm: "x" }])(
    "with %j cannot be saved",
    (values) => {
      expect(checkDraft(withUnit(typed(values), "in")).canSave).toBe(false);
    },
  );

  test("loses nothing to a change of unit", () => {
    const there = withUnit(typed({ labelWmm: "60.123" }), "in");
    expect(fieldText(there, "labelWmm")).toBe("2.367");
    expect(withUnit(there, "mm").layout.labelWmm).toBe(60.123);
  });

  test("keeps its grid when the page is switched to a roll and back", () => {
    const draft = draftOf(customLayout());
    expect(withPage(withPage(draft, "roll"), "a4").layout).toEqual(draft.layout);
  });

  test("for a roll has the label for its page", () => {
    const roll = typed(
      { labelWmm: "40", labelHmm: "30" },
      withPage(draftOf(customLayout()), "roll"),
    );
    expect(roll.layout).toMatchObject({
      pageWmm: 40,
      pageHmm: 30,
      cols: 1,
      rows: 1,
      marginLeft: 0,
    });
    expect(draftOf(roll.layout).page).toBe("roll");
  });
});
