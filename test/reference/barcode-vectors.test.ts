import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { z } from "zod";
import { encodeRetail } from "@/barcodes/retail";
import { SYMBOLOGIES } from "@/barcodes/symbology";
import { barcodeFault } from "@/barcodes/validate";
import { readBack } from "../scan";
import { referencePath } from "./reference-path";

const vector = z.object({
  symbology: z.enum(SYMBOLOGIES),
  data: z.string(),
  rows: z.array(z.string()),
  origin: z.string(),
  zbar_reads: z.string(),
});

const vectors = z
  .array(vector)
  .parse(JSON.parse(readFileSync(referencePath("data/barcodes/zint-vectors.json"), "utf8")));

test("Zint's vectors cover every symbology", () => {
  expect(new Set(vectors.map(({ symbology }) => symbology))).toEqual(new Set(SYMBOLOGIES));
});

test.each(vectors)(
  "$symbology agrees with $origin",
  async ({ symbology, data, rows, zbar_reads }) => {
    const fault = barcodeFault(symbology, data);
    const value = fault?.kind === "missing-check-digit" ? data + fault.digit : data;
    expect(barcodeFault(symbology, value)).toBeNull();

    // These leave the encoder choices, so only the text has to agree.
    if (symbology === "QR" || symbology === "CODE128" || symbology === "CODE39") {
      expect(await readBack(symbology, value)).toEqual([zbar_reads]);
      return;
    }
    const runs = Array.from(encodeRetail(symbology, value), (width, i) =>
      (i % 2 ? "0" : "1").repeat(Number(width)),
    );
    expect(value).toBe(zbar_reads);
    expect([runs.join("")]).toEqual(rows);
  },
);
