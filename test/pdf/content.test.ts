import fc from "fast-check";
import { PNG } from "pngjs";
import { describe, expect, test } from "vitest";
import { layOutBarcode } from "@/barcodes/layout";
import { barcodeFault } from "@/barcodes/validate";
import {
  barcode,
  customLayout,
  element,
  listFill,
  numberingFill,
  photo,
  project,
  stockLayout,
  text,
} from "../builders";
import { scan } from "../scan";
import { print } from "./press";

const SQUARE = customLayout({
  ...stockLayout("single-100x150"),
  id: "square",
  builtIn: false,
  pageHmm: 100,
  labelHmm: 100,
});
const scanned = async (png) => (await scan(png)).map((code) => code.text);

/** Prints each value on a page of its own, and reads the pages back. */
async function roundTrip(code, values, dpi = 200) {
  const fill = listFill([["value"], ...values.map((value) => [value])]);
  const { pdf, problems } = await print(project({ layout: SQUARE, elements: [code], fill }), {
    layouts: [SQUARE],
  });
  expect(problems).toEqual([]);
  const read = [];
  for (let page = 1; page <= pdf.pages; page++)
    read.push(...(await scanned(await pdf.png(page, dpi))));
  return read;
}

describe("barcodes are read back from the PDF", () => {
  const retail = (symbology, pattern) =>
    fc.stringMatching(pattern).map((digits) => digits + barcodeFault(symbology, digits).digit);
  const VALUES = {
    EAN13: retail("EAN13", /^\d{12}$/),
    EAN8: retail("EAN8", /^\d{7}$/),
    UPCA: retail("UPCA", /^\d{11}$/),
    UPCE: retail("UPCE", /^[01]\d{6}$/),
    CODE128: fc.stringMatching(/^[!-~][ -~]{0,10}[!-~]$/),
    CODE39: fc.stringMatching(/^[A-Z0-9][A-Z0-9 .$/+%-]{0,8}[A-Z0-9]$/),
    QR: fc.string({ unit: "grapheme", maxLength: 60 }).map((value) => `Q${value}R`),
  };
  const cases = Object.keys(VALUES).flatMap((symbology) =>
    [0, 90, 180, 270].map((rotation) => [symbology, rotation]),
  );

  test.each(cases)("%s turned %i°", async (symbology, rotation) => {
    const values = fc
      .sample(fc.noBias(VALUES[symbology]), 12)
      .slice(rotation / 30, rotation / 30 + 3);
    const read = await roundTrip(
      barcode(symbology, "{value}", [10, 30, 80, 40], { rotation }),
      values,
    );
    expect(read).toEqual(values.map((value) => (symbology === "UPCA" ? `0${value}` : value)));
  });

  test("QR at every version", async () => {
    const byWidth = new Map();
    for (let length = 1; length <= 780; length++) {
      const value = Array.from({ length }, (_, index) =>
        String.fromCharCode(0x4e00 + ((index * 7919 + length) % 20_000)),
      ).join("");
      byWidth.set(
        layOutBarcode({ symbology: "QR", value, width: 1, height: 1 }).enoughWidthMm,
        value,
      );
    }
    const values = [...byWidth.values()];
    expect(values).toHaveLength(40);
    expect(await roundTrip(barcode("QR", "{value}", [5, 5, 90, 90]), values)).toEqual(values);
  });

  test("QR in other scripts", async () => {
    expect(await roundTrip(barcode("QR", "{value}", [5, 5, 20, 20]), ["Привет € 日本"])).toEqual([
      "Привет € 日本",
    ]);
  });

  test.each([
    ["inside a frame that touches its box", false],
    ["on a black ground", true],
  ])("Code 39 %s", async (_, filled) => {
    const elements = [
      element("rect", [9, 3, 32, 18], { strokeMm: 1, filled }),
      barcode("CODE39", "A123", [10, 4, 30, 16]),
    ];
    const { pdf, problems } = await print(project({ layoutId: "single-62x29", elements }));
    expect([await scanned(await pdf.png()), problems]).toEqual([["A123"], []]);
  });

  test("Code 128 in black and white at 203 dpi, with a warning once it is too narrow", async () => {
    const sized = (width) =>
      print(
        project({
          layoutId: "single-54x25",
          elements: [barcode("CODE128", "SKU-000001", [4, 4, width, 16])],
        }),
      );
    const { pdf, problems } = await sized(45);
    const picture = PNG.sync.read(await pdf.png(1, 203));
    picture.data = picture.data.map((value) => (value < 128 ? 0 : 255));
    expect([await scanned(PNG.sync.write(picture)), problems]).toEqual([["SKU-000001"], []]);
    expect((await sized(25)).problems).toMatchObject([{ kind: "thin-bars" }]);
  });

  test("one long name far down is named, and is cut off before the QR code beside it", async () => {
    const rows = Array.from({ length: 100 }, (_, index) => [
      index === 86 ? "W".repeat(120) : "Ada",
      `id-${index}`,
    ]);
    const elements = [
      barcode("QR", "{id}", [30, 2, 21, 21]),
      text("{name}", [2, 8, 28, 8], { minSizePt: 8 }),
    ];
    const { pdf, problems } = await print(
      project({ layoutId: "single-54x25", elements, fill: listFill([["name", "id"], ...rows]) }),
    );
    expect(problems).toMatchObject([{ row: 88, kind: "overflow" }]);
    expect(await scanned(await pdf.png(87))).toEqual(["id-86"]);
  });
});

describe("text", () => {
  test.each(["北京市 Łódź", '</text><script>alert("x")</script> &amp;', "a  b"])(
    "%j is real text, and the only text",
    async (words) => {
      const { pdf } = await print(
        project({ name: "</title><h1>Name", elements: [text(words, [1, 1, 65, 5])] }),
      );
      expect((await pdf.words()).join(" ").replaceAll(" ", "")).toBe(words.replaceAll(" ", ""));
    },
  );

  test("4 pt stays 4 pt", async () => {
    const { pdf } = await print(
      project({ elements: [text("Small print", undefined, { sizePt: 4 })] }),
    );
    expect(await pdf.texts()).toMatchObject([
      { text: "Small print", sizePt: expect.closeTo(4, 1) },
    ]);
  });
});

test("a photo on every label is embedded once", async () => {
  const elements = [text("{number}"), element("photo", [40, 2, 20, 10], { photoId: "photo" })];
  const { document, bytes } = await print(project({ elements, fill: numberingFill(90) }), {
    photos: [photo()],
  });
  expect(document.chunks[0].html.match(/data:image/g)).toHaveLength(1);
  // The picture, and the mask of its clear parts.
  expect(bytes.toString("latin1").match(/\/Subtype \/Image/g)).toHaveLength(2);
});
