import fc from "fast-check";
import { expect, test } from "vitest";
import { element, project, text } from "../../test/builders";
import { moveElement } from "./edits";
import { rescaleDesign } from "./rescale";

const ORIGINAL_SIZE = { width: 100, height: 150 };
const { design } = project({
  layoutId: "single-100x150",
  elements: [text("a", [10, 20, 40, 30]), element("rect", [0, 0, 100, 150], { strokeMm: 1 })],
});

test("scales boxes, font sizes and strokes uniformly about the centre", () => {
  expect(rescaleDesign(design, { width: 200, height: 75 }).elements).toMatchObject([
    { xMm: 80, yMm: 10, wMm: 20, hMm: 15, sizePt: 5, minSizePt: 2.5 },
    { xMm: 75, yMm: 0, wMm: 50, hMm: 75, strokeMm: 0.5 },
  ]);
});

test("restores the design on returning to its original size", () => {
  const side = fc.integer({ min: 10, max: 300 });
  const sizeSequence = fc.array(fc.record({ width: side, height: side }), { maxLength: 5 });
  fc.assert(
    fc.property(sizeSequence, (sizes) => {
      let current = design;
      for (const size of [...sizes, ORIGINAL_SIZE]) current = rescaleDesign(current, size);
      expect(current.elements[0]).toMatchObject({
        xMm: expect.closeTo(10, 6),
        yMm: expect.closeTo(20, 6),
        wMm: expect.closeTo(40, 6),
        sizePt: expect.closeTo(10, 6),
      });
    }),
  );
});

test("scales to fit when an edit would not fit the original size", () => {
  const wide = rescaleDesign(design, { width: 200, height: 75 });
  const edited = moveElement(wide, wide.elements[0].id, { x: 0, y: 0, width: 200, height: 10 });
  expect(rescaleDesign(edited, ORIGINAL_SIZE).elements[0]).toMatchObject({ xMm: 0, wMm: 100 });
});
