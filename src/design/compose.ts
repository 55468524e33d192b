import { encloses, inset, type Matrix, overlapArea, turnInto } from "@/drawing/geometry";
import { PAPER } from "@/drawing/inks";
import type { GroupMark, Mark } from "@/drawing/marks";
import { rectPath } from "@/drawing/paths";
import { NO_VALUES, type Values } from "@/fill/entries";
import { type Flaw, type Part, partMaker, type Scene } from "./compose-element";
import { backToFront, footprint, labelBox } from "./footprint";
import { elementNeeds } from "./needs";
import type { Design, Element } from "./schema";

/** How far boxes may cross before it counts, so that edges which were snapped together don't. */
const GRAZE_MM = 0.1;

export interface Label {
  /** The flaws that this label's own values cause. */
  flaws: readonly Flaw[];
  marks(): Mark[];
}

/** One element as it is on one label, for the Editor to draw and move by itself. */
export interface ComposedElement {
  element: Element;
  flaws: readonly Flaw[];
  mark: GroupMark;
  sizePt: number | undefined;
}

export interface Composer {
  /** The flaws that every label has. */
  sharedFlaws: Flaw[];
  label(values: Values): Label;
}

interface Placed {
  element: Element;
  makePart(values: Values): Part;
  /** The flaws that come from where the element is. */
  flaws: Flaw[];
  draw(part: Part): GroupMark;
}

/** Composes once what is the same on every label, and marks it to be written once. */
export function createComposer(design: Design, scene: Scene): Composer {
  const sharedFlaws: Flaw[] = [];
  const varying: Placed[] = [];
  // A finished run of neighbours, or the index of an element that varies.
  const layers: ((GroupMark & { marks: Mark[] }) | number)[] = [];
  for (const placed of placeAll(design, scene)) {
    sharedFlaws.push(...placed.flaws);
    const { placeholders, inkColumns } = elementNeeds(placed.element);
    if (placeholders.length + inkColumns.length > 0) {
      layers.push(varying.push(placed) - 1);
      continue;
    }
    const part = placed.makePart(NO_VALUES);
    sharedFlaws.push(...part.flaws);
    const run = layers.at(-1);
    if (typeof run === "object") run.marks.push(placed.draw(part));
    else layers.push({ kind: "group", marks: [placed.draw(part)], repeated: true });
  }
  const spills = design.elements.some((element) => isOffLabel(element, design));
  const clip = rectPath(labelBox(design));

  function label(values: Values): Label {
    const parts = varying.map((placed) => placed.makePart(values));
    return {
      flaws: parts.flatMap((part) => part.flaws),
      marks() {
        const marks = layers.map((layer) =>
          typeof layer === "number" ? varying[layer]!.draw(parts[layer]!) : layer,
        );
        return spills ? [{ kind: "group", marks, clip }] : marks;
      },
    };
  }

  return { sharedFlaws, label };
}

export function composeElements(design: Design, scene: Scene, values: Values): ComposedElement[] {
  return placeAll(design, scene).map(({ element, makePart, flaws, draw }) => {
    const varies = elementNeeds(element).placeholders.length > 0 || element.kind === "text";
    const part = makePart(varies ? values : NO_VALUES);
    return { element, flaws: [...part.flaws, ...flaws], mark: draw(part), sizePt: part.sizePt };
  });
}

function placeAll(design: Design, scene: Scene): Placed[] {
  const ordered = backToFront(design);
  return ordered.map((element, index) => {
    const transform: Matrix = turnInto(footprint(element), element.rotation);
    const flaws: Flaw[] = [];
    let backing: Mark | undefined;
    if (isOffLabel(element, design) && (element.kind === "barcode" || "sizePt" in element)) {
      flaws.push({ kind: "off-label" });
    }
    if (element.kind === "barcode") {
      const inks = (other: Element) => inksOver(other, element);
      if (ordered.slice(index + 1).some(inks)) flaws.push({ kind: "covered-barcode" });
      // Whatever lies under a code is knocked out, quiet zone included.
      if (ordered.slice(0, index).some(inks)) {
        const box = { x: 0, y: 0, width: element.wMm, height: element.hMm };
        backing = { kind: "path", d: rectPath(box), fill: PAPER };
      }
    }
    return {
      element,
      flaws,
      makePart: partMaker(element, scene),
      draw(part) {
        const marks = part.marks();
        return {
          kind: "group",
          transform,
          marks: backing && marks.length > 0 ? [backing, ...marks] : marks,
        };
      },
    };
  });
}

function isOffLabel(element: Element, design: Design): boolean {
  return !encloses(inset(labelBox(design), -GRAZE_MM), footprint(element));
}

function inksOver(other: Element, barcode: Element): boolean {
  const code = inset(footprint(barcode), GRAZE_MM);
  const area = footprint(other);
  if (overlapArea(area, code) === 0) return false;
  if ((other.kind !== "rect" && other.kind !== "ellipse") || other.filled) return true;
  const hollow = inset(area, other.strokeMm);
  if (other.kind === "rect") return !encloses(hollow, code);
  const across =
    (Math.abs(2 * (code.x - hollow.x) + code.width - hollow.width) + code.width) / hollow.width;
  const down =
    (Math.abs(2 * (code.y - hollow.y) + code.height - hollow.height) + code.height) / hollow.height;
  return Math.hypot(across, down) > 1;
}
