import type { Size } from "@/drawing/geometry";
import type { Mark, MeasureText } from "@/drawing/marks";

/** An encoded value that can be drawn at any size. */
export interface Figure {
  /** Its width, with both quiet zones. */
  modules: number;
  draw(box: Size, moduleMm: number, measure: MeasureText): Mark[];
}
