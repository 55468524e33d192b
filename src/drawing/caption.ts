import { INKS } from "./inks";
import type { MeasureText, TextMark } from "./marks";

/** How much of a line's width lies left of the point that it is aligned to. */
export const ALIGN_SHARE = { left: 0, center: 0.5, right: 1 };

interface CaptionOptions extends Pick<TextMark, "x" | "y" | "size"> {
  align?: keyof typeof ALIGN_SHARE;
  bold?: boolean;
  color?: string;
}

/** One unwrapped line at a fixed size, aligned to `x` on the baseline `y`. */
export function caption(text: string, options: CaptionOptions, measure: MeasureText): TextMark {
  const { x, y, size, align = "left", bold = false, color = INKS.black } = options;
  const width = measure(text, bold) * size;
  return { kind: "text", text, x: x - width * ALIGN_SHARE[align], y, width, size, bold, color };
}
