import { type Box, clamp, type Turn } from "@/drawing/geometry";
import { backToFront, footprint, withFootprint } from "./footprint";
import { type Design, type Element, type ElementOf, MAX_ELEMENTS } from "./schema";

export const MIN_SIDE_MM = 1;

const DUPLICATE_SHIFT_MM = 2;
const NEXT_TURN: Record<Turn, Turn> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function isFull(design: Design): boolean {
  return design.elements.length >= MAX_ELEMENTS;
}

/** Puts the element in front of the others. */
export function addElement(design: Design, element: Element): Design {
  return isFull(design) ? design : stacked(design, [...backToFront(design), element]);
}

export function replaceElement(design: Design, element: Element): Design {
  return {
    ...design,
    elements: design.elements.map((old) => (old.id === element.id ? element : old)),
  };
}

export function removeElement(design: Design, { id }: Element): Design {
  return { ...design, elements: design.elements.filter((element) => element.id !== id) };
}

/** Gives the element a footprint, moved and if need be cut down so that it stays on the label. */
export function placed<Placed extends Element>(design: Design, element: Placed, box: Box): Placed {
  const width = clamp(box.width, MIN_SIDE_MM, design.widthMm);
  const height = clamp(box.height, MIN_SIDE_MM, design.heightMm);
  const x = clamp(box.x, 0, design.widthMm - width);
  const y = clamp(box.y, 0, design.heightMm - height);
  return withFootprint(element, { x, y, width, height });
}

export function moveElement(design: Design, id: string, box: Box): Design {
  const element = design.elements.find((each) => each.id === id);
  return element ? replaceElement(design, placed(design, element, box)) : design;
}

/** A line's box grows about its middle to hold a thicker stroke. */
export function withStroke<Shape extends ElementOf<"rect" | "ellipse" | "line">>(
  shape: Shape,
  strokeMm: number,
): Shape {
  const growth = shape.kind === "line" ? Math.max(0, strokeMm - shape.hMm) : 0;
  return { ...shape, strokeMm, yMm: shape.yMm - growth / 2, hMm: shape.hMm + growth };
}

/**
 * The element a quarter turn on, cut down if it is too long to stand on the label. Pass the element
 * as it was before a run of turns as `uncut`, and the next turn gives that length back.
 */
export function turned(design: Design, element: Element, uncut = element): Element {
  const next = { ...uncut, rotation: NEXT_TURN[element.rotation] };
  return placed(design, next, footprint(next));
}

export function duplicateElement(design: Design, element: Element, id: string): Design {
  const box = footprint(element);
  const shifted = { ...box, x: box.x + DUPLICATE_SHIFT_MM, y: box.y + DUPLICATE_SHIFT_MM };
  return addElement(design, placed(design, { ...element, id }, shifted));
}

/** Moves the element one place towards the front (1) or the back (-1). */
export function restackElement(design: Design, { id }: Element, step: 1 | -1): Design {
  const order = backToFront(design);
  const from = order.findIndex((element) => element.id === id);
  const [moved, passed] = [order[from], order[from + step]];
  if (!moved || !passed) return design;
  [order[from], order[from + step]] = [passed, moved];
  return stacked(design, order);
}

function stacked(design: Design, order: Element[]): Design {
  return {
    ...design,
    elements: order.map((element, z) => (element.z === z ? element : { ...element, z })),
  };
}
