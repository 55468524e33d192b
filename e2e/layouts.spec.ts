import { expect } from "@playwright/test";
import { customLayout, project, text } from "../test/builders";
import { test } from "./support/app";

test("a roll is found by its code, edited as read and printed as fed", async ({ app }) => {
  await app.tap("New project", "Return address");
  await app.search("dk-11201");
  await app.tap(/^Brother DK-11201/, "Print setup");
  await app.sees("Choose 29 × 89.8 mm paper");
  expect(await app.storedProjects()).toMatchObject([
    { design: { widthMm: 89.83, heightMm: 28.96 } },
  ]);
});

test("a layout is typed with fractions and commas, and keeps them through a change of unit", async ({
  app,
}) => {
  await app.tap("New project", "Blank", "New layout");
  await app.select("Unit", "Inches");
  await app.type({
    Name: "Tins",
    Columns: 2,
    "Label width (in)": "2 5/8",
    "Label height (in)": "1,25",
  });
  await app.select("Unit", "Millimetres");
  await expect(app.field("Label height (mm)")).toHaveValue("31.75");
  await app.select("Unit", "Inches");
  await expect(app.field("Label width (in)")).toHaveValue("2 5/8");
  await app.tap("Save", /^Tins/);
  await expect
    .poll(app.storedProjects)
    .toMatchObject([{ design: { widthMm: 66.675, heightMm: 31.75 } }]);
});

test("a layout in use is edited with its projects, and only deleted once Trash lets go of it", async ({
  app,
}) => {
  const layout = customLayout();
  await app.restore({
    layouts: [layout],
    projects: [project({ layout, elements: [text("Jam", [0, 0, 40, 20])] })],
  });
  await app.tab("Layouts");
  await app.search("jam");
  await app.tap("Actions for Jam jars", "Edit");
  await app.sees("1 project uses this layout.");
  await app.type({ "Label width (mm)": 31.75 });
  await app.tap("Save");
  await app.tab("Projects");
  await app.tap(/^Project /, "Jam");
  await expect(app.field("Width (mm)")).toHaveValue("20");

  await app.tap("Back", "Actions for Project", /^Delete/);
  await app.tab("Layouts");
  await app.tap("Actions for Jam jars", "Delete");
  await app.sees("Project (in Trash)");
  await expect(app.button("Duplicate")).toBeVisible();
  await app.tap("Cancel", "Menu", "Trash", "Delete forever: Project", "Delete forever", "Back");
  await app.tap("Actions for Jam jars", "Delete", "Delete");
  await app.sees("No layouts match 'jam'");
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("Letter, inches and month-first dates are the defaults", async ({ app, page }) => {
    await app.tap("New project", "Blank");
    await expect(page.getByRole("button", { name: / labels, / }).first()).toContainText(
      "US Letter 30",
    );
    await app.tap("New layout");
    await expect(app.field("Label width (in)")).toHaveValue("2 5/8");
    await app.tap("Back", /^US Letter 30/, "Add date");
    await app.sees(/^[\d/]+ +\(MM\/DD\/YYYY\)$/);
  });
});
