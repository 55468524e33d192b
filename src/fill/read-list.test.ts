import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createPace } from "@/base/pace";
import { pickedFile } from "../../test/builders";
import { allLines, setAsideLines, withCells, setHeaderRow } from "./list-edits";
import { ListRefused, readListFile, readWithDelimiter } from "./read-list";
import { MAX_LIST_BYTES } from "./schema";

const context = (placeholders = [], previous = null) => ({
  previous,
  placeholders,
  pace: createPace(),
});
const read = (content, placeholders?) => readListFile(pickedFile(content), context(placeholders));
const dataOf = ({ headers, rows, headerRow, lastRow }) => [
  headers,
  ...rows.slice(0, (lastRow ?? Infinity) - headerRow).filter((cells) => cells.length > 0),
];

describe("reading a file", () => {
  test.each([
    [
      "old Mac line ends",
      "a,b\r1,2\r",
      [
        ["a", "b"],
        ["1", "2"],
      ],
    ],
    [
      "mixed line ends",
      "a,b\r\n1,2\n3,4\r\r\n",
      [
        ["a", "b"],
        ["1", "2"],
        ["3", "4"],
      ],
    ],
    [
      "decimal commas between semicolons",
      "Item;Price\nTea;1,50\nJam;2,50",
      [
        ["Item", "Price"],
        ["Tea", "1,50"],
        ["Jam", "2,50"],
      ],
    ],
    [
      "one column with a comma in a name",
      "Name\nAda\nBo\nCy\nDi\nLee, Al",
      [["Name"], ["Ada"], ["Bo"], ["Cy"], ["Di"], ["Lee, Al"]],
    ],
    [
      "quotation marks that belong to a value",
      'a,b\n"Big" Joe,12" pizza\nx,y',
      [
        ["a", "b"],
        ['"Big" Joe', '12" pizza'],
        ["x", "y"],
      ],
    ],
    [
      "zeros that a shop has guarded",
      'a,b\n="03301",\'02108',
      [
        ["a", "b"],
        ["03301", "02108"],
      ],
    ],
    [
      "empty and repeated headers",
      "Name,,name,{x}\n1,2,3,4",
      [
        ["Name", "B", "name 2", "x"],
        ["1", "2", "3", "4"],
      ],
    ],
    [
      "an unnamed column of row numbers",
      ",Name\n1,Ada\n2,Bo",
      [
        ["A", "Name"],
        ["1", "Ada"],
        ["2", "Bo"],
      ],
    ],
    [
      "curly quotes around a comma",
      "a,b\n“4 Quay, North”,“x”",
      [
        ["a", "b"],
        ["4 Quay, North", "“x”"],
      ],
    ],
    [
      "a phone number with a leading apostrophe",
      "Phone\n'+16035550100",
      [["Phone"], ["+16035550100"]],
    ],
    ["a total below one column", "Name\nAda\nBo\nTotal: 2", [["Name"], ["Ada"], ["Bo"]]],
    [
      "addresses without a header",
      "Ada,9 Elm St\nBo,4 Quay",
      [
        ["A", "B"],
        ["Ada", "9 Elm St"],
        ["Bo", "4 Quay"],
      ],
    ],
    [
      "a year as a column name",
      "Name,2026\nAda,3",
      [
        ["Name", "2026"],
        ["Ada", "3"],
      ],
    ],
    ["accents saved as two characters", "a\nJo\u0308rg", [["a"], ["Jörg"]]],
    [
      "a title of several lines",
      "Guests, spring\nExported:,2027-01-07\n\na,b,c,d\n1,2,3,4\n5,6,7,8",
      [
        ["a", "b", "c", "d"],
        ["1", "2", "3", "4"],
        ["5", "6", "7", "8"],
      ],
    ],
    [
      "a total",
      "Item,Qty\nTea,2\nJam,3\nTotal,5",
      [
        ["Item", "Qty"],
        ["Tea", "2"],
        ["Jam", "3"],
      ],
    ],
    [
      "a last name with no other details",
      "Name,Town,Zip\nAda,Bath,1\n\nCher",
      [["Name", "Town", "Zip"], ["Ada", "Bath", "1"], ["Cher"]],
    ],
    [
      "a product that starts like a total",
      "Item,Qty\nTea,2\nTotal Greek yoghurt,3",
      [
        ["Item", "Qty"],
        ["Tea", "2"],
        ["Total Greek yoghurt", "3"],
      ],
    ],
  ])("%s", async (_, content, table) => {
    expect(dataOf(await read(content))).toEqual(table);
  });

  test.each([
    ["an empty file", "", { kind: "no-rows" }],
    ["a header alone", "Name,Town\n,\n", { kind: "no-rows" }],
    ["a title and a header alone", "Guests\n\nName,Town,Zip\n", { kind: "no-rows" }],
    ["a workbook", Uint8Array.of(80, 75, 3, 4, 1), { kind: "workbook" }],
    ["a PDF", "%PDF-1.4\nabc\n", { kind: "not-a-list" }],
    ["JSON", '[{"name": "Ada"},\n{"name": "Bo"}]', { kind: "not-a-list" }],
    ["a picture", Uint8Array.of(137, 80, 78, 71, 0, 0), { kind: "not-a-list" }],
    ["a quotation mark left open", 'a,b\n1,2\n"x,3\ny,4', { kind: "open-quote", row: 3 }],
    ["one that a later row seems to close", 'a,b\n"x,3\n"y",4', { kind: "open-quote", row: 2 }],
    ["ditto marks in the last column", 'a,b\n1,x\n2,"\n3,"\n4,y', { kind: "ditto-mark", row: 3 }],
    [
      "ditto marks in a middle column",
      'a,b,c\n1,x,1\n2,",2\n3,",3',
      { kind: "ditto-mark", row: 3 },
    ],
    ["too many columns", `${"a,".repeat(1001)}\n1`, { kind: "too-wide" }],
  ])("refuses %s", async (_, content, refusal) => {
    await expect(read(content)).rejects.toMatchObject({ refusal });
  });

  test("refuses a large file without reading it", async () => {
    const file = { name: "big.csv", size: MAX_LIST_BYTES + 1, bytes: () => expect.unreachable() };
    await expect(readListFile(file, context())).rejects.toMatchObject({
      refusal: { kind: "too-large" },
    });
  });

  test.each([999, 1000, 1001, 2999])(
    "keeps each of %i rows across the parser's slices",
    async (count) => {
      const rows = Array.from({ length: count }, (_, index) => [`n\n${index}`, "x"]);
      expect((await read(`a,b\n${rows.map(([first]) => `"${first}",x\n`).join("")}`)).rows).toEqual(
        rows,
      );
    },
  );

  test("generated tables come back as they were written", async () => {
    const unit = fc.constantFrom(...Array.from('ab0 ,;\t"\n{}<é日😀'));
    const cell = fc
      .string({ unit, maxLength: 8 })
      .map((value) => value.trim())
      // Such a cell cannot be told from two ditto marks.
      .filter((value) => !/^[,;].*\n.*[,;]$/s.test(value));
    const tables = fc.integer({ min: 2, max: 5 }).chain((width) =>
      fc.array(
        fc
          .array(cell, { minLength: width, maxLength: width })
          .filter((cells) => cells.some(Boolean)),
        { minLength: 1 },
      ),
    );
    const habits = fc.record({
      delimiter: fc.constantFrom(",", ";", "\t", ", "),
      end: fc.constantFrom("\n", "\r\n", "\r"),
      encoding: fc.constantFrom("utf8", "utf16le"),
      quoteAll: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(tables, habits, async (rows, { delimiter, end, encoding, quoteAll }) => {
        const headers = rows[0].map((_, index) => `Field${index}`);
        const quoted = (value) =>
          quoteAll || /[,;\t"\n]/.test(value) ? `"${value.replaceAll('"', '""')}"` : value;
        const text = [headers, ...rows]
          .map((cells) => cells.map(quoted).join(delimiter) + end)
          .join("");
        expect(await read(Buffer.from(`\ufeff${text}`, encoding))).toMatchObject({ headers, rows });
      }),
      { numRuns: 300 },
    );
  });

  test("random bytes give a list or a refusal", async () => {
    const nearMisses = fc.string({
      unit: fc.constantFrom(...Array.from('a1 ,;\t"\r\n=')),
      maxLength: 200,
      size: "max",
    });
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.uint8Array({ maxLength: 300, size: "max" }), nearMisses),
        async (content) => {
          const outcome = await read(content).catch((error) => error);
          expect(outcome instanceof ListRefused || outcome.rows.length > 0).toBe(true);
        },
      ),
      { numRuns: 500 },
    );
  });

  test.each(['"', ",", " ", "\n", "\r", ', "', '"a"', "a\n", "1"])(
    "2 MB of %j ends",
    async (piece) => {
      const outcome = await read(
        `a,b\n${piece.repeat((MAX_LIST_BYTES - 5) / piece.length)}x`,
      ).catch((error) => error);
      expect(outcome instanceof ListRefused || outcome.rows.length > 0).toBe(true);
    },
  );
});

