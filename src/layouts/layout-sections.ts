import { type LayoutMatch, searchLayouts } from "./layout-search";
import { type PageKey, pageKeyOf, pageSize } from "./paper";
import type { Layout } from "./schema";
import { BUILT_IN_LAYOUTS, STOCK, type Stock } from "./stock";

export interface Pinned {
  as: "suggested" | "current" | "new";
  id: string;
}

interface Browsing {
  query: string;
  custom: Layout[];
  /** The layouts that projects are on. */
  usedIds: ReadonlySet<string>;
  /** The region's paper, whose sheets come first. */
  paper: PageKey;
  pinned?: Pinned;
}

interface LayoutSection {
  title: Pinned["as"] | "builtIn" | "custom" | "used" | "found";
  matches: LayoutMatch[];
}

/** What a list of layouts shows. Each layout is in it at most once. */
export function layoutSections({
  query,
  custom,
  usedIds,
  paper,
  pinned,
}: Browsing): LayoutSection[] {
  const isLocal = ({ layout }: Stock) => pageKeyOf(pageSize(layout)) === paper;
  const stock = [...STOCK.filter(isLocal), ...STOCK.filter((item) => !isLocal(item))];
  const builtIn = stock.filter(({ layout }) => BUILT_IN_LAYOUTS.includes(layout));
  const catalogue = stock.filter((item) => !builtIn.includes(item));
  const own = custom
    .map((layout) => ({ layout, codes: [] }))
    .sort((a, b) => a.layout.name.localeCompare(b.layout.name));
  const all = [...builtIn, ...own, ...catalogue];
  if (query !== "") return [{ title: "found", matches: searchLayouts(all, query) }];

  const isPinned = ({ layout }: Stock) => layout.id === pinned?.id;
  const unpinned = (items: Stock[]) => items.filter((item) => !isPinned(item));
  return [
    { title: pinned?.as ?? "current", matches: all.filter(isPinned) },
    { title: "builtIn", matches: unpinned(builtIn) },
    { title: "custom", matches: unpinned(own) },
    { title: "used", matches: unpinned(catalogue).filter(({ layout }) => usedIds.has(layout.id)) },
  ];
}
