import { expect } from "@playwright/test";
import { PNG } from "pngjs";
import {
  barcode,
  calibration,
  element,
  numberingFill,
  printer,
  project,
  text,
} from "../test/builders";
import { scan } from "../test/scan";
import { test } from "./support/app";

test("six taps lead from a fresh install to the print dialog with a full sheet", async ({
  app,
}) => {
  await app.tap("New project", "Pantry jar", /^A4 21/, "Print setup", "Fill the sheet", "Print");
  await app.tap("Mark as printed");
  await app.sees("21 labels on 1 page");
  expect(await app.calls("print")).toBe(1);
  await app.tap("Back", "Back");
  await expect(app.button(/^Pantry jar .* Printed$/)).toBeVisible();
});

test("failures stay on screen, and neither they nor a cancel mark anything", async ({ app }) => {
  await app.open(project());
  await app.tap("Print setup");
  for (const [step, action] of [
    ["render", "Print"],
    ["print", "Print"],
    ["share", "Share PDF"],
  ]) {
    await app.behave({ [step]: "fail" });
    await app.tap(action);
    await app.sees(`(${step} failed)`);
    await app.behave({ [step]: "work" });
  }

  await app.behave({ print: "cancel", share: "cancel" });
  await app.tap("Print", "Share PDF");
  await expect.poll(() => app.calls("share")).toBe(2);
  await app.sees("Choose US Letter paper and 100% / actual size.");
  await app.behave({ print: "work" });
  await app.tap("Print", "Not now");
  await app.behave({ render: "hang" });
  await app.tap("Print", "Cancel");
  await expect(app.button("Print")).toBeEnabled();
  expect(await app.storedProjects()).toMatchObject([{ printedAt: null }]);
});

test("the rest of a sheet is offered to the next project on that layout", async ({ app }) => {
  await app.open(project({ layoutId: "a4-21", fill: { copies: 4 } }));
  await app.tap("Print setup");
  await app.type({ "Skip first": 2 });
  await app.tap("Print", "Mark as printed", "Back", "Back");
  await app.newProject("Freezer", "A4 21");
  await app.tap("Print setup");
  await app.sees("15 labels are left on your last sheet");
  await app.tap("Continue on that sheet");
  await expect(app.checkbox("Cell 7, label 1")).toBeVisible();
});

test("one page of a long job is reprinted", async ({ app }) => {
  await app.open(project({ elements: [text("{number}")], fill: numberingFill(150) }));
  await app.tap("Print setup", "Previous page");
  await app.sees("Page 5 of 5");
  await app.radio("Pages").click();
  await app.type({ From: 5 });
  const pdf = await app.sharePdf();
  expect(pdf.pages).toBe(1);
  expect(await pdf.words()).toEqual(Array.from({ length: 30 }, (_, index) => String(121 + index)));
});

test("a chosen label is shared as a 300 dpi image under a safe name", async ({ app }) => {
  const elements = [barcode("CODE128", "N{number}")];
  await app.open(
    project({ name: "In/out", layoutId: "single-62x29", elements, fill: numberingFill(9) }),
  );
  await app.tap("Print setup", "Share label image");
  await app.type({ "Label number": 7 });
  const { name, bytes } = await app.download("Share image");
  expect(name).toBe("In out 7.png");
  expect(PNG.sync.read(bytes)).toMatchObject({ width: 732, height: 343 });
  expect(await scan(bytes)).toMatchObject([{ text: "N7" }]);
});

test("a roll can be fed narrow edge first", async ({ app }) => {
  await app.open(project({ layoutId: "single-54x25" }));
  await app.tap("Print setup");
  await app.radio("Narrow edge").click();
  await app.sees("Choose 25 × 54 mm paper");
  const [width, height] = await (await app.sharePdf()).sizePt();
  expect(height / width).toBeCloseTo(54 / 25, 1);
});

test("fine-tuning moves the print, and a new project starts with the last printer", async ({
  app,
}) => {
  const left = async () => (await (await app.sharePdf()).texts())[0].x;
  const calibrations = [calibration({ scaleX: 1, offsetXmm: 0, fineXmm: 0 })];
  await app.open(project({ layoutId: "a4-21" }), { printers: [printer()], calibrations });
  await app.tap("Print setup");
  const before = await left();
  await app.select("Printer", "Office");
  await app.tap("Calibrated for A4", "Move the print 0.2 mm right", "Move the print 0.2 mm right");
  await app.sees("Print moves 0.4 mm right");
  await app.tap("Back");
  expect((await left()) - before).toBeCloseTo(0.4, 2);

  await app.tap("Back", "Back");
  await app.newProject("Blank", "US Letter 30");
  await app.tap("Print setup");
  await app.sees("Not calibrated for US Letter");
});

test("a date is that of the moment of printing", async ({ app, page }) => {
  await page.clock.setSystemTime(new Date("2031-03-29T23:50:00Z"));
  await app.open(
    project({
      elements: [element("date", [2, 2, 60, 10], { offsetDays: 3, format: "YYYY-MM-DD" })],
    }),
  );
  await app.tap("Print setup");
  await page.clock.setSystemTime(new Date("2031-03-30T23:30:00Z"));
  expect(await (await app.sharePdf()).words()).toEqual(["2031-04-03"]);
});

test("a roll job longer than one chunk is shared as one PDF", async ({ app }) => {
  await app.open(
    project({ layoutId: "single-54x25", elements: [text("{number}")], fill: numberingFill(1200) }),
  );
  await app.tap("Print setup");
  const pdf = await app.sharePdf();
  expect(pdf.pages).toBe(1200);
  expect(await pdf.words(1200)).toEqual(["1200"]);
});

test.describe("after a job that skipped 4 cells is marked as printed", () => {
  test.beforeEach(async ({ app }) => {
    await app.open(
      project({ elements: [text("{number}")], fill: numberingFill(70), skipFirst: 4 }),
    );
    await app.tap("Print setup", "Print", "Mark as printed");
  });

  test("a new sheet is offered", async ({ app }) => {
    await app.tap("Start on a new sheet");
    await expect(app.checkbox("Cell 1, label 1")).toBeVisible();
  });

  test("a reprinted page holds the same labels after reopening", async ({ app }) => {
    await app.tap("Back", "Print setup");
    await app.sees("70 labels on 3 pages");
    await app.radio("Pages").click();
    await app.type({ From: 2, To: 2 });
    expect((await (await app.sharePdf()).words())[0]).toBe("27");
  });

  test("reprinting the first page keeps the offer of the last sheet", async ({ app }) => {
    await app.radio("Pages").click();
    await app.type({ To: 1 });
    await app.tap("Print", "Mark as printed");
    await app.sees("16 labels are left on your last sheet");
  });
});

test("an out-of-range number does not apply its first digits", async ({ app }) => {
  await app.open(project());
  await app.tap("Print setup");
  await app.field("Skip first").clear();
  await app.field("Skip first").pressSequentially("35");
  await expect(app.checkbox("Cell 1, label 1")).toBeVisible();
});
