import { expect } from "@playwright/test";
import { element, logoPng, project, text } from "../test/builders";
import { test } from "./support/app";

const A4_21 = [63.5, 38.1];

async function expectBox(app, [x, y, width, height]) {
  const fields = {
    "From left (mm)": x,
    "From top (mm)": y,
    "Width (mm)": width,
    "Height (mm)": height,
  };
  for (const [name, value] of Object.entries(fields)) {
    await expect
      .poll(async () => Number(await app.field(name).inputValue()), name)
      .toBeCloseTo(value, 0);
  }
}

test("a drag moves, snaps with a tick, resizes, and is one undo step", async ({ app }) => {
  await app.open(project({ layoutId: "a4-21", elements: [text("Jam", [4, 4, 20, 10])] }));
  const at = await app.canvas(A4_21);
  await app.drag(at(14, 9), at(31.3, 26));
  await expect(app.field("From left (mm)")).toHaveValue("21.8");
  expect(await app.calls("tick")).toBeGreaterThan(0);

  await app.drag(at(41.75, 31), at(54.75, 35));
  await expectBox(app, [21.75, 21, 33, 14]);
  await app.tap("Undo");
  await expectBox(app, [21.75, 21, 20, 10]);
  await app.tap("Undo");
  await expectBox(app, [4, 4, 20, 10]);
  await expect(app.button("Undo")).toBeDisabled();
  await app.tap("Redo");
  await expectBox(app, [21.75, 21, 20, 10]);
});

test("a tap selects text over a full-size rectangle, and a near miss finds a tiny icon", async ({
  app,
  page,
}) => {
  const elements = [
    element("rect", [0, 0, 38.1, 21.17], { strokeMm: 0.4, filled: true, color: "orange" }),
    text("Jam", [2, 2, 20, 8]),
    element("icon", [30, 15, 1.5, 1.5], { iconKey: "star" }),
  ];
  await app.open(project({ layoutId: "a4-65", elements }));
  const at = await app.canvas([38.1, 21.17]);
  await page.touchscreen.tap(...at(10, 6));
  await expect(app.field("Text")).toHaveValue("Jam");
  await page.touchscreen.tap(...at(32.5, 17.5));
  await expect(app.button("Change icon")).toBeVisible();
  await page.touchscreen.tap(...at(10, 17));
  await expect(app.radio("Filled")).toBeChecked();
});

test("a pinch zooms without moving anything", async ({ app, page }) => {
  await app.open(project({ layoutId: "a4-21", elements: [text("Jam", [4, 4, 55, 30])] }));
  const [x, y] = (await app.canvas(A4_21))(30, 19);
  const input = await page.context().newCDPSession(page);
  const fingers = (gap) => [
    { x: x - gap, y },
    { x: x + gap, y },
  ];
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingers(20) });
  for (const gap of [30, 45, 60, 80, 100])
    await input.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingers(gap) });
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await app.tap("Show the whole label");
  await expect(app.button("Show the whole label")).toBeHidden();
  await expect(app.button("Undo")).toBeDisabled();
});

test("an element is reached, moved, turned, copied, restacked and deleted by buttons alone", async ({
  app,
}) => {
  await app.open(project({ layoutId: "a4-21", elements: [text("Jam", [4, 10, 50, 10])] }));
  await app.tap("Jam", "Increase From left (mm)", "Increase From left (mm)", "Rotate 90°");
  await expectBox(app, [25, 0, 10, 38.1]);
  await app.tap("Rotate 90°");
  await expectBox(app, [5, 10, 50, 10]);
  await app.tap("Duplicate");
  await app.type({ Text: "Honey" });
  await app.checkbox("Bold").click();
  await app.radio("Align right").click();
  await app.radio("Green").click();
  await app.tap("Send back", "Done", "Jam", "Delete", "Back");
  await expect
    .poll(async () => (await app.storedProjects())[0].design.elements)
    .toMatchObject([
      { text: "Honey", rotation: 180, z: 0, bold: true, align: "right", color: "green" },
    ]);
});

test("when the keyboard takes half the screen, the label and the focused field stay in view", async ({
  app,
  page,
}) => {
  await app.open(project({ layoutId: "a4-21" }));
  await app.tap("Hello");
  await app.field("Height (mm)").click();
  await page.setViewportSize({ width: 390, height: 460 });
  await expect(app.field("Height (mm)")).toBeInViewport({ ratio: 1 });
  const canvas = await page.getByRole("img", { name: /^The label, / }).boundingBox();
  expect(canvas.height).toBeGreaterThan(120);
  // The panel's height is animated, so its header reaches its final position later.
  const getHeaderTop = async () => (await app.button("Done").boundingBox()).y;
  await expect.poll(getHeaderTop).toBeGreaterThanOrEqual(canvas.y + canvas.height);
});

test("icons are found by synonym and by group", async ({ app }) => {
  await app.newProject();
  await app.tap("Add icon");
  await app.radio("Kids").click();
  await expect(app.button("Snowflake")).toBeHidden();
  await app.search("zebra");
  await app.sees("No icons match 'zebra'");
  await app.search("frozen");
  await app.tap("Snowflake", "Change icon", "Paw print", "Done");
  await expect(app.button("Paw print")).toBeVisible();
  await expect(app.button("Snowflake")).toBeHidden();
});

test("a photo is reduced to 2,000 px; a refused camera and a bad picture say so", async ({
  app,
}) => {
  await app.newProject();
  await app.tap("Add photo");
  await app.pick("Library", "not a picture", "broken.png", "image/png");
  await app.sees("That picture can't be read.");
  expect(await app.calls("camera")).toBe(0);
  await app.behave({ camera: "cancel" });
  await app.tap("Add photo", "Camera");
  await app.sees("Camera access is off; enable it in Settings or choose from library.");

  await app.tap("Add photo");
  await app.pick("Library", logoPng(3000, 1500), "logo.png", "image/png");
  await app.tap("Done", "Back", "Menu", "Backup & restore");
  const { photos } = JSON.parse((await app.download("Save backup")).bytes);
  expect(photos).toMatchObject([
    { widthPx: 2000, heightPx: 1000, base64: expect.stringMatching(/^iVBOR/) },
  ]);
});

test("a change of layout rescales the design, and undo brings both back", async ({ app }) => {
  await app.open(
    project({ layoutId: "a4-21", elements: [text("Jam", [0, 0, 63.5, 38.1], { sizePt: 18 })] }),
  );
  await app.tap("Project menu", /^Change layout/, /^A4 65/, "Jam");
  await expectBox(app, [1.4, 0, 35.3, 21.2]);
  await expect(app.field("Size (pt)")).toHaveValue("10");
  await app.tap("Undo");
  await expectBox(app, [0, 0, 63.5, 38.1]);
  await app.tap("Project menu");
  await expect(app.button("Change layout A4 21")).toBeVisible();
});

test("a complete UPC-A typed into an EAN-13 offers to switch the type", async ({ app }) => {
  await app.newProject();
  await app.tap("Add barcode", /^EAN-13/);
  await app.type({ Value: "036000291452" });
  await app.tap("This is a complete UPC-A. Switch to it", "Done");
  await expect(app.button("UPC-A 036000291452")).toBeVisible();
});
