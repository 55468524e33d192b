import { fold } from "@/base/fold";
import { MM_PER_INCH } from "@/drawing/units";
import { cellCount } from "./cells";
import { parseLength } from "./lengths";
import { pageKeyOf, pageSize } from "./paper";
import type { Layout } from "./schema";
import type { ProductCode, Stock } from "./stock";

/** Boxes round sizes to the millimetre, or to a sixteenth of an inch. */
const SIZE_TOLERANCE_MM = MM_PER_INCH / 32 + 0.25;
const SIZE =
  /^([\d.,¼-¾⅐-⅞][^a-z×*"”″]*)(?:mm|cm|in|["”″])?\s*(?:[x×*]|by)([^a-z"”″]+)(mm|cm|in|["”″])?(?:ch|ches)?$/;
const FILLER = new Set(["label", "labels", "sheet", "sheets", "per", "us"]);

export interface LayoutMatch {
  layout: Layout;
  /** The product that the query named. */
  code?: ProductCode;
}

/** Finds layouts by product code, label size, name, paper or count, best match first. */
export function searchLayouts(stock: readonly Stock[], query: string): LayoutMatch[] {
  const text = fold(query);
  const sizes = sizesIn(text);
  const words = text
    .split(/\s+/)
    .map(compact)
    .filter((word) => word !== "" && !FILLER.has(word));
  return stock
    .flatMap((item) => (sizes.length > 0 ? matchSize(item, sizes) : matchWords(item, words)))
    .sort((a, b) => a.rank - b.rank)
    .map(({ layout, code }) => ({ layout, code }));
}

type Ranked = LayoutMatch & { rank: number };

/** "4x6" may be inches or millimetres, so it gives both. */
function sizesIn(text: string): [number, number][] {
  const [, first = "", second = "", unit = ""] = SIZE.exec(text) ?? [];
  return (["mm", "in"] as const).flatMap((assumed): [number, number][] => {
    const [a, b] = [parseLength(first + unit, assumed), parseLength(second + unit, assumed)];
    return a === null || b === null ? [] : [[Math.max(a, b), Math.min(a, b)]];
  });
}

function matchSize({ layout }: Stock, sizes: [number, number][]): Ranked[] {
  const sides = [layout.labelWmm, layout.labelHmm];
  const misses = sizes.map(([long, short]) =>
    Math.max(Math.abs(long - Math.max(...sides)), Math.abs(short - Math.min(...sides))),
  );
  return Math.min(...misses) <= SIZE_TOLERANCE_MM ? [{ layout, rank: 0 }] : [];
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
