import { layOutBarcode, MIN_MODULE_MM } from "@/barcodes/layout";
import type { Symbology } from "@/barcodes/symbology";
import { labelBox } from "@/design/footprint";
import { getSafeArea } from "@/design/new-elements";
import type { Design, Element } from "@/design/schema";
import { SIZE_STEP_PT } from "@/design/text-fit";
import { type Box, clamp, contain, inset } from "@/drawing/geometry";
import type { Ink } from "@/drawing/inks";
import { MM_PER_POINT } from "@/drawing/units";

const SMALLEST_PT = 5;
const LINE_ROOM = 1.3;
const ICON_EMS = 3.8;
const GAP_EMS = 0.8;
const RULE_EMS = 0.7;
/** A retail code needs about 30 mm, so it only goes beside the words where it gets that. */
const CODE_BESIDE_MM = 58;

interface Lettering {
  /** Type size, in ems of the template's smallest text. */
  size: number;
  bold?: boolean;
  color?: Ink;
}

type Row =
  | (Lettering & { kind: "text"; text: string })
  | (Lettering & { kind: "date"; prefix: string; offsetDays: number; format: string })
  | { kind: "line"; height?: number };

/** A template in proportions, so that it can be laid out on a label of any size and shape. */
export interface Recipe {
  ink: Ink;
  rows: Row[];
  /** How wide the rows need to be. */
  ems: number;
  align?: "left";
  icon?: string;
  code?: { symbology: Symbology; value: string; height: number };
  framed?: boolean;
  /** The same on both halves, to fold around a cable. */
  folded?: boolean;
}

/**
 * The fullest form of a template that is legible on this label. It gives up its icon, frame or code
 * first, then its fold, then its lesser rows.
 */
export function arrangeBest(forms: Recipe[], blank: Design): Design {
  const last = forms.at(-1)!;
  const bare = { ...last, icon: undefined, code: undefined, framed: false };
  const title = {
    ...bare,
    folded: false,
    rows: last.rows.filter((row) => row.kind === "text" && row.bold),
  };
  const designs = [...forms, bare, { ...bare, folded: false }].map((form) => arrange(form, blank));
  return designs.find(({ elements }) => elements.every(isLegible)) ?? arrange(title, blank);
}

function isLegible(element: Element): boolean {
  if (element.kind !== "barcode") return !("sizePt" in element) || element.sizePt >= SMALLEST_PT;
  const spec = { ...element, width: element.wMm, height: element.hMm };
  return layOutBarcode(spec, () => 0).moduleMm >= MIN_MODULE_MM;
}

function arrange(recipe: Recipe, blank: Design): Design {
  let area = getSafeArea(blank);
  const short = Math.min(blank.widthMm, blank.heightMm);
  const elements: Element[] = [];
  if (recipe.framed) {
    const isRound = blank.shape === "round";
    const box = isRound ? inset(labelBox(blank), short * 0.06) : inset(area, -short * 0.02);
    elements.push({
      ...at(box),
      ...outline(recipe.ink, short * 0.012),
      kind: isRound ? "ellipse" : "rect",
    });
    area = inset(area, short * (isRound ? 0.03 : 0.07));
  }
  const panels = recipe.folded ? halves(area, 0.2) : [area];
  elements.push(...panels.flatMap((panel) => panelElements(recipe, panel)));
  return {
    ...blank,
    elements: elements.map((element, z) => ({ ...element, id: `${element.kind}-${z}`, z })),
  };
}

function at({ x, y, width, height }: Box) {
  return { id: "", z: 0, xMm: x, yMm: y, wMm: width, hMm: height, rotation: 0 } as const;
}

function outline(color: Ink, strokeMm: number) {
  return { color, strokeMm: clamp(Math.round(strokeMm * 10) / 10, 0.2, 1), filled: false };
}

