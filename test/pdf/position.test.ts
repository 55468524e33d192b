import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { NO_CORRECTION, readCorrection } from "@/calibration/correction";
import { calibrationPage, outlinesPage } from "@/calibration/test-pages";
import { PAPERS } from "@/layouts/paper";
import { withDesignTurned } from "@/projects/project-layout";
import { calibration, element, printer, project, stockLayout } from "../builders";
import { FULL_PAGES, MAKERS_GRIDS, measureCells, worstMiss } from "./cell-places";
import { paperOf } from "./ink";
import { emptyApp, print, printMarks } from "./press";

const near = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
const dot = (x, y) => element("ellipse", [x - 1, y - 1, 2, 2], { strokeMm: 0, filled: true });

test.each(Object.keys(MAKERS_GRIDS))(
  "on %s every cell is within 0.1 mm, with no extra page",
  async (layoutId) => {
    const measured = await measureCells(layoutId, print);
    expect(measured.pdf.pages).toBe(FULL_PAGES);
    expect(worstMiss(measured)).toBeLessThan(0.1);
  },
);

test("one 4×6 label is one page of 288 × 432 pt", async () => {
  const { pdf } = await print(project({ layoutId: "single-4x6" }));
  expect([pdf.pages, await pdf.sizePt()]).toEqual([1, [288, 432]]);
});

test("a wide design fed narrow edge first is turned, and nothing is cut", async () => {
  const { pdf, document } = await print(
    project({ layoutId: "single-54x25", pageTurned: true, elements: [dot(2, 2), dot(52, 20)] }),
  );
  expect(document.chunks[0]).toMatchObject({ widthPt: 71, heightPt: 153 });
  const paper = await paperOf(pdf);
  expect([paper.centreNear(23, 2, 3), paper.centreNear(5, 52, 3)]).toEqual([
    near(23, 2),
    near(5, 52),
  ]);
});

test("an upright design lies turned in a sheet's cell", async () => {
  const upright = withDesignTurned(
    project({ layoutId: "a4-21", elements: [] }),
    stockLayout("a4-21"),
  );
  const { pdf } = await print({
    ...upright,
    design: { ...upright.design, elements: [dot(5, 60)] },
  });
  expect((await paperOf(pdf)).centreNear(10, 20, 5)).toEqual(near(7.2 + 3.5, 15.15 + 5));
});

test("the outlines test is printed corrected", async () => {
  const pdf = await printMarks(PAPERS.a4, outlinesPage(stockLayout("a4-21")), {
    ...NO_CORRECTION,
    fineXmm: 0.6,
  });
  expect((await paperOf(pdf)).centreNear(7, 30, 2).x).toBeCloseTo(7.8, 1);
});

describe("calibrating closes the loop", async () => {
  const marks = calibrationPage({ title: "Calibration", lines: [] }, (await emptyApp()).measure);
  const page = await paperOf(await printMarks(PAPERS.a4, marks));
  // The arms of the cross, and the tips of each ruler's first and last tick.
  const across = [
    page.centreNear(20, 14.5, 1),
    page.centreNear(40, 40.3, 1, 0.4),
    page.centreNear(190, 40.3, 1, 0.4),
  ].map(({ x }) => x);
  const down = [
    page.centreNear(14.5, 20, 1),
    page.centreNear(24.3, 50, 0.4, 1),
    page.centreNear(24.3, 250, 0.4, 1),
  ].map(({ y }) => y);

  const axis = fc
    .tuple(fc.integer({ min: 950, max: 1020 }), fc.integer({ min: -300, max: 300 }))
    .map(([scale, shift]) => [scale / 1000, shift / 100]);
  const fitToPage = [
    [0.96, 0],
    [0.96, 0],
  ];

  // Each printer scales about the middle of the page, then shifts.
  test.each([fitToPage, ...fc.sample(fc.noBias(fc.tuple(axis, axis)), 4)])(
    "for a printer with scale and shift %j across and %j down",
    async ([scaleX, shiftX], [scaleY, shiftY]) => {
      const onPaperX = (x) => 105 + (x - 105) * scaleX + shiftX;
      const onPaperY = (y) => 148.5 + (y - 148.5) * scaleY + shiftY;
      const [crossX, startX, endX] = across.map(onPaperX);
      const [crossY, startY, endY] = down.map(onPaperY);
      const typed = Object.entries({
        rulerX: endX - startX,
        rulerY: endY - startY,
        crossX,
        crossY,
      }).map(([name, mm]) => [name, mm.toFixed(2)]);
      const parts = {
        printers: [printer()],
        calibrations: [calibration(readCorrection(Object.fromEntries(typed)))],
      };

      const { places, papers } = await measureCells("a4-21", (job) =>
        print({ ...job, printerId: "printer" }, parts),
      );
      const throughPrinter = papers.map((paper) => ({
        centreNear(x, y, reach) {
          const drawn = paper.centreNear(
            (x - onPaperX(0)) / scaleX,
            (y - onPaperY(0)) / scaleY,
            reach,
          );
          return { x: onPaperX(drawn.x), y: onPaperY(drawn.y) };
        },
      }));
      expect(worstMiss({ places, papers: throughPrinter })).toBeLessThan(0.1);
    },
  );
});
