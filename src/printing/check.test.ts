import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { Cancelled, createPace } from "@/base/pace";
import { INKS } from "@/drawing/inks";
import { barcode, element, listFill, numberingFill, project, text } from "../../test/builders";
import { check, leaves, linesOf, SCENE } from "../../test/jobs";
import { checkLabels, composeFirstLabels } from "./check";
import { contentOf } from "./job";

const withText = (content, rest?) => project({ elements: [text(content, [2, 2, 62, 21], rest)] });
const counted = (content) =>
  project({
    elements: [text(content, [2, 2, 62, 21])],
    fill: listFill([["Qty"]], { qtyColumn: "Qty" }),
  });
const sample = (name) => readFileSync(`test/samples/lists/${name}.csv`);
const saying = (words) => expect.stringContaining(words);

describe("one list, saved six ways", () => {
  const address = counted("{Name}\n{Street}\n{Flat}\n{City} {Zip}");
  const ada = ["Ada Quill", "12 Mill Lane", "Boston 02108"];

  test.each(["clean", "excel-semicolons", "title-and-footer", "typed-by-hand", "unicode-text"])(
    "%s gives the three labels",
    async (name) => {
      const { lines } = await check(address, sample(name));
      expect(lines).toEqual([ada, ada, ["Jörg Bäcker", "4 Quay, North", "Flat 3", "Newark 07102"]]);
    },
  );

  test("the title and the footer are listed", async () => {
    const { problems } = await check(address, sample("title-and-footer"));
    expect(problems).toMatchObject([
      { row: 1, message: saying("Spring mailing") },
      { row: 7, message: saying("2 records") },
    ]);
  });

  test("a row that is not UTF-8 is left out, with the cure", async () => {
    expect(await check(address, sample("not-utf8"))).toMatchObject({
      lines: [ada, ada],
      problems: [{ row: 3, message: saying("CSV UTF-8") }],
    });
  });
});

describe("lists", () => {
  test.each([
    ["an empty field leaves no hole", "{a}\n{b}\n{c}", "a,b,c\nAnn, ,Boston", ["Ann", "Boston"]],
    ["a byte-order mark spoils no header", "{Barcode}", "\ufeffBarcode,Name\n12,Tea", ["12"]],
    ["an empty first field leaves no comma", "{a}, {b} {c}", "a,b,c\n,TX,733", ["TX 733"]],
    [
      "an empty field leaves no space before a comma",
      "{a} {b}, {c}",
      "a,b,c\nQuay,,Bath",
      ["Quay, Bath"],
    ],
    ["empty last fields leave no comma", "{a}, {b} {c}", "a,b,c\nAustin,,", ["Austin"]],
    ["a line of empty fields and commas is dropped", "{a}\n{b}, {c}", "a,b,c\nBo,,", ["Bo"]],
    ["a postcode keeps its zero", "{zip}", "zip\n03301", ["03301"]],
    ["markup and braces print as typed", "{a}", "a,b\n<b>{b}</b>,x", ["<b>{b}</b>"]],
    [
      "any word can name a column",
      "{__proto__} {constructor}",
      "__proto__,constructor\nx,y",
      ["x y"],
    ],
  ])("%s", async (_, content, csv, lines) => {
    expect(await check(withText(content), csv)).toMatchObject({ lines: [lines], problems: [] });
  });

  test("a misspelt placeholder is named once", async () => {
    expect(await check(withText("{Prise}"), "Price\n1\n2")).toMatchObject({
      lines: [["{Prise}"], ["{Prise}"]],
      problems: [{ row: null, message: saying("{Prise}") }],
    });
  });

  test("rows that make no label are listed by their spreadsheet numbers, except a quantity of 0", async () => {
    const csv = 'Name,Qty\n"Ada\nQuill",1\n\nBo,0\nCy,\nDi,-1\n,2\nEd,4 Quay,1\nName,Qty\nFlo,1';
    const { lines, problems } = await check(counted("{Name}"), csv);
    expect(lines).toEqual([["Ada", "Quill"], ["Flo"]]);
    expect(problems.map(({ row, kind }) => [row, kind])).toEqual([
      [5, "bad-quantity"],
      [6, "bad-quantity"],
      [7, "empty-row"],
      [8, "extra-cells"],
      [9, "set-aside"],
    ]);
  });

  test("the mapping survives a newer export, and a lost quantity column is reported", async () => {
    const mapped = project({
      elements: [text("{who}")],
      fill: listFill([["Name", "Qty"]], { mapping: { who: "Name" }, qtyColumn: "Qty" }),
    });
    expect(await check(mapped, "Id;QTY; NAME \n7;2;Ada")).toMatchObject({
      lines: [["Ada"], ["Ada"]],
      problems: [],
    });
    expect(await check(mapped, "Name\nAda")).toMatchObject({
      lines: [["Ada"]],
      problems: [{ kind: "missing-column" }],
    });
  });

  test.each(["#N/A", "1.60356E+10"])(
    "the spreadsheet artefact %s gets a warning",
    async (value) => {
      const { problems } = await check(withText("{a}"), `a\nAda\n${value}`);
      expect(problems).toMatchObject([
        { row: 3, kind: "spreadsheet-error", message: saying(value) },
      ]);
    },
  );

  test("a row with an order number but no address gets a warning", async () => {
    const elements = [text("{a}\n{b}\n{c}"), text("{order}", [40, 2, 20, 8])];
    const { problems } = await check(project({ elements }), "order,a,b,c\n1,x,y,z\n1,,,\n2,x,y,z");
    expect(problems).toMatchObject([{ row: 3, kind: "empty-text" }]);
  });

  test("a column picks each row's ink", async () => {
    const { labels, problems } = await check(
      withText("{n}", { colorMapping: "Ink", color: "blue" }),
      "n,ink\na,Red\nb,gray\nc,\nd,teal",
    );
    expect(labels.map((label) => leaves(label.marks())[0].color)).toEqual([
      INKS.red,
      INKS.grey,
      INKS.blue,
      INKS.blue,
    ]);
    expect(problems).toMatchObject([{ row: 5, message: saying("teal") }]);
  });
});

