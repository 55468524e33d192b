import { expect, test } from "vitest";
import { SYMBOLOGIES, type Symbology } from "./symbology";
import { type BarcodeFault, barcodeFault } from "./validate";

test.each<[Symbology, string, string]>([
  ["EAN13", "400638133393", "1"],
  ["EAN8", "9638507", "4"],
  ["UPCA", "03600029145", "2"],
  ["UPCE", "0425261", "4"],
])("%s %s takes the check digit %s and no other", (symbology, digits, digit) => {
  expect(barcodeFault(symbology, digits)).toEqual({ kind: "missing-check-digit", digit });
  for (const last of "0123456789") {
    const expected = last === digit ? null : { kind: "wrong-check-digit", digit };
    expect(barcodeFault(symbology, digits + last)).toEqual(expected);
  }
});

test.each(SYMBOLOGIES)("%s refuses a blank value", (symbology) => {
  expect(barcodeFault(symbology, "")).toEqual({ kind: "empty" });
  expect(barcodeFault(symbology, "  ")).toEqual({ kind: "empty" });
});

test.each(SYMBOLOGIES)("%s recognises a number that a spreadsheet shortened", (symbology) => {
  for (const value of ["6.12206E+11", "4,687E+11", "1E+12", "4.00638e+12"]) {
    expect(barcodeFault(symbology, value)).toEqual({ kind: "exponent", value });
  }
});

test.each(["0001E5", "1E5", "SIZE+11", "A1.5E+11"])("%s is not taken for an exponent", (value) => {
  expect(barcodeFault("CODE128", value)).toBeNull();
});

test.each<[Symbology, string, BarcodeFault]>([
  ["EAN13", "12345", { kind: "wrong-length", length: 5, expected: 13 }],
  ["UPCA", "4006381333931", { kind: "wrong-length", length: 13, expected: 12 }],
  ["EAN8", "9638 5074", { kind: "bad-character", character: " " }],
  ["EAN8", "9638507٤", { kind: "bad-character", character: "٤" }],
  ["UPCE", "96385074", { kind: "wrong-first-digit" }],
  ["UPCE", "9638507", { kind: "wrong-first-digit" }],
  ["CODE39", "Box-1", { kind: "lower-case" }],
  ["CODE39", "*A1*", { kind: "bad-character", character: "*" }],
  ["CODE39", "a_1", { kind: "bad-character", character: "_" }],
  ["CODE128", "Café", { kind: "bad-character", character: "é" }],
  ["CODE128", "A😀", { kind: "bad-character", character: "😀" }],
  ["CODE128", "A\n", { kind: "bad-character", character: "\n" }],
  ["CODE128", "A\x7f", { kind: "bad-character", character: "\x7f" }],
  ["QR", "A\ud83d", { kind: "broken-character" }],
  ["QR", "\ude00A", { kind: "broken-character" }],
])("%s says what is wrong with %j", (symbology, value, fault) => {
  expect(barcodeFault(symbology, value)).toEqual(fault);
});

test.each<[Symbology, number]>([
  ["CODE39", 80],
  ["CODE128", 80],
  ["QR", 1000],
])("%s holds %i characters", (symbology, max) => {
  expect(barcodeFault(symbology, "A".repeat(max))).toBeNull();
  expect(barcodeFault(symbology, "A".repeat(max + 1))).toEqual({
    kind: "too-long",
    length: max + 1,
    max,
  });
});

test("QR counts an emoji as one character", () => {
  expect(barcodeFault("QR", "a😀".repeat(500))).toBeNull();
});

test("QR text must also fit in bytes", () => {
  expect(barcodeFault("QR", "日".repeat(984))).toBeNull();
  expect(barcodeFault("QR", `${"日".repeat(984)}a`)).toEqual({ kind: "too-many-bytes", excess: 1 });
});
