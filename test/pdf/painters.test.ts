import { PNG } from "pngjs";
import { expect, test } from "vitest";
import { createComposer } from "@/design/compose";
import { renderPng } from "@/drawing/skia-painter";
import { NO_VALUES } from "@/fill/entries";
import { templateWords } from "@/i18n/template-words";
import { ICONS } from "@/icons/icon-set";
import { labelDrawing } from "@/printing/label-image";
import { TEMPLATE_IDS, templateDesign } from "@/projects/templates";
import { sceneOf } from "@/stores/workbench";
import { barcode, element, photo, project, stockLayout, text } from "../builders";
import { print } from "./press";

const PIXELS_PER_MM = 10;
const SIZE = { width: 620, height: 290 };
const BOX = [18, 7, 26, 15];
const on = (elements) => project({ layoutId: "single-62x29", elements });

const KINDS = {
  text: text("Plum jam\nSpiced, 2027", BOX, { bold: true, align: "right", color: "purple" }),
  "clipped text": text("Much too long for this small box, by far. ".repeat(3), BOX, {
    minSizePt: 10,
  }),
  "other scripts": text("北京 한국 Łódź\nשלום 12\nمرحبا", BOX),
  date: element("date", BOX, { offsetDays: 3, format: "D MMM YYYY", prefix: "Use by" }),
  "EAN-8": barcode("EAN8", "96385074", BOX),
  QR: barcode("QR", "https://example.com", BOX),
  icon: element("icon", BOX, { iconKey: "truck", stroke: "bold", color: "green" }),
  rectangle: element("rect", BOX, { strokeMm: 1, color: "red" }),
  ellipse: element("ellipse", BOX, { strokeMm: 1, filled: true, color: "orange" }),
  line: element("line", BOX, { strokeMm: 0.8, color: "blue" }),
  photo: element("photo", BOX, { photoId: "photo" }),
};

/** The share of `a`'s inked pixels that have no like colour within 0.1 mm in `b`. */
function unmatched(a, b) {
  const colorAt = ({ data, width }, x, y) =>
    data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3);
  const differ = (one, other) =>
    one.some((value, channel) => Math.abs(value - other[channel]) > 90);
  const around = [-1, 0, 1].flatMap((dx) => [-1, 0, 1].map((dy) => [dx, dy]));
  let [inked, alone] = [0, 0];
  for (let y = 1; y < SIZE.height - 3; y++) {
    for (let x = 1; x < SIZE.width - 3; x++) {
      const color = colorAt(a, x, y);
      if (Math.min(...color) > 110) continue;
      inked++;
      if (around.every(([dx, dy]) => differ(color, colorAt(b, x + dx, y + dy)))) alone++;
    }
  }
  return alone / inked;
}

/** How far Skia's picture of one project is from the PDF of another. NaN if either is blank. */
async function disagreement(drawn, printed = drawn) {
  const { pdf, bench } = await print(printed, { photos: [photo()] });
  const marks = createComposer(drawn.design, sceneOf(bench, bench.library.store.getState().photos))
    .label(NO_VALUES)
    .marks();
  const png = renderPng(
    labelDrawing(drawn.design, marks),
    SIZE,
    bench.services.graphics,
    await bench.loadImages(["photo"]),
  );
  const [skia, paper] = [Buffer.from(png, "base64"), await pdf.png(1, PIXELS_PER_MM * 25.4)].map(
    (bytes) => PNG.sync.read(bytes),
  );
  return Math.max(unmatched(skia, paper), unmatched(paper, skia));
}

test.each(
  Object.keys(KINDS).flatMap((kind) => [0, 90, 180, 270].map((rotation) => [kind, rotation])),
)("Skia and the PDF agree on %s turned %i°", async (kind, rotation) => {
  expect(await disagreement(on([{ ...KINDS[kind], rotation }]))).toBeLessThan(0.02);
});

test.each(TEMPLATE_IDS)("Skia and the PDF agree on the %s template", async (template) => {
  const design = templateDesign(template, stockLayout("single-62x29"), templateWords(template), {
    dateFormat: "DD/MM/YYYY",
  });
  expect(await disagreement(on(design.elements))).toBeLessThan(0.01);
});

test("Skia and the PDF agree on all the icons", async () => {
  const icons = ICONS.map(({ key }, index) =>
    element("icon", [1 + (index % 11) * 5.4, 1 + Math.floor(index / 11) * 6.5, 5, 5], {
      iconKey: key,
    }),
  );
  expect(await disagreement(on(icons))).toBeLessThan(0.001);
});

test("the comparison notices a shift of 0.3 mm", async () => {
  expect(await disagreement(on([KINDS.text]), on([{ ...KINDS.text, xMm: 18.3 }]))).toBeGreaterThan(
    0.1,
  );
});
