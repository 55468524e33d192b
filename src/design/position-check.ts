import { type Box, encloses, inset, overlapArea, turnInto } from "@/drawing/geometry";
import type { Mark } from "@/drawing/marks";
import type { Flaw } from "./compose-element";
import { footprint, labelBox } from "./footprint";
import type { Design, Element } from "./schema";

/** Overlaps up to this depth are ignored, so that snapped edges cause no warning. */
const TOLERANCE_MM = 0.1;
/** The extent of typical glyphs above and below the baseline, in ems. */
const ASCENT = 0.75;
const DESCENT = 0.2;

/** An element with the elements that are drawn before and after it. */
export interface StackedElement {
  element: Element;
  below: readonly Element[];
  above: readonly Element[];
}

/**
 * Returns the flaws caused by the position of `element`. `printedBoxes` are the areas that it
 * prints in, which for text are smaller than its footprint.
 */
export function findPositionFlaws(
  design: Design,
  { element, below, above }: StackedElement,
  printedBoxes: readonly Box[] = [footprint(element)],
): Flaw[] {
  const isOverlappedBarcode = (other: Element) =>
    other.kind === "barcode" && printedBoxes.some((box) => overlapsBarcode(element, other, box));
  const isTextOrIcon = "sizePt" in element || element.kind === "icon";

  const flaws: Flaw[] = [];
  if (printedBoxes.some((box) => isClippedByLabel(design, element, box))) {
    flaws.push({ kind: "off-label" });
  }
  if (below.some(isOverlappedBarcode)) flaws.push({ kind: "covered-barcode" });
  if (isTextOrIcon && above.some(isOverlappedBarcode)) {
    flaws.push({ kind: "hidden-by-barcode" });
  }
  return flaws;
}

/** Returns the bounds, in label coordinates, of each line of text in an element's `marks`. */
export function getLineBoxes(element: Element, marks: readonly Mark[]): Box[] {
  const [a, b, c, d, e, f] = turnInto(footprint(element), element.rotation);
  return marks.flatMap((mark) => {
    if (mark.kind === "group") return getLineBoxes(element, mark.marks);
    if (mark.kind !== "text") return [];
    const top = mark.y - ASCENT * mark.size;
    const lineHeight = (ASCENT + DESCENT) * mark.size;
    const deltaX = a * mark.width + c * lineHeight;
    const deltaY = b * mark.width + d * lineHeight;
    return {
      x: a * mark.x + c * top + e + Math.min(0, deltaX),
      y: b * mark.x + d * top + f + Math.min(0, deltaY),
      width: Math.abs(deltaX),
      height: Math.abs(deltaY),
    };
  });
}

/** Whether `element`, printing in `box`, overlaps `barcode`. An outline around it does not. */
export function overlapsBarcode(
  element: Element,
  barcode: Element,
  box: Box = footprint(element),
): boolean {
  const barcodeBox = inset(footprint(barcode), TOLERANCE_MM);
  if (overlapArea(box, barcodeBox) === 0) return false;
  if ((element.kind !== "rect" && element.kind !== "ellipse") || element.filled) return true;
  const interior = inset(box, element.strokeMm);
  if (element.kind === "rect") return !encloses(interior, barcodeBox);
  return !isInsideEllipse(barcodeBox, interior);
}

/** Photos, lines and filled shapes may bleed over the edge on purpose, so they never count. */
function isClippedByLabel(design: Design, element: Element, box: Box): boolean {
  const isOutline = element.kind === "rect" && !element.filled;
  const mustNotBeClipped =
    isOutline || "sizePt" in element || element.kind === "barcode" || element.kind === "icon";
  if (!mustNotBeClipped) return false;
  if (design.shape === "rect") return isOutsideLabelBox(design, box);
  return !isInsideEllipse(box, inset(labelBox(design), -TOLERANCE_MM));
}

export function isOutsideLabelBox(design: Design, box: Box): boolean {
  return !encloses(inset(labelBox(design), -TOLERANCE_MM), box);
}

/** Whether `box` lies within the ellipse inscribed in `bounds`. */
function isInsideEllipse(box: Box, bounds: Box): boolean {
  const [radiusX, radiusY] = [bounds.width / 2, bounds.height / 2];
  const [centerX, centerY] = [bounds.x + radiusX, bounds.y + radiusY];
  const farthestX = Math.max(centerX - box.x, box.x + box.width - centerX);
  const farthestY = Math.max(centerY - box.y, box.y + box.height - centerY);
  return Math.hypot(farthestX / radiusX, farthestY / radiusY) <= 1;
}
