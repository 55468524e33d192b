import { expect } from "@playwright/test";
import { project } from "../test/builders";
import { test } from "./support/app";

async function leaveAndReturn(app) {
  await app.setVisibility("hidden");
  await app.setVisibility("visible");
}

test("ads show on the project list and on return, and never inside a project", async ({ app }) => {
  await app.sees("Test banner");
  await leaveAndReturn(app);
  expect(await app.calls("interstitial")).toBe(1);

  await app.newProject();
  const banners = await app.calls("banner");
  for (const next of ["Data fill", "Print setup", "Print"]) {
    await leaveAndReturn(app);
    await expect(app.page.getByText("Test banner")).toHaveCount(0);
    await app.tap(next);
  }
  await leaveAndReturn(app);
  expect([await app.calls("banner"), await app.calls("interstitial")]).toEqual([banners, 1]);
});

test("the third mark's interstitial waits until the project is closed", async ({ app }) => {
  const mark = ["Print", "Mark as printed"];
  await app.open(project());
  await app.tap(
    "Print setup",
    ...mark,
    ...mark,
    "Back",
    "Back",
    /^Project /,
    "Print setup",
    ...mark,
    "Back",
  );
  expect(await app.calls("interstitial")).toBe(0);
  await app.tap("Back");
  await expect.poll(() => app.calls("interstitial")).toBe(1);
});

for (const banner of ["fail", "hang", "cancel"]) {
  test(`a banner slot that is set to ${banner} leaves no gap`, async ({ app, page }) => {
    await page.addInitScript((behaviours) => (globalThis.recorder = { calls: [], behaviours }), {
      banner,
    });
    await app.start();
    await app.restore({ projects: [project()] });
    const { y, height } = await app.button("New project").boundingBox();
    expect(page.viewportSize().height - y - height).toBe(12);
  });
}
