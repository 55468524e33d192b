import fc from "fast-check";
import { expect, test } from "vitest";
import { freeCells, toggleCell } from "@/layouts/cells";
import { project, stockLayout } from "../../test/builders";
import { createImposer, labelNumbers, narrowRun, pageCount, usedAfter } from "./impose";
import { sheetsOf } from "./job";

const layout = stockLayout("letter-30");
const span = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const runOf = (count, use = {}) => ({
  labels: span(1, count).map((number) => ({ number, marks: () => [] })),
  sheets: sheetsOf(project(use), layout),
});
const cellsByPage = (run) =>
  span(0, pageCount(run) - 1).map((page) =>
    [...labelNumbers(run, page).keys()].map((cell) => cell + 1),
  );
const sheetUse = fc.record({ usedCells: fc.subarray(span(0, 29)), skipFirst: fc.nat(31) });

test.each([
  [30, {}, [span(1, 30)]],
  [31, {}, [span(1, 30), [1]]],
  [32, {}, [span(1, 30), [1, 2]]],
  [30, { skipFirst: 4 }, [span(5, 30), span(1, 4)]],
  [3, { skipFirst: 1, usedCells: [0, 2] }, [[2, 4, 5]]],
  [2, { skipFirst: 30 }, [[1, 2]]],
])("%i labels with %j", (count, use, pages) => {
  expect(cellsByPage(runOf(count, use))).toEqual(pages);
});

test("every label is placed once, in order, and a reprinted page is as it was", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 130 }), sheetUse, (count, use) => {
      const run = runOf(count, use);
      const pages = span(1, pageCount(run));
      const reprints = pages.map((page) => narrowRun(run, { of: "pages", from: page, to: page }));
      expect(reprints.flatMap(({ labels }) => labels)).toEqual(run.labels);
      expect(reprints.map(pageCount)).toEqual(pages.map(() => 1));
      expect(reprints.map((reprint) => labelNumbers(reprint, 0))).toEqual(
        pages.map((page) => labelNumbers(run, page - 1)),
      );
    }),
  );
});

test("a range of labels starts at the first free cell and keeps its numbers", () => {
  const run = narrowRun(runOf(90, { skipFirst: 2 }), { of: "labels", from: 44, to: 45 });
  expect([...labelNumbers(run, 0)]).toEqual([
    [2, 44],
    [3, 45],
  ]);
});

test.each([
  [2, { usedCells: [1, 9] }, [0, 1, 2, 9]],
  [31, { skipFirst: 2 }, [0, 1, 2]],
  [28, { skipFirst: 2 }, []],
])("%i labels on %j leave a last sheet without %j", (count, use, used) =>
  expect(usedAfter(runOf(count, use))).toEqual(used),
);

test("a tap changes that cell alone, and never takes the last free one", () => {
  fc.assert(
    fc.property(sheetUse, fc.nat(29), (use, cell) => {
      const before = freeCells(layout, use);
      const flipped = span(0, 29).filter((each) => before.includes(each) !== (each === cell));
      expect(freeCells(layout, toggleCell(layout, use, cell))).toEqual(
        flipped.length > 0 ? flipped : before,
      );
    }),
  );
});

test("cut lines go around the printed labels only", () => {
  expect(
    createImposer(runOf(4, { cutLines: true }))(0)
      .at(-1)
      .d.match(/M/g),
  ).toHaveLength(4);
});
