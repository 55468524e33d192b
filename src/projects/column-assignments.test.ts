import { expect, test } from "vitest";
import { templateWords } from "@/i18n/template-words";
import { listFill, project } from "../../test/builders";
import { applyAssignments, isFillable, suggestAssignments } from "./column-assignments";
import { suggestedLayout, templateDesign } from "./templates";

const REGION = { paper: "letter", dateFormat: "MM/DD/YYYY" };

/** Returns the template's texts and barcodes after accepting the suggestions for one data row. */
function fillTemplate(templateId, headers, cells = headers.map(() => "x")) {
  const layout = suggestedLayout(templateId, REGION);
  const design = templateDesign(templateId, layout, templateWords(templateId), REGION);
  const { list } = project({ fill: listFill([headers, cells]) }).fill;
  return applyAssignments(design, list, suggestAssignments(design, list)).elements.filter(
    isFillable,
  );
}

test.each([
  ["price", "Name,Price,Barcode", ["{Name}", "{Price}", "{Barcode}"]],
  ["price", "Name,SKU,Cost Price,Price,EAN", ["{Name}", "{Price}", "{EAN}"]],
  ["cable", "Name", ["{Name}", "12 V power", "{Name}", "12 V power"]],
  [
    "returnAddress",
    "Name,Street,Address1,Address2,Address3,Country",
    ["{Name}", "{Address1}\n{Address2}\n{Address3}\n{Country}"],
  ],
  ["school", "Class,Surname,First name", ["{First name} {Surname}", "{Class}"]],
  ["school", "Vorname,Klasse", ["{Vorname}", "Class 3B"]],
  [
    "returnAddress",
    "name,E-mail Address,street,city,state,zip code",
    ["{name}", "{street}\n{city}, {state} {zip code}"],
  ],
])("the %s template is filled from the columns %s", (templateId, headerLine, expected) => {
  const elements = fillTemplate(templateId, headerLine.split(","));
  expect(elements.map((element) => element.text ?? element.value)).toEqual(expected);
});

test("shipping columns are preferred to billing columns", () => {
  const headers = ["Name", "Billing Street", "Shipping Name", "Shipping Street"];
  expect(fillTemplate("shipping", headers)).toContainEqual(
    expect.objectContaining({ text: "{Shipping Name}\n{Shipping Street}" }),
  );
});

test.each([
  ["4006381333931", "EAN13"],
  ["SKU-000001", "CODE128"],
])("a UPC-A element filled with %s becomes %s", (value, expectedSymbology) => {
  const elements = fillTemplate("price", ["Name", "Code"], ["Tea", value]);
  expect(elements.at(-1).symbology).toBe(expectedSymbology);
});

test("an address column that only a late row uses is still suggested", () => {
  const rows = Array.from({ length: 100 }, (_, index) => ["Ada", "Quay", index === 99 ? "3" : ""]);
  const { design, fill } = project({ fill: listFill([["Name", "Street", "Flat"], ...rows]) });
  expect([...suggestAssignments(design, fill.list).values()]).toEqual([[0, 1, 2]]);
});
