import type { Region } from "@/base/region";
import { type Excess, excessOf } from "./fit";
import { formatLength, parseLength, parseNumber } from "./lengths";
import { type PageKey, pageKeyOf, pageSize, PAPERS } from "./paper";
import { type Layout, MAX_ACROSS, MAX_PAGE_MM, type Unit } from "./schema";
import { BUILT_IN_LAYOUTS, ONE_UP } from "./stock";

const MIN_SIZE_MM = 2;

const SIZES = ["pageWmm", "pageHmm", "labelWmm", "labelHmm"] as const;
const SPACES = [
  "marginTop",
  "marginLeft",
  "marginRight",
  "marginBottom",
  "gapX",
  "gapY",
  "radiusMm",
] as const;
const COUNTS = ["cols", "rows"] as const;
const FIELDS = [...SIZES, ...SPACES, ...COUNTS];

export type LayoutField = (typeof FIELDS)[number];

export type FieldFault =
  | { kind: "not-a-number" }
  | { kind: "count"; max: number }
  | { kind: "too-small" | "too-large"; limitMm: number };

/** The custom layout form. */
export interface LayoutDraft {
  /** Exact millimetres, which a change of unit only shows differently. */
  layout: Layout;
  /** A roll's page is its one label, and follows that label's size. */
  page: PageKey | "roll";
  /** What the user typed, for the fields that they have touched. */
  typed: Partial<Record<LayoutField, string>>;
  /** The layout before `page` became "roll". Its grid is restored on switching back. */
  sheetLayout?: Layout;
}

export function draftOf(layout: Layout): LayoutDraft {
  const page = pageKeyOf(pageSize(layout));
  const fillsPage = layout.labelWmm === layout.pageWmm && layout.labelHmm === layout.pageHmm;
  return { layout, page: page === "custom" && fillsPage ? "roll" : page, typed: {} };
}

/** The region's commonest sheet, without the two margins that would only get in the way of a change. */
export function starterLayout({ paper, unit }: Region): Layout {
  const model = BUILT_IN_LAYOUTS.find((layout) => pageKeyOf(pageSize(layout)) === paper)!;
  return { ...model, unit, marginRight: 0, marginBottom: 0 };
}

function asRoll(layout: Layout): Layout {
  return { ...layout, ...ONE_UP, pageWmm: layout.labelWmm, pageHmm: layout.labelHmm };
}

export function isCount(field: LayoutField): boolean {
  return COUNTS.some((count) => count === field);
}

function read(field: LayoutField, text: string, unit: Unit): number | FieldFault {
  if (isCount(field)) {
    const count = parseNumber(text) ?? 0;
    return Number.isInteger(count) && count >= 1 && count <= MAX_ACROSS
      ? count
      : { kind: "count", max: MAX_ACROSS };
  }
  const least = SIZES.some((size) => size === field) ? MIN_SIZE_MM : 0;
  const mm = least === 0 && text.trim() === "" ? 0 : parseLength(text, unit);
  if (mm === null) return { kind: "not-a-number" };
  if (mm < least) return { kind: "too-small", limitMm: least };
  return mm > MAX_PAGE_MM ? { kind: "too-large", limitMm: MAX_PAGE_MM } : mm;
}

export function fieldText({ layout, typed }: LayoutDraft, field: LayoutField): string {
  return (
    typed[field] ??
    (isCount(field) ? String(layout[field]) : formatLength(layout[field], layout.unit))
  );
}

export function fieldFault({ layout, typed }: LayoutDraft, field: LayoutField): FieldFault | null {
  const text = typed[field];
  const value = text === undefined ? 0 : read(field, text, layout.unit);
  return typeof value === "number" ? null : value;
}

export function withText(draft: LayoutDraft, field: LayoutField, text: string): LayoutDraft {
  const value = read(field, text, draft.layout.unit);
  const layout = typeof value === "number" ? { ...draft.layout, [field]: value } : draft.layout;
  return {
    ...draft,
    layout: draft.page === "roll" ? asRoll(layout) : layout,
    typed: { ...draft.typed, [field]: text },
  };
}

export function withUnit(draft: LayoutDraft, unit: Unit): LayoutDraft {
  const faulty = FIELDS.filter((field) => fieldFault(draft, field));
  const shown = { ...draft, layout: { ...draft.layout, unit }, typed: {} };
  return faulty.reduce<LayoutDraft>(
    (next, field) => withText(next, field, fieldText(draft, field)),
    shown,
  );
}

export function withPage(draft: LayoutDraft, page: LayoutDraft["page"]): LayoutDraft {
  if (page === "roll") {
    const { labelWmm, labelHmm, radiusMm } = draft.typed;
    const typed = { labelWmm, labelHmm, radiusMm };
    return { page, layout: asRoll(draft.layout), typed, sheetLayout: draft.layout };
  }
  const layout = restoreSheetGrid(draft);
  if (page === "custom") return { page, layout, typed: draft.typed };
  const { width, height } = PAPERS[page];
  return {
    page,
    layout: { ...layout, pageWmm: width, pageHmm: height },
    typed: { ...draft.typed, pageWmm: undefined, pageHmm: undefined },
  };
}

function restoreSheetGrid({ layout, sheetLayout }: LayoutDraft): Layout {
  const { name, unit, labelWmm, labelHmm, shape, radiusMm } = layout;
  return sheetLayout ? { ...sheetLayout, name, unit, labelWmm, labelHmm, shape, radiusMm } : layout;
}

export function checkDraft(draft: LayoutDraft): { excess: Excess[]; canSave: boolean } {
  const isReadable = !FIELDS.some((field) => fieldFault(draft, field));
  const excess = isReadable ? excessOf(draft.layout) : [];
  return { excess, canSave: isReadable && excess.length === 0 };
}
