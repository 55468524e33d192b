import { boxOf, contain, type Size } from "@/drawing/geometry";
import { labelBox } from "./footprint";
import type { Design, Element } from "./schema";

/** Scales every element by one factor, so that the old label fits in the middle of the new. */
export function rescale(design: Design, size: Size): Design {
  if (design.widthMm === size.width && design.heightMm === size.height) return design;
  const { x, y, width } = contain(labelBox(design), boxOf(size));
  const factor = width / design.widthMm;
  const elements = design.elements.map((element) => ({
    ...scaleLettersAndStrokes(element, factor),
    xMm: x + element.xMm * factor,
    yMm: y + element.yMm * factor,
    wMm: element.wMm * factor,
    hMm: element.hMm * factor,
  }));
  return { ...design, widthMm: size.width, heightMm: size.height, elements };
}

function scaleLettersAndStrokes(element: Element, factor: number): Element {
  if ("strokeMm" in element) return { ...element, strokeMm: element.strokeMm * factor };
  if (!("sizePt" in element)) return element;
  return { ...element, sizePt: element.sizePt * factor, minSizePt: element.minSizePt * factor };
}
