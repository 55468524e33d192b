import { caption } from "@/drawing/caption";
import { INKS, PAPER } from "@/drawing/inks";
import type { Mark, MeasureText } from "@/drawing/marks";
import { linePath, rectPath } from "@/drawing/paths";
import type { Drawing } from "@/drawing/skia-painter";

const PAGE = { x: 0, y: 0, width: 130, height: 100 };
const ARROW_HEAD = 2.2;

type Span = [x1: number, y1: number, x2: number, y2: number];

/** Each length to measure, and where its letter goes. */
const DIMENSIONS: [letter: string, span: Span, x: number, y: number][] = [
  ["A", [46, 50, 121, 50], 83.5, 59],
  ["B", [36, 44, 36, 94], 42, 74],
  ["C", [0, 24, 24, 24], 10, 20],
  ["D", [24, 0, 24, 24], 31, 12],
];

/** A sketch of the calibration page, not to scale, that shows the four lengths. */
export function measuringGuide(measure: MeasureText): Drawing {
  const ticksAcross = Array.from(
    { length: 16 },
    (_, tick) => `M${46 + tick * 5} 38v${tick % 5 ? 3 : 6}`,
  );
  const ticksDown = Array.from(
    { length: 11 },
    (_, tick) => `M24 ${44 + tick * 5}h${tick % 5 ? 3 : 6}`,
  );
  const printed = ["M16 24h16M24 16v16M46 38h75M24 44v50", ...ticksAcross, ...ticksDown].join("");
  const marks: Mark[] = [
    { kind: "path", d: rectPath(PAGE), fill: PAPER },
    { kind: "path", d: printed, stroke: { color: INKS.black, width: 0.5 } },
    {
      kind: "path",
      d: DIMENSIONS.map(([, span]) => arrow(span)).join(""),
      stroke: { color: INKS.blue, width: 0.8, round: true },
    },
    ...DIMENSIONS.map(([letter, , x, y]) =>
      caption(letter, { x, y, size: 8, align: "center", bold: true, color: INKS.blue }, measure),
    ),
  ];
  return { width: PAGE.width, height: PAGE.height, marks };
}

function arrow([x1, y1, x2, y2]: Span): string {
  const [along, aside] = y1 === y2 ? [ARROW_HEAD, 0] : [0, ARROW_HEAD];
  const head = (x: number, y: number, way: number) =>
    `M${x + way * along - aside} ${y + way * aside - along}L${x} ${y}L${x + way * along + aside} ${y + way * aside + along}`;
  return linePath(x1, y1, x2, y2) + head(x1, y1, 1) + head(x2, y2, -1);
}