describe("barcodes", () => {
  const coded = (symbology, box?, fill?) =>
    project({ layoutId: "letter-10", elements: [barcode(symbology, "{code}", box)], fill });

  test("a code that a spreadsheet turned into an exponent is an error", async () => {
    expect(await check(coded("CODE128"), 'code\n6.12206E+11\n"4,687E+11"\n0001E5')).toMatchObject({
      lines: [["0001E5"]],
      problems: [2, 3].map((row) => ({ row, message: saying("spreadsheet") })),
    });
  });

  test("a space after the comma spoils no code", async () => {
    expect(await check(coded("EAN13"), "name, code\nTea, 4006381333931")).toMatchObject({
      labels: [{}],
      problems: [],
    });
  });

  test("an empty field keeps its commas in a barcode", async () => {
    const elements = [barcode("CODE128", "{a},{b},{c}")];
    expect((await check(project({ elements }), "a,b,c\n,X,")).lines).toEqual([[",X,"]]);
  });

  test("spaces and hyphens between the digits of an EAN are ignored", async () => {
    const { labels } = await check(coded("EAN13"), "code\n4 006381 333931\n978-0-306-40615-7");
    expect(labels).toHaveLength(2);
  });

  test("a list's check digits are only added by choice", async () => {
    const chosen = listFill([["code"]], { appendCheckDigits: true });
    expect(await check(coded("EAN8"), "code\n9638507")).toMatchObject({
      blocker: { kind: "no-labels" },
      problems: [{ row: 2 }],
    });
    expect((await check(coded("EAN8", undefined, chosen), "code\n9638507")).lines).toEqual([
      ["9638", "5074"],
    ]);
  });

  test("a long value warns of thin bars, with a width that is enough", async () => {
    const csv = "code\nA1\nABCDEFGHIJKLMNOPQRST";
    expect((await check(coded("CODE128", [0, 4, 40, 16]), csv)).problems).toMatchObject([
      { row: 3, message: saying("69 mm") },
    ]);
    expect((await check(coded("CODE128", [0, 4, 69, 16]), csv)).problems).toEqual([]);
  });

  test.each([
    ["a frame around it", element("rect", [3.6, 3.6, 55.8, 16.8], { strokeMm: 0.4 }), []],
    [
      "a frame across it",
      element("rect", [20, 1, 40, 23], { strokeMm: 0.4 }),
      [{ kind: "covered-barcode" }],
    ],
    ["text on it", text("Sale"), [{ kind: "covered-barcode" }]],
  ])("with %s", async (_, above, problems) => {
    expect(await check(project({ elements: [barcode("CODE39", "A123"), above] }))).toMatchObject({
      problems,
    });
  });

  test("an invalid typed value blocks printing and says why", async () => {
    const { labels, blocker } = await check(project({ elements: [barcode("EAN8", "96385075")] }));
    expect(labels).toEqual([]);
    expect(blocker.cause.finding.fault).toEqual({ kind: "wrong-check-digit", digit: "4" });
  });
});

describe("the total", () => {
  test("5,000 print and one more does not", async () => {
    expect(
      (await check(project({ fill: { ...numberingFill(2500), copies: 2 } }))).labels,
    ).toHaveLength(5000);
    expect((await check(project({ fill: numberingFill(5001) }))).blocker).toEqual({
      kind: "too-many",
      total: 5001,
    });
  });

  test("the row with a huge quantity is named", async () => {
    const { problems } = await check(counted("{a}"), "a,Qty\nx,1\ny,4006381333931");
    expect(problems).toMatchObject([{ row: 3, kind: "large-quantity" }]);
  });

  test("a huge quantity is refused without being expanded", async () => {
    expect((await check(counted("{a}"), "a,Qty\nx,999999999999")).blocker).toMatchObject({
      kind: "too-many",
      total: 999_999_999_999,
    });
  });
});

test("the first page is known before the check, and is what the check gives", async () => {
  const rows = Array.from({ length: 200 }, (_, index) => [`n${index}`, ["2", "x", "0"][index % 3]]);
  const job = project({
    elements: [text("{a}")],
    fill: listFill([["a", "q"], ...rows], { qtyColumn: "q" }),
  });
  const firstLabels = await composeFirstLabels(contentOf(job, 30, SCENE), 29, createPace());
  expect(firstLabels.map((label) => linesOf(label.marks()))).toEqual(
    (await check(job)).lines.slice(0, 29),
  );
});

test("a check stops when it is cancelled", async () => {
  const pace = { ...createPace({ signal: AbortSignal.abort() }), due: () => true };
  await expect(
    checkLabels(contentOf(project({ fill: numberingFill(9) }), 30, SCENE), pace),
  ).rejects.toBeInstanceOf(Cancelled);
});
