import type { Size } from "@/drawing/geometry";
import catalogue from "./catalogue.json";
import { PAPERS } from "./paper";
import type { Layout, Unit } from "./schema";

type Entry = (typeof catalogue)[number];

export interface ProductCode {
  brand: string;
  code: string;
}

/** A layout that ships with the app, and the products that are cut to it. */
export interface Stock {
  layout: Layout;
  codes: ProductCode[];
}

/** The catalogue starts with these five. */
const SHEET_IDS = ["letter-30", "letter-10", "a4-21", "a4-14", "a4-65"];

export const ONE_UP = {
  cols: 1,
  rows: 1,
  marginTop: 0,
  marginLeft: 0,
  marginRight: 0,
  marginBottom: 0,
  gapX: 0,
  gapY: 0,
};

function single(id: string, unit: Unit, { width, height }: Size): Layout {
  return {
    id,
    builtIn: true,
    // The interface names a built-in layout from its figures, in the user's language.
    name: "",
    unit,
    pageWmm: width,
    pageHmm: height,
    labelWmm: width,
    labelHmm: height,
    ...ONE_UP,
    radiusMm: 0,
    shape: "rect",
    updatedAt: new Date(0).toISOString(),
  };
}

function stockOf(entry: Entry, index: number): Stock {
  const { paper, cols, rows, left, top, pitchX, pitchY } = entry;
  const codes = Object.entries<string[] | undefined>(entry.codes).flatMap(([brand, list = []]) =>
    list.map((code) => ({ brand, code })),
  );
  // Projects store this id, so an entry's first code must never change.
  const id =
    SHEET_IDS[index] ??
    `${codes[0]?.brand} ${codes[0]?.code}`.toLowerCase().match(/\w+/g)!.join("-");
  const page = paper === "a4" || paper === "letter" ? PAPERS[paper] : entry;
  const layout: Layout = {
    ...single(id, paper === "letter" ? "in" : "mm", entry),
    pageWmm: page.width,
    pageHmm: page.height,
    cols,
    rows,
    marginLeft: left,
    marginTop: top,
    marginRight: Math.max(0, page.width - left - (cols - 1) * pitchX - entry.width),
    marginBottom: Math.max(0, page.height - top - (rows - 1) * pitchY - entry.height),
    gapX: pitchX - entry.width,
    gapY: pitchY - entry.height,
    radiusMm: entry.radius,
    shape: entry.round ? "round" : "rect",
  };
  return { layout, codes };
}

const CATALOGUE = catalogue.map(stockOf);

const SINGLES = [
  single("single-62x29", "mm", { width: 62, height: 29 }),
  single("single-54x25", "mm", { width: 54, height: 25 }),
  single("single-4x6", "in", { width: 101.6, height: 152.4 }),
  single("single-100x150", "mm", { width: 100, height: 150 }),
].map((layout) => ({ layout, codes: [] }));

/** The nine layouts that are offered without a search. */
export const BUILT_IN_LAYOUTS = [...CATALOGUE.slice(0, SHEET_IDS.length), ...SINGLES].map(
  ({ layout }) => layout,
);

/** The nine built-in layouts, then the rest of the catalogue. */
export const STOCK: Stock[] = [
  ...CATALOGUE.slice(0, SHEET_IDS.length),
  ...SINGLES,
  ...CATALOGUE.slice(SHEET_IDS.length),
];

const STOCK_BY_ID = new Map(STOCK.map((stock) => [stock.layout.id, stock]));

export function findStock(layoutId: string): Stock | undefined {
  return STOCK_BY_ID.get(layoutId);
}

export function findLayout(custom: ReadonlyMap<string, Layout>, id: string): Layout | undefined {
  return findStock(id)?.layout ?? custom.get(id);
}
