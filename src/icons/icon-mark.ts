import { type Box, contain, placement } from "@/drawing/geometry";
import type { Mark } from "@/drawing/marks";
import { ellipsePath, rectPath } from "@/drawing/paths";
import type { LabelIcon } from "./icon-set";

/** Lucide draws on a square of this side. */
const GRID = 24;
const STROKE_WIDTHS = { thin: 1, regular: 1.6, bold: 2.4 };

export function iconMark(
  { drawing }: LabelIcon,
  box: Box,
  weight: keyof typeof STROKE_WIDTHS,
  color: string,
): Mark {
  const { x, y, width } = contain({ width: GRID, height: GRID }, box);
  const stroke = { color, width: STROKE_WIDTHS[weight], round: true };
  return {
    kind: "group",
    transform: placement(x, y, width / GRID),
    marks: drawing.node.map(([tag, attributes]) => ({
      kind: "path",
      d: pathData(tag, attributes),
      stroke,
    })),
  };
}

function pathData(tag: string, attributes: Record<string, string | undefined>): string {
  const number = (name: string) => Number(attributes[name] ?? 0);
  switch (tag) {
    case "path":
      return attributes.d ?? "";
    case "polyline":
      return `M${attributes.points}`;
    case "rect":
      return rectPath(
        { x: number("x"), y: number("y"), width: number("width"), height: number("height") },
        number("rx"),
      );
    case "circle": {
      const r = number("r");
      return ellipsePath({ x: number("cx") - r, y: number("cy") - r, width: 2 * r, height: 2 * r });
    }
    default:
      throw new Error(`An icon uses the unknown shape ${tag}`);
  }
}
