import { expect, test } from "vitest";
import { barcode, customLayout, element, project, text } from "../../test/builders";
import { check } from "../../test/jobs";

const QR_CODE = barcode("QR", "1", [40, 2, 20, 20]);
const ROUND_LAYOUT = customLayout({ shape: "round", labelWmm: 38, labelHmm: 38 });

async function findProblems(projectFields, csv?) {
  const { problems } = await check(project(projectFields), csv);
  return problems.map(({ row, kind }) => ({ row, kind }));
}

test("a text box may overlap a barcode when its glyphs do not", async () => {
  expect(await findProblems({ elements: [QR_CODE, text("Ada", [2, 2, 60, 8])] })).toEqual([]);
});

test("rotation is applied to the glyph bounds", async () => {
  const rotated = text("Ada", [2, 2, 60, 8], { rotation: 180 });
  expect(await findProblems({ elements: [QR_CODE, rotated] })).toEqual([
    { row: null, kind: "covered-barcode" },
  ]);
});

test("only the row whose text runs under a barcode is reported", async () => {
  const elements = [text("{name}", [2, 2, 60, 8]), QR_CODE];
  expect(await findProblems({ elements }, `name\nAda\n${"W".repeat(30)}\nBo`)).toEqual([
    { row: 3, kind: "hidden-by-barcode" },
  ]);
});

test("a rectangular frame is clipped by a round label", async () => {
  const elements = [element("rect", [2, 2, 34, 34], { strokeMm: 0.4 })];
  expect(await findProblems({ layout: ROUND_LAYOUT, elements })).toEqual([
    { row: null, kind: "off-label" },
  ]);
});

test("centred text fits a round label although its box does not", async () => {
  const elements = [text("Jam", [2, 2, 34, 34], { align: "center" })];
  expect(await findProblems({ layout: ROUND_LAYOUT, elements })).toEqual([]);
});
