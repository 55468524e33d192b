import { expect, test } from "vitest";
import type { Symbology } from "@/barcodes/symbology";
import { barcodeFault } from "@/barcodes/validate";
import { barcodeFaultMessage } from "./barcode-messages";

test.each<[Symbology, string, string]>([
  ["QR", "has no value", ""],
  ["EAN13", "add 1 at the end", "400638133393"],
  ["EAN8", "should be 4", "96385075"],
  ["UPCA", "UPC-A takes 12 digits, and this has 3", "123"],
  ["UPCE", "starts with 0 or 1", "96385074"],
  ["CODE128", "spreadsheet shortened this code to 6.12206E+11", "6.12206E+11"],
  ["EAN13", "Format the column as text and export again", "4,687E+11"],
  ["EAN8", "EAN-8 can’t hold a space", "9638 5074"],
  ["CODE39", "Use capitals", "abc"],
  ["CODE39", "Code 39 can’t hold “&”", "A&B"],
  ["CODE128", "Code 128 can’t hold “é”", "Café"],
  ["CODE128", "a tab", "A\tB"],
  ["CODE128", "a line break", "A\nB"],
  ["CODE128", "hidden character U+00A0", "A\u00a0B"],
  ["QR", "half of an emoji", "\ud83d"],
  ["QR", "1,001 characters. Shorten it to 1,000", "a".repeat(1001)],
  ["QR", "48 bytes too long", "日".repeat(1000)],
  ["QR", "1 byte too long", `${"日".repeat(984)}a`],
])("%s: %s", (symbology, words, value) => {
  const fault = barcodeFault(symbology, value);
  expect(fault && barcodeFaultMessage(symbology, fault)).toContain(words);
});
