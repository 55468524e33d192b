import type { Box } from "@/drawing/geometry";
import type { Target } from "./hit-test";
import type { Design, Element } from "./schema";

export function labelBox({ widthMm, heightMm }: Pick<Design, "widthMm" | "heightMm">): Box {
  return { x: 0, y: 0, width: widthMm, height: heightMm };
}

/** A quarter turn about the centre swaps a box's sides, and undoes itself. */
function swapIfSideways(box: Box, { rotation }: Element): Box {
  if (rotation % 180 === 0) return box;
  const shift = (box.width - box.height) / 2;
  return { x: box.x + shift, y: box.y - shift, width: box.height, height: box.width };
}

/** The part of the label that an element covers once it is turned. */
export function footprint(element: Element): Box {
  const { xMm, yMm, wMm, hMm } = element;
  return swapIfSideways({ x: xMm, y: yMm, width: wMm, height: hMm }, element);
}

export function withFootprint<Placed extends Element>(element: Placed, box: Box): Placed {
  const { x, y, width, height } = swapIfSideways(box, element);
  return { ...element, xMm: x, yMm: y, wMm: width, hMm: height };
}

export function backToFront({ elements }: Design): Element[] {
  return elements.slice().sort((a, b) => a.z - b.z);
}

export function targetOf(element: Element): Target {
  const box = { ...footprint(element), id: element.id };
  if (element.kind === "line")
    return { ...box, resize: element.rotation % 180 === 0 ? "across" : "down" };
  const isSquareCode = element.kind === "barcode" && element.symbology === "QR";
  return {
    ...box,
    resize: isSquareCode || element.kind === "icon" || element.kind === "photo" ? "ratio" : "free",
  };
}
