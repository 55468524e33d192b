import { expect, test } from "vitest";
import { regionOf } from "./region";

test.each([
  ["en-US", "US", { unit: "in", paper: "letter", dateFormat: "MM/DD/YYYY" }],
  ["en-GB", "GB", { unit: "mm", paper: "a4", dateFormat: "DD/MM/YYYY" }],
  ["de-DE", "DE", { unit: "mm", paper: "a4", dateFormat: "DD.MM.YYYY" }],
  ["es-MX", "MX", { unit: "mm", paper: "letter", dateFormat: "DD/MM/YYYY" }],
  ["en-US", "AU", { unit: "mm", paper: "a4", dateFormat: "DD/MM/YYYY" }],
  ["ja", null, { unit: "mm", paper: "a4", dateFormat: "YYYY-MM-DD" }],
])("%s in %s", (languageTag, regionCode, region) => {
  expect(regionOf({ languageTag, regionCode })).toEqual(region);
});
