import { fold } from "@/base/fold";
import { cellCount } from "./cells";
import { pageKeyOf, pageSize } from "./paper";
import type { Layout } from "./schema";
import { searchBySize } from "./size-search";
import type { ProductCode, Stock } from "./stock";

/** A product code without its leading zeros or pack-size suffix: "l7160" in "l7160-100". */
const CODE_TOKEN = /\b0*([a-z]{0,2}\d{4,7})(?![\d.,]\d)/g;
const FILLER = new Set(["label", "labels", "sheet", "sheets", "per", "us"]);

export interface LayoutMatch {
  layout: Layout;
  /** The product that the query named. */
  code?: ProductCode;
}

/** Finds layouts by product code, label size, name, paper or count, best match first. */
export function searchLayouts(stock: readonly Stock[], query: string): LayoutMatch[] {
  const text = fold(query);
  const layouts = stock.map(({ layout }) => layout);
  const sizeMatches = searchBySize(layouts, text).map((layout) => ({ layout }));
  // Without this guard, "2 1/2" would match every code that contains "212".
  const isLength = /\d[.,/]\d/.test(text) && !/[a-z]/.test(text);
  const wordMatches = isLength ? [] : searchByWords(stock, splitWords(text));
  const matches = [
    ...(wordMatches.length > 0 ? wordMatches : searchByCodeTokens(stock, text)),
    ...sizeMatches,
  ];
  return matches.filter(
    (match, index) => matches.findIndex(({ layout }) => layout === match.layout) === index,
  );
}

type Ranked = LayoutMatch & { rank: number };

function splitWords(text: string): string[] {
  return text
    .replace(/(\d)[ -]?up\b/, "$1")
    .split(/\s+/)
    .map(compact)
    .filter((word) => word !== "" && !FILLER.has(word));
}

function searchByWords(stock: readonly Stock[], words: string[]): Ranked[] {
  return stock.flatMap((item) => matchWords(item, words)).sort((a, b) => a.rank - b.rank);
}

/** Finds whole codes amid other packaging text. A brand named in `text` still has to match. */
function searchByCodeTokens(stock: readonly Stock[], text: string): Ranked[] {
  const brands = new Set(
    stock.flatMap(({ codes }) => codes.map(({ brand }) => brand.toLowerCase())),
  );
  const brandWords = splitWords(text).filter((word) => brands.has(word));
  return [...text.matchAll(CODE_TOKEN)]
    .flatMap(([, code = ""]) => searchByWords(stock, [...brandWords, code]))
    .filter(({ rank }) => rank <= 1);
}

function compact(text: string): string {
  return text.toLowerCase().replace(/[\s\-–/#®™(),.]/g, "");
}

function matchWords({ layout, codes }: Stock, words: string[]): Ranked[] {
  const count = cellCount(layout);
  const page = pageKeyOf(pageSize(layout));
  const traits = [layout.shape, String(count), page === "custom" && count === 1 ? "roll" : page];
  const rest = words.filter((word) => !traits.includes(word));
  const name = compact(fold(layout.name));
  if (rest.every((word) => name.includes(word))) return [{ layout, rank: 0 }];

  const ranked = codes.map((code) => ({ layout, code, rank: codeRank(code, rest) }));
  return ranked
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, 1);
}

function codeRank(product: ProductCode, words: string[]): number {
  const brand = compact(product.brand);
  const code = compact(product.code);
  const wanted = words
    .filter((word) => word.length < 2 || !brand.includes(word))
    .join("")
    .replace(brand, "");
  if (wanted === code) return 0;
  // "7160" for L7160.
  if (wanted === code.replace(/^\D+/, "")) return 1;
  if (code.startsWith(wanted)) return 2;
  return code.includes(wanted) ? 3 : Infinity;
}
