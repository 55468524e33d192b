import { readFile } from "node:fs/promises";
import { test as base, expect, type Page } from "@playwright/test";
import { backup, bytesOf } from "../../test/builders";
import { readPdf } from "../../test/read-pdf";

/** The steps that journeys share. Controls are found by role and name, as a screen reader finds them. */
export function drive(page: Page) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true }).last();
  const button = byRole("button");
  const field = byRole("textbox");
  const shown = (words) => page.getByText(words).filter({ visible: true }).last();

  const app = {
    page,
    button,
    field,
    shown,
    radio: byRole("radio"),
    checkbox: byRole("checkbox"),
    toggle: byRole("switch"),
    select: (name, label) => byRole("combobox")(name).selectOption({ label }),
    search: (words) => page.getByRole("searchbox").fill(words),
    tab: (name) => byRole("tab")(name).click(),
    sees: (words) => expect(shown(words)).toBeVisible(),
    seesNo: (words) => expect(shown(words)).toHaveCount(0),
    calls: (name) =>
      page.evaluate(
        (wanted) => globalThis.recorder.calls.filter((call) => call === wanted).length,
        name,
      ),
    behave: (behaviours) =>
      page.evaluate((next) => void Object.assign(globalThis.recorder.behaviours, next), behaviours),

    async tap(...names) {
      for (const name of names) await button(name).click();
    },
    async type(values) {
      for (const [name, value] of Object.entries(values)) await field(name).fill(String(value));
    },
    async start() {
      await page.goto("/");
      await expect(byRole("tab")("Projects")).toBeVisible({ timeout: 60_000 });
    },
    async newProject(template = "Blank", layout = "A4 21") {
      await app.tap("New project", template, new RegExp(`^${layout}`));
      await expect(button("Add text")).toBeVisible();
    },
    async addText(words) {
      await app.tap("Add text");
      await field("Text").fill(words);
      await app.tap("Done");
    },
    async pick(name, content, fileName = "list.csv", mimeType = "text/plain") {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(name)]);
      await chooser.setFiles({ name: fileName, mimeType, buffer: bytesOf(content) });
    },
    async pickList(content) {
      await app.tap("Data fill");
      await app.radio("List").click();
      await app.pick(/^Pick a/, content);
    },
    async restore(parts) {
      await app.tap("Menu", "Backup & restore");
      await app.pick("Pick a backup file", backup(parts), "backup.json");
      await app.tap("Restore");
      await app.sees("The backup is restored.");
      await app.tap("Back");
    },
    /** Restores one project with what it needs, and opens it. */
    async open(project, parts = {}) {
      await app.restore({ ...parts, projects: [project] });
      await app.tap(new RegExp(`^${project.name} `));
      await expect(button("Add text")).toBeVisible();
    },
    async download(name) {
      const [file] = await Promise.all([
        page.waitForEvent("download", { timeout: 150_000 }),
        app.tap(name),
      ]);
      return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
    },
    sharePdf: async () => readPdf((await app.download("Share PDF")).bytes),
    /** Sends the app to the background, or brings it back. */
    setVisibility: (state) =>
      page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }, state),
    storedProjects: () =>
      page.evaluate(() =>
        Object.entries(localStorage)
          .filter(([key]) => key.startsWith("projects/"))
          .map(([, value]) => JSON.parse(value).data),
      ),
    /** Returns what gives the screen point of a place on the label, which is `size` millimetres. */
    async canvas([width, height]) {
      const box = await page.getByRole("img", { name: /^The label, / }).boundingBox();
      const scale = Math.min((box.width - 48) / width, (box.height - 48) / height);
      return (x, y) => [
        box.x + box.width / 2 + (x - width / 2) * scale,
        box.y + box.height / 2 + (y - height / 2) * scale,
      ];
    },
    async drag(from, to) {
      await page.mouse.move(...from);
      await page.mouse.down();
      await page.mouse.move(...to, { steps: 8 });
      await page.mouse.up();
    },
  };
  return app;
}

/** Each test starts on a fresh install, and fails if the page throws. */
export const test = base.extend<{ app: ReturnType<typeof drive> }>({
  async app({ page }, run) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    const app = drive(page);
    await app.start();
    await run(app);
    expect(errors).toEqual([]);
  },
});
