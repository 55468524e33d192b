import type { Size } from "@/drawing/geometry";
import type { Layout } from "./schema";

export const PAPERS = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
} satisfies Record<string, Size>;

export type PageKey = keyof typeof PAPERS | "custom";

/** People round Letter to 216 × 279. */
const SAME_PAGE_MM = 0.5;

export function pageSize({ pageWmm, pageHmm }: Pick<Layout, "pageWmm" | "pageHmm">): Size {
  return { width: pageWmm, height: pageHmm };
}

export function isSamePage(a: Size, b: Size): boolean {
  return (
    Math.abs(a.width - b.width) <= SAME_PAGE_MM && Math.abs(a.height - b.height) <= SAME_PAGE_MM
  );
}

export function pageKeyOf(page: Size): PageKey {
  if (isSamePage(page, PAPERS.a4)) return "a4";
  return isSamePage(page, PAPERS.letter) ? "letter" : "custom";
}

export function isRoll(layout: Layout): boolean {
  return layout.cols === 1 && layout.rows === 1 && pageKeyOf(pageSize(layout)) === "custom";
}
