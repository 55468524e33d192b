import { placement } from "@/drawing/geometry";
import { INKS } from "@/drawing/inks";
import type { Figure } from "./figure";
import { encodeQr } from "./qr/encode";
import { runsPath } from "./qr/path";
import { planQr } from "./qr/plan";
import { sideOf } from "./qr/versions";

const QUIET_MODULES = 4;

/** A QR code in the middle of its box. */
export function qrFigure(value: string): Figure {
  const plan = planQr(value);
  const side = sideOf(plan.format.version);
  return {
    modules: side + 2 * QUIET_MODULES,
    draw({ width, height }, moduleMm) {
      const left = (width - side * moduleMm) / 2;
      const top = (height - side * moduleMm) / 2;
      const d = runsPath(encodeQr(plan));
      return [
        {
          kind: "group",
          // Strokes run along the middle of their row.
          transform: placement(left, top + moduleMm / 2, moduleMm),
          marks: [{ kind: "path", d, stroke: { color: INKS.black, width: 1 } }],
        },
      ];
    },
  };
}