/** Two boxes along the long side, `gap` of its length apart. */
function halves(area: Box, gap: number): [Box, Box] {
  const share = (1 - gap) / 2;
  if (area.width < area.height) {
    const height = area.height * share;
    return [
      { ...area, height },
      { ...area, y: area.y + area.height - height, height },
    ];
  }
  const width = area.width * share;
  return [
    { ...area, width },
    { ...area, x: area.x + area.width - width, width },
  ];
}

function rowEms(row: Row): number {
  if (row.kind === "line") return row.height ?? RULE_EMS;
  return row.size * LINE_ROOM * (row.kind === "text" ? row.text.split("\n").length : 1);
}

/** Puts the icon or code beside the rows or in line with them, whichever lets the type be larger. */
function panelElements(recipe: Recipe, area: Box): Element[] {
  const { icon, code, ems } = recipe;
  const rows = recipe.rows.reduce((sum, row) => sum + rowEms(row), 0);
  const emFor = (across: number, down: number) => Math.min(area.width / across, area.height / down);
  const band = (box: Box, height: number) => inset(box, 0, (box.height - height) / 2);
  const extra = (code?.height ?? ICON_EMS) + GAP_EMS / 2;
  const stackedEm = emFor(ems, rows + extra);
  const stack = band(area, (rows + extra) * stackedEm);

  if (code) {
    const bars = {
      kind: "barcode",
      symbology: code.symbology,
      value: code.value,
      showText: true,
    } as const;
    const em = emFor(ems / 0.48, rows);
    if (em > stackedEm && area.width >= CODE_BESIDE_MM) {
      const [left, right] = halves(area, 0);
      const words = { ...band(left, rows * em), width: area.width * 0.48 };
      return [
        ...rowElements(recipe, words, em, "left"),
        { ...at(band(right, Math.min(right.height, right.width * 0.6))), ...bars },
      ];
    }
    const height = code.height * stackedEm;
    const below = inset(
      { ...stack, y: stack.y + stack.height - height, height },
      Math.max(0, area.width - Math.max(40, height * 3)) / 2,
      0,
    );
    return [
      ...rowElements(recipe, stack, stackedEm, recipe.align ?? "center"),
      { ...at(below), ...bars },
    ];
  }

  if (!icon) {
    const em = emFor(ems, rows);
    return rowElements(recipe, band(area, rows * em), em, recipe.align ?? "center");
  }

  const picture = {
    kind: "icon",
    iconKey: icon,
    stroke: "regular",
    color: recipe.ink,
  } as const;
  const squareIn = (box: Box) => ({ ...at(contain({ width: 1, height: 1 }, box)), ...picture });
  const em = emFor(ems + ICON_EMS + GAP_EMS, Math.max(rows, ICON_EMS));
  if (em <= stackedEm) {
    const words = { ...stack, y: stack.y + extra * stackedEm };
    return [
      squareIn({ ...stack, height: ICON_EMS * stackedEm }),
      ...rowElements(recipe, words, stackedEm, "center"),
    ];
  }
  const indent = (ICON_EMS + GAP_EMS) * em;
  const words = band({ ...area, x: area.x + indent, width: area.width - indent }, rows * em);
  return [squareIn({ ...area, width: ICON_EMS * em }), ...rowElements(recipe, words, em, "left")];
}

function rowElements(
  { rows, ink }: Recipe,
  column: Box,
  em: number,
  align: "left" | "center",
): Element[] {
  let { y } = column;
  return rows.map((row) => {
    const box = at({ ...column, y, height: rowEms(row) * em });
    y += box.hMm;
    if (row.kind === "line") return { ...box, ...outline(ink, em * 0.09), kind: "line" };
    const { size, ...content } = row;
    const sizePt =
      Math.max(1, Math.floor((size * em) / MM_PER_POINT / SIZE_STEP_PT)) * SIZE_STEP_PT;
    const style = {
      sizePt,
      minSizePt: Math.min(sizePt, SMALLEST_PT),
      bold: false,
      align,
      color: "black",
    } as const;
    return content.kind === "text"
      ? { ...box, ...style, ...content, colorMapping: null }
      : { ...box, ...style, ...content };
  });
}
