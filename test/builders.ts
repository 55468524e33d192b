import { PNG } from "pngjs";
import { NO_FILL } from "@/fill/schema";
import { findStock } from "@/layouts/stock";
import { blankDesign } from "@/projects/project-layout";
import { projectSchema } from "@/projects/schema";

const CREATED = "2027-01-07T09:00:00.000Z";

export function stockLayout(id) {
  return findStock(id).layout;
}

/** `box` is x, y, width and height. */
export function element(kind, box, rest = {}) {
  const [xMm, yMm, wMm, hMm] = box;
  return { id: `${kind}-${box.join("-")}`, kind, xMm, yMm, wMm, hMm, rotation: 0, z: 0, ...rest };
}

export function text(content, box = [2, 2, 34, 17], rest = {}) {
  return element("text", box, {
    text: content,
    sizePt: 10,
    minSizePt: 5,
    colorMapping: null,
    ...rest,
  });
}

export function barcode(symbology, value, box = [4, 4, 55, 16], rest = {}) {
  return element("barcode", box, { symbology, value, showText: true, ...rest });
}

export function listFill([headers, ...rows], rest = {}) {
  return {
    mode: "list",
    list: {
      fileName: "list.csv",
      delimiter: "comma",
      headers,
      rows,
      mapping: {},
      qtyColumn: null,
      ...rest,
    },
  };
}

export function numberingFill(count, rest = {}) {
  return { mode: "numbering", numbering: { ...NO_FILL.numbering, count, ...rest } };
}

export function project({
  layoutId = "letter-30",
  layout = stockLayout(layoutId),
  elements = [text("Hello")],
  fill = {},
  ...rest
} = {}) {
  return projectSchema.parse({
    id: "project",
    name: "Project",
    layoutId: layout.id,
    design: { ...blankDesign(layout), elements: elements.map((each, z) => ({ ...each, z })) },
    fill: { ...NO_FILL, ...fill },
    printerId: null,
    usedCells: [],
    skipFirst: 0,
    printedAt: null,
    createdAt: CREATED,
    updatedAt: CREATED,
    deletedAt: null,
    ...rest,
  });
}

export function customLayout(rest = {}) {
  return {
    ...stockLayout("a4-21"),
    id: "custom",
    builtIn: false,
    name: "Jam jars",
    updatedAt: CREATED,
    ...rest,
  };
}

export function printer(rest = {}) {
  return { id: "printer", name: "Office", createdAt: CREATED, updatedAt: CREATED, ...rest };
}

export function calibration(rest = {}) {
  const figures = {
    scaleX: 1.01,
    scaleY: 1,
    offsetXmm: -1,
    offsetYmm: 0.5,
    fineXmm: 0.2,
    fineYmm: 0,
  };
  return {
    id: "calibration",
    printerId: "printer",
    pageKey: "a4",
    pageWmm: null,
    pageHmm: null,
    ...figures,
    updatedAt: CREATED,
    ...rest,
  };
}

/** Red at the top left, blue along the bottom and clear elsewhere, so that a turn or a flip shows. */
export function logoPng(width = 80, height = 40) {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [(index % width) / width, Math.floor(index / width) / height];
    if (y >= 0.7) png.data.set([0, 0, 200, 255], index * 4);
    else if (x < 0.4) png.data.set([200, 0, 0, 255], index * 4);
  }
  return PNG.sync.write(png);
}

export function photo(id = "photo") {
  return { id, widthPx: 80, heightPx: 40, base64: logoPng().toString("base64") };
}

export function backup(parts = {}) {
  return {
    version: 1,
    exportedAt: CREATED,
    projects: [],
    photos: [],
    layouts: [],
    printers: [],
    calibrations: [],
    ...parts,
  };
}

/** Text and bytes as they are, and anything else as JSON. */
export function bytesOf(content) {
  return Buffer.from(
    typeof content === "string" || content instanceof Uint8Array
      ? content
      : JSON.stringify(content),
  );
}

export function pickedFile(content, name = "list.csv") {
  const bytes = bytesOf(content);
  return { name, size: bytes.length, bytes: async () => bytes };
}
