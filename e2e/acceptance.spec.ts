import { expect } from "@playwright/test";
import { backup, project } from "../test/builders";
import { test } from "./support/app";

test("1. Fresh install: New, Blank, A4 21 opens the Editor and lists the project", async ({
  app,
}) => {
  await app.sees("No labels yet");
  await expect(app.button("Restore backup")).toBeVisible();
  await app.newProject("Blank", "A4 21");
  await app.tap("Back");
  await expect(app.button(/^Untitled label A4 21 · Today/)).toBeVisible();
  await app.seesNo("No labels yet");
});

test("2. EAN-13: the check digit is offered, and a wrong one is an error", async ({ app }) => {
  await app.newProject();
  await app.tap("Add barcode", /^EAN-13/);
  await app.type({ Value: "400638133393" });
  await app.tap("Add check digit 1");
  await expect(app.field("Value")).toHaveValue("4006381333931");
  await expect(app.button("Invalid barcode")).toBeHidden();

  await app.type({ Value: "4006381333932" });
  await app.tap("Invalid barcode");
  await expect(app.page.getByRole("dialog")).toContainText("The check digit should be 1");
});

test("3. Text fit: long text shrinks to its minimum and warns", async ({ app }) => {
  await app.newProject();
  await app.tap("Add text");
  await app.type({
    Text: "Far too many words for a box as small as this one is",
    "Minimum size (pt)": 8,
  });
  await expect(app.button("Text overflows")).toBeHidden();
  await app.type({ "Width (mm)": 20, "Height (mm)": 8 });
  await app.sees("Shrunk to 8 pt");
  await expect(app.button("Text overflows")).toBeVisible();
});

test("4. Numbering: BOX-01 to BOX-12 makes 12 labels", async ({ app }) => {
  await app.newProject();
  await app.tap("Data fill");
  await app.radio("Numbering").click();
  await app.type({ Start: 1, Step: 1, Count: 12, "Pad to digits": 2, Prefix: "BOX-" });
  await app.sees("BOX-01, BOX-02 … BOX-12");
  await app.sees("Total: 12 labels");
  await app.tap("Print setup");
  const numbers = Array.from(
    { length: 12 },
    (_, index) => `BOX-${String(index + 1).padStart(2, "0")}`,
  );
  expect(await (await app.sharePdf()).words()).toEqual(numbers);
});

test("5. Large CSV: 3 MB is refused and nothing is loaded", async ({ app }) => {
  await app.newProject();
  await app.pickList(`name\n${"Ada Quill\n".repeat(315_000)}`);
  await app.sees("File is larger than 2 MB");
  await app.sees("Total: 0 labels");
  await app.seesNo("Ada Quill");
});

test("6. Quantity column: 2, 0 and 3 give 5 labels without the row of 0", async ({ app }) => {
  await app.newProject();
  await app.addText("{item}");
  await app.pickList("item;qty\nTea;2\nJam;0\nOil;3\n");
  await app.select("Quantity column", "qty");
  await app.sees("Total: 5 labels");
  await app.tap("Print setup");
  expect(await (await app.sharePdf()).words()).toEqual(["Tea", "Tea", "Oil", "Oil", "Oil"]);
});

test("7. Label limit: 5,001 is an error and Print is disabled", async ({ app }) => {
  await app.newProject();
  await app.tap("Data fill");
  await app.radio("Numbering").click();
  await app.type({ Count: "5,001" });
  await app.sees("That makes 5,001 labels. One print holds at most 5,000.");
  await expect(app.button("Print setup")).toBeDisabled();
  await app.tap("Back", "Print setup");
  await app.sees("That makes 5,001 labels.");
  await expect(app.button("Print")).toBeDisabled();
  await expect(app.button("Share PDF")).toBeDisabled();
});

test("8. Custom layout: 3 columns of 80 mm do not fit A4", async ({ app }) => {
  await app.tab("Layouts");
  await app.tap("New layout");
  await expect(app.button("Save")).toBeEnabled();
  await app.type({ Columns: 3, "Label width (mm)": 80 });
  await app.sees("42.28 mm too wide");
  await expect(app.button("Save")).toBeDisabled();
});

test("9. Used cells: with cells 1 to 4 used, the first label is in cell 5 of the PDF", async ({
  app,
}) => {
  await app.newProject("Blank", "US Letter 30");
  await app.tap("Add text");
  await app.type({ Text: "First", "From left (in)": 0 });
  await app.tap("Done", "Print setup");
  for (const cell of [1, 2, 3, 4]) await app.checkbox(new RegExp(`^Cell ${cell},`)).click();
  await expect(app.checkbox("Cell 5, label 1")).toBeVisible();

  const pdf = await app.sharePdf();
  expect(pdf.pages).toBe(1);
  const texts = await pdf.texts();
  expect(texts).toMatchObject([{ text: "First", x: expect.closeTo(74.61, 1) }]);
  expect(texts[0].y).toBeGreaterThan(38.1);
  expect(texts[0].y).toBeLessThan(63.5);
});

test("10. Calibration: 148, 200, 21, 19 give 1.0135, −1 and +1", async ({ app }) => {
  await app.tab("Printers");
  await app.tap("Add printer");
  await app.type({ Name: "Office" });
  await app.tap("Continue");
  await app.field(/^A:/).fill("300");
  await app.sees("Check your measurement");
  for (const [letter, value] of Object.entries({ A: "148", B: "200", C: "21", D: "19" })) {
    await app.field(new RegExp(`^${letter}:`)).fill(value);
  }
  await app.sees("Scale X1.0135Scale Y1.0000Offset X−1 mmOffset Y+1 mm");
  await app.tap("Save", "Back");
  await app.sees("Calibrated for A4");
});

test("11. Trash purge: a deleted project is gone after 31 days and a restart", async ({
  app,
  page,
}) => {
  const restartAfter = async (days) => {
    await page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await app.start();
    await app.tap("Menu", "Trash");
  };
  await app.newProject();
  await app.tap("Back", "Actions for Untitled label", /^Delete/);
  await restartAfter(29.5);
  await app.sees("1 day left");
  await restartAfter(31);
  await app.sees("Trash is empty");
  expect(await app.storedProjects()).toEqual([]);
});

test("12. Restore preview: 1 added and 1 updated, and nothing changes before confirming", async ({
  app,
}) => {
  const names = async () => (await app.storedProjects()).map(({ name }) => name).sort();
  await app.restore({ projects: [project({ name: "Old" })] });
  const changed = project({ name: "Changed", updatedAt: "2027-01-08T09:00:00.000Z" });
  await app.tap("Menu", "Backup & restore");
  await app.pick(
    "Pick a backup file",
    backup({ projects: [changed, project({ id: "new", name: "New" })] }),
  );
  await app.sees("Projects1 added · 1 updated · 0 unchanged");
  expect(await names()).toEqual(["Old"]);
  await app.tap("Restore");
  await app.sees("The backup is restored.");
  expect(await names()).toEqual(["Changed", "New"]);
});
