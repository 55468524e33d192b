import { expect, test } from "vitest";
import { PAPERS } from "@/layouts/paper";
import { calibration } from "../../test/builders";
import {
  correctionMatrix,
  findCalibration,
  readCorrection,
  readMeasurement,
  suggestsPageScaling,
} from "./correction";

test("the offset is added first, and the scale turns about the cross", () => {
  const correction = readCorrection({ rulerX: "148", rulerY: "200", crossX: "21", crossY: "19" });
  const [scale, , , , shift] = correctionMatrix(correction);
  expect(scale * 100 + shift).toBeCloseTo(100.0676, 4);
  expect(suggestsPageScaling(correction)).toBe(false);
});

test("a page shrunk to 96% suggests the scaling setting", () => {
  expect(
    suggestsPageScaling(
      readCorrection({ rulerX: "144", rulerY: "192", crossX: "23,4", crossY: "25.14" }),
    ),
  ).toBe(true);
});

test.each([
  ["75", 75],
  ["225", 225],
  ["14.8 cm", 148],
  ["74.9", null],
  ["225.1", null],
  ["14.8", null],
  ["", null],
])("a ruler of %j reads as %j", (text, mm) => {
  expect(readMeasurement("rulerX", text)).toBe(mm);
});

test("a correction serves one printer and one page size, and the newest wins", () => {
  const all = [
    calibration({ id: "old" }),
    calibration({ id: "new", updatedAt: "2027-03-01T00:00:00Z" }),
    calibration({ id: "roll", pageKey: "custom", pageWmm: 62, pageHmm: 29 }),
  ];
  const pages = [PAPERS.a4, PAPERS.letter, { width: 62, height: 29 }, { width: 29, height: 62 }];
  expect(pages.map((page) => findCalibration(all, "printer", page)?.id)).toEqual([
    "new",
    undefined,
    "roll",
    undefined,
  ]);
  expect(findCalibration(all, "other", PAPERS.a4)).toBeUndefined();
});
