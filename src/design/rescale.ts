import type { Size } from "@/drawing/geometry";
import { footprint } from "./footprint";
import { isOutsideLabelBox } from "./position-check";
import { type Design, type Element, MAX_PREVIOUS_SIZES } from "./schema";

/**
 * Scales every element by one factor, so that the old label fits centred in `size`. Returning to a
 * previous size inverts the scaling since then, or each round trip would shrink the design.
 */
export function rescaleDesign(design: Design, size: Size): Design {
  if (hasSize(design, size)) return design;
  const previous = design.previousSizes.find((candidate) => hasSize(candidate, size));
  if (previous) {
    const restored = scaleDesign(design, size, 1 / previous.scale);
    const overflows = restored.elements.some((element) =>
      isOutsideLabelBox(restored, footprint(element)),
    );
    if (!overflows) return restored;
  }
  const factor = Math.min(size.width / design.widthMm, size.height / design.heightMm);
  return scaleDesign(design, size, factor);
}

function hasSize({ widthMm, heightMm }: Pick<Design, "widthMm" | "heightMm">, size: Size): boolean {
  return widthMm === size.width && heightMm === size.height;
}

function scaleDesign(design: Design, size: Size, factor: number): Design {
  const { widthMm, heightMm } = design;
  const offsetX = (size.width - widthMm * factor) / 2;
  const offsetY = (size.height - heightMm * factor) / 2;
  const elements = design.elements.map((element) => ({
    ...scaleFontAndStroke(element, factor),
    xMm: offsetX + element.xMm * factor,
    yMm: offsetY + element.yMm * factor,
    wMm: element.wMm * factor,
    hMm: element.hMm * factor,
  }));
  const previousSizes = [{ widthMm, heightMm, scale: 1 }, ...design.previousSizes]
    .filter((previous) => !hasSize(previous, size))
    .slice(0, MAX_PREVIOUS_SIZES)
    .map((previous) => ({
      widthMm: previous.widthMm,
      heightMm: previous.heightMm,
      scale: previous.scale * factor,
    }));
  return { ...design, widthMm: size.width, heightMm: size.height, elements, previousSizes };
}

function scaleFontAndStroke(element: Element, factor: number): Element {
  if ("strokeMm" in element) return { ...element, strokeMm: element.strokeMm * factor };
  if (!("sizePt" in element)) return element;
  return { ...element, sizePt: element.sizePt * factor, minSizePt: element.minSizePt * factor };
}
