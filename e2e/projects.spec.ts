import { expect } from "@playwright/test";
import { backup, printer, project } from "../test/builders";
import { test } from "./support/app";

test("projects are searched, duplicated, renamed, deleted and brought back", async ({ app }) => {
  await app.restore({
    projects: [project({ name: "Crème brûlée" }), project({ id: "jam", name: "Jam" })],
  });
  await app.search("CREME");
  await expect(app.button(/^Jam /)).toBeHidden();
  await app.button(/^Crème brûlée /).click({ delay: 900 });
  await app.tap("Duplicate", "Actions for Crème brûlée copy", "Rename");
  await expect(app.field("Name")).toBeFocused();
  await app.type({ Name: "Custard" });
  await app.tap("Save", "Clear search", "Actions for Custard", /^Delete/);
  await expect(app.button(/^Custard /)).toBeHidden();
  await app.tap("Menu", "Trash");
  await app.sees("30 days left");
  await app.tap("Restore Custard", "Back");
  await expect(app.button(/^Custard /)).toBeVisible();
});

test("a printer is renamed and deleted", async ({ app }) => {
  await app.restore({ printers: [printer()] });
  await app.tab("Printers");
  await app.tap("Actions for Office", "Rename");
  await app.type({ Name: "Attic" });
  await app.tap("Save", "Actions for Attic", "Delete", "Delete");
  await app.sees("No printers yet");
});

test("going to the background saves at once", async ({ app, page }) => {
  await app.open(project());
  await app.tap("Hello");
  await expect(app.field("Text")).toBeInViewport();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.type({ Text: "Goodbye" });
  await app.setVisibility("hidden");
  await expect
    .poll(app.storedProjects)
    .toMatchObject([{ design: { elements: [{ text: "Goodbye" }] } }]);
});

test("a failing store says so, keeps the edit and saves it when it can", async ({ app }) => {
  await app.open(project());
  await app.behave({ write: "fail" });
  await app.addText("Kept");
  await app.sees("Not saved");
  await app.tap("Back", /^Project /, "Kept");
  await app.sees("Not saved");
  await app.behave({ write: "work" });
  await app.seesNo("Not saved");
  expect((await app.storedProjects())[0].design.elements).toMatchObject([
    { text: "Hello" },
    { text: "Kept" },
  ]);
});

test("an unreadable record is kept and reported, and the rest open", async ({ app, page }) => {
  await app.restore({ projects: [project()] });
  await page.evaluate(() => localStorage.setItem("projects/torn", '{"version":1,"da'));
  await app.start();
  await app.sees("1 saved item can't be read");
  await app.tap(/^Project /, "Hello", "Back");
  expect(await page.evaluate(() => localStorage.getItem("projects/torn"))).toBe('{"version":1,"da');
});

test("a store that does not answer is not taken for an empty one", async ({ app, page }) => {
  await app.restore({ projects: [project()] });
  await page.addInitScript(
    () => (globalThis.recorder = { calls: [], behaviours: { keys: "fail" } }),
  );
  await page.reload();
  await app.sees("Your labels could not be opened");
  await app.behave({ keys: "work" });
  await app.tap("Try again");
  await expect(app.button(/^Project /)).toBeVisible();
});

test("a screen that crashes offers a way back, with the last edit saved", async ({ app }) => {
  await app.open(project());
  await app.addText("Kept");
  await app.behave({ draw: "fail" });
  await app.tap("Print setup");
  await app.sees("This screen stopped working");
  await app.behave({ draw: "work" });
  await app.tap("Back to projects", /^Project /);
  await expect(app.button("Kept")).toBeVisible();
});

test("a newer backup is refused, and a failed share is shown", async ({ app }) => {
  await app.tap("Restore backup");
  await app.pick("Pick a backup file", backup({ version: 2, projects: [project()] }));
  await app.sees("This backup is from a newer version of Peelwell.");
  expect(await app.storedProjects()).toEqual([]);
  await app.behave({ share: "fail" });
  await app.tap("Save backup");
  await app.sees("The backup could not be made.");
});