describe("changing how a list is read", () => {
  test("the label's placeholders find a header that the shape does not", async () => {
    expect(await read("Spring,mailing\nName,Town\nAda,Bath", ["name"])).toMatchObject({
      headerRow: 2,
    });
  });

  test("another header row loses no line", async () => {
    const list = await read("Guests\nName,Town,Zip\nAda,Bath,1\n1 record");
    expect(setAsideLines(list).map(({ row }) => row)).toEqual([1, 4]);
    expect(setHeaderRow(list, 0)).toMatchObject({
      headers: ["A", "B", "C"],
      rows: allLines(list),
    });
    expect(setHeaderRow(setHeaderRow(list, 0), 2)).toEqual(list);
  });

  test("a placeholder keeps its column when the header is switched off", async () => {
    expect(setHeaderRow(await read("x,Ada\ny,Bo"), 0, ["Ada"]).mapping).toEqual({ Ada: "B" });
  });

  test("a newer export of a headerless file is read as headerless", async () => {
    const previous = setHeaderRow(await read("Ada\nBo"), 0);
    const list = await readListFile(pickedFile("Cy\nAda\nBo"), context(["A"], previous));
    expect(list.rows).toEqual([["Cy"], ["Ada"], ["Bo"]]);
  });

  test("a correction survives a trip through another delimiter", async () => {
    const corrected = withCells(await read("a;b\n1;2"), 2, ["1", "3"]);
    const asCommas = await readWithDelimiter(corrected, "comma", context());
    expect((await readWithDelimiter(asCommas, "semicolon", context())).rows).toEqual([["1", "3"]]);
  });
});
