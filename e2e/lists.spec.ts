import { expect } from "@playwright/test";
import { barcode, project, text } from "../test/builders";
import { test } from "./support/app";

test("a teacher types names onto a template", async ({ app }) => {
  await app.newProject("School name", "A4 65");
  await app.tap("Data fill");
  await app.radio("Numbering").click();
  await app.radio("List").click();
  await app.tap("Type or paste");
  await app.type({ List: "Ada\nLee, Bo\n\nCy" });
  await app.tap("Back");
  await app.sees("Discard your changes?");
  await app.tap(
    "Cancel",
    "Use this list",
    "Add columns to the label",
    "Add to the label",
    "Print setup",
  );
  expect(await (await app.sharePdf()).words()).toEqual(
    ["Ada", "Lee, Bo", "Cy"].flatMap((name) => [name, "Class 3B"]),
  );
});

test("a problem row is listed, shown and corrected", async ({ app }) => {
  await app.open(
    project({
      elements: [text("{Name}", [2, 1, 60, 6]), barcode("EAN8", "{Code}", [4, 8, 40, 15])],
    }),
  );
  await app.pickList("Name,Code\nTea,96385074\nJam,96385075\n");
  await app.tap("Print setup");
  await app.sees("1 row is left out");
  await app.sees("1 label on 1 page");
  await app.tap("Review", /^Row 3 The check digit should be 4/);
  await app.type({ Code: "96385074" });
  await app.tap("Done");
  await app.sees("No problems left");
  await app.tap("Done");
  await app.sees("2 labels on 1 page");
});

test("rows are searched and chosen, and the Editor steps to the longest", async ({ app }) => {
  await app.open(project({ elements: [text("{Who}")] }));
  await app.pickList("Name,Town\nAda,Köln\nBartholomew,Bath\nCy,Koln\n");
  await app.sees("Nothing fills {Who}");
  await app.select("{Who}", "Name");
  await app.tap("Back", "Longest");
  await app.sees("Row 3");
  await app.tap("{Who}");
  await app.type({ Text: "{Who} of " });
  await app.tap("Insert {Town}", "Done", "Data fill", /^Choose rows/);
  await app.search("koln");
  await app.sees("2 of 2 chosen");
  await app.tap("Only these", "Back", "Print setup");
  expect(await (await app.sharePdf()).words()).toEqual(["Ada of Köln", "Cy of Koln"]);
});

test("header, footer and delimiter are shown and can be changed; a refused file changes nothing", async ({
  app,
}) => {
  await app.open(project({ elements: [text("{Name}")] }));
  await app.pickList("Guests\nName;Seat\nAda;1\nBo;2\nTotal;3\n");
  await app.sees("Total: 2 labels");
  await app.tap("Header and footer Row 2 names the columns. Rows 1, 5 are set aside.");
  await app.select("Last row of data", "The end of the list");
  await app.tap("Close");
  await app.sees("Total: 3 labels");

  await app.pick("Pick another file", Uint8Array.of(80, 75, 3, 4, 20, 0), "guests.xlsx");
  await app.sees("This is a workbook");
  await app.sees("Total: 3 labels");
  await app.select("Delimiter", "Comma");
  await app.sees("Ada;1");
});

test("a list of nearly 2 MB survives a restart, with its rows outside the records", async ({
  app,
}) => {
  const rows = Array.from(
    { length: 4990 },
    (_, index) => `Guest ${index + 1},${"note ".repeat(81)}`,
  );
  await app.open(project({ elements: [text("{Name}")] }));
  await app.pickList(["Name,Note", ...rows].join("\n"));
  await app.sees("Total: 4,990 labels");
  await expect
    .poll(async () => (await app.storedProjects())[0].fill.list?.headers)
    .toEqual(["Name", "Note"]);
  expect(JSON.stringify(await app.storedProjects()).length).toBeLessThan(2000);

  await app.start();
  await app.tap(/^Project /, "Print setup");
  const pdf = await app.sharePdf();
  expect(pdf.pages).toBe(167);
  expect((await pdf.words(167)).at(-1)).toBe("Guest 4990");
});

test("a list fills a price tag's name, price and barcode", async ({ app }) => {
  await app.newProject("Price tag", "A4 21");
  await app.pickList("Name,Price,Barcode\nTea,3.50,4006381333931");
  await app.tap("Add columns to the label", "Add to the label", "Print setup");
  const words = await (await app.sharePdf()).words();
  expect(words.join("").replaceAll(" ", "")).toBe("Tea3.504006381333931");
});

test("the first name of a headerless file can be kept while adding columns", async ({ app }) => {
  await app.newProject();
  await app.pickList("Ada Quill\nBo Ng");
  await app.tap("Add columns to the label");
  await app.sees("'Ada Quill' gets no label");
  await app.toggle("The first line names the columns").click();
  await app.tap("Add to the label", "Print setup");
  expect(await (await app.sharePdf()).words()).toEqual(["Ada Quill", "Bo Ng"]);
});

test("a replaced list can be brought back", async ({ app }) => {
  await app.open(project({ elements: [text("{Name}")] }));
  await app.pickList("Name\nAda\nBo");
  await app.tap("Type or paste");
  await app.type({ List: "Cy" });
  await app.tap("Use this list");
  await app.sees("Total: 1 label");
  await app.tap("Bring that list back");
  await app.sees("Total: 2 labels");
});
