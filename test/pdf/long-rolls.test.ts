import { beforeAll, describe, expect, test } from "vitest";
import { barcode, element, logoPng, numberingFill, photo, project, text } from "../builders";
import { scan } from "../scan";
import { print } from "./press";

describe("5,000 barcode labels on a roll", () => {
  let pdf;
  beforeAll(async () => {
    const elements = [barcode("CODE128", "{number}", [4, 4, 45, 16])];
    ({ pdf } = await print(
      project({ layoutId: "single-54x25", elements, fill: numberingFill(5000) }),
    ));
  });

  test("produce 5,000 pages", () => {
    expect(pdf.pages).toBe(5000);
  });

  test("end with a barcode that scans", async () => {
    expect(await scan(await pdf.png(5000))).toMatchObject([{ text: "5000" }]);
  });
});

describe("a PDF merged from three chunks", () => {
  const narrowPhoto = {
    id: "narrow",
    widthPx: 40,
    heightPx: 80,
    base64: logoPng(40, 80).toString("base64"),
  };
  const printRoll = (fill) =>
    print(
      project({
        layoutId: "single-54x25",
        elements: [
          text("{number}", [2, 2, 20, 8]),
          element("photo", [2, 12, 20, 10], { photoId: "photo" }),
          element("photo", [30, 2, 10, 20], { photoId: "narrow" }),
        ],
        fill,
      }),
      { photos: [photo(), narrowPhoto] },
    );
  let merged;
  beforeAll(async () => {
    merged = await printRoll(numberingFill(1001));
  });

  test.each([1, 500, 501, 1000, 1001])("has label %i on that page", async (pageNumber) => {
    expect(await merged.pdf.words(pageNumber)).toEqual([String(pageNumber)]);
  });

  test("renders a page like the same label printed alone", async () => {
    const mergedPage = await merged.pdf.png(777);
    const single = await printRoll(numberingFill(1, { start: 777 }));
    expect(mergedPage.equals(await single.pdf.png(1))).toBe(true);
  });

  test("embeds each of two photos and its transparency mask once", () => {
    const source = Buffer.from(merged.bytes).toString("latin1");
    expect(source.match(/\/Subtype \/Image/g)).toHaveLength(4);
  });
});
