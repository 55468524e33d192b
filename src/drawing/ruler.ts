import { caption } from "./caption";
import type { Mark, MeasureText } from "./marks";
import { linePath } from "./paths";

interface RulerSpec {
  /** Where it reads zero. */
  x: number;
  y: number;
  length: number;
  runs: "across" | "down";
  /** Ticks point right or down (1), or left or up (-1). */
  side: 1 | -1;
  /** Millimetres between ticks. */
  step: number;
  /** Every so many ticks is a long one, numbered `numberStep` more than the last. */
  perNumber: number;
  numberStep: number;
  tickLength: number;
  textSize: number;
  stroke: { color: string; width: number };
}

export function ruler(spec: RulerSpec, measure: MeasureText): Mark[] {
  const { x, y, length, side, step, perNumber, tickLength, textSize: size, stroke } = spec;
  const isAcross = spec.runs === "across";
  const point = (along: number, out: number): [number, number] =>
    isAcross ? [x + along, y + out * side] : [x + out * side, y + along];
  const besideAlign = side > 0 ? "left" : "right";
  const align = isAcross ? "center" : besideAlign;
  const numbers: Mark[] = [];
  let d = linePath(...point(0, 0), ...point(length, 0));
  for (let tick = 0; tick * step <= length + 1e-6; tick++) {
    const isNumbered = tick % perNumber === 0;
    const share = (tick * 2) % perNumber === 0 ? 0.7 : 0.45;
    d += linePath(
      ...point(tick * step, 0),
      ...point(tick * step, tickLength * (isNumbered ? 1 : share)),
    );
    if (!isNumbered) continue;
    const [textX, middle] = point(tick * step, tickLength + size * (isAcross ? 0.65 : 0.25));
    const text = String((tick / perNumber) * spec.numberStep);
    numbers.push(
      caption(
        text,
        { x: textX, y: middle + size * 0.36, size, align, color: stroke.color },
        measure,
      ),
    );
  }
  return [{ kind: "path", d, stroke }, ...numbers];
}
