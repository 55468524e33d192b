import { turnInto } from "@/drawing/geometry";
import { PAPER } from "@/drawing/inks";
import type { GroupMark, Mark } from "@/drawing/marks";
import { rectPath } from "@/drawing/paths";
import { NO_VALUES, type Values } from "@/fill/entries";
import { type Flaw, type Part, partMaker, type Scene } from "./compose-element";
import { backToFront, footprint, labelBox } from "./footprint";
import { elementNeeds } from "./needs";
import {
  findPositionFlaws,
  getLineBoxes,
  isOutsideLabelBox,
  overlapsBarcode,
  type StackedElement,
} from "./position-check";
import type { Design, Element } from "./schema";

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

interface PreparedElement {
  element: Element;
  makePart(values: Values): Part;
  /** The flaws that come from where the element is. */
  flaws: Flaw[];
  draw(part: Part): GroupMark;
}

/** Composes once what is the same on every label, and marks it to be written once. */
export function createComposer(design: Design, scene: Scene): Composer {
  const sharedFlaws: Flaw[] = design.elements.length === 0 ? [{ kind: "empty-design" }] : [];
  const varying: PreparedElement[] = [];
  // A finished run of neighbours, or the index of an element that varies.
  const layers: ((GroupMark & { marks: Mark[] }) | number)[] = [];
  for (const prepared of prepareElements(design, scene)) {
    sharedFlaws.push(...prepared.flaws);
    const { placeholders, inkColumns } = elementNeeds(prepared.element);
    if (placeholders.length + inkColumns.length > 0) {
      layers.push(varying.length);
      varying.push(prepared);
      continue;
    }
    const part = prepared.makePart(NO_VALUES);
    sharedFlaws.push(...part.flaws);
    const run = layers.at(-1);
    if (typeof run === "object") run.marks.push(prepared.draw(part));
    else layers.push({ kind: "group", marks: [prepared.draw(part)], repeated: true });
  }
  const needsClip = design.elements.some((element) =>
    isOutsideLabelBox(design, footprint(element)),
  );
  const clip = rectPath(labelBox(design));

  function label(values: Values): Label {
    const parts = varying.map((prepared) => prepared.makePart(values));
    return {
      flaws: parts.flatMap((part) => part.flaws),
      marks() {
        const marks = layers.map((layer) =>
          typeof layer === "number" ? varying[layer]!.draw(parts[layer]!) : layer,
        );
        return needsClip ? [{ kind: "group", marks, clip }] : marks;
      },
    };
  }

  return { sharedFlaws, label };
}

export function composeElements(design: Design, scene: Scene, values: Values): ComposedElement[] {
  return prepareElements(design, scene).map(({ element, makePart, flaws, draw }) => {
    const varies = elementNeeds(element).placeholders.length > 0 || element.kind === "text";
    const part = makePart(varies ? values : NO_VALUES);
    return { element, flaws: [...part.flaws, ...flaws], mark: draw(part), sizePt: part.sizePt };
  });
}

function prepareElements(design: Design, scene: Scene): PreparedElement[] {
  const ordered = backToFront(design);
  return ordered.map((element, zIndex) => {
    const stacked = { element, below: ordered.slice(0, zIndex), above: ordered.slice(zIndex + 1) };
    const transform = turnInto(footprint(element), element.rotation);
    // A white background keeps a barcode and its quiet zone clear of the elements below it.
    const needsBackground =
      element.kind === "barcode" && stacked.below.some((other) => overlapsBarcode(other, element));
    const box = { x: 0, y: 0, width: element.wMm, height: element.hMm };
    const background: Mark = { kind: "path", d: rectPath(box), fill: PAPER };

    function draw(part: Part): GroupMark {
      const marks = part.marks();
      const hasBackground = needsBackground && marks.length > 0;
      return { kind: "group", transform, marks: hasBackground ? [background, ...marks] : marks };
    }

    return { element, draw, ...addPositionCheck(design, stacked, partMaker(element, scene)) };
  });
}

/** A text whose box has position flaws is checked again for each label, by its actual lines. */
function addPositionCheck(
  design: Design,
  stacked: StackedElement,
  makePart: (values: Values) => Part,
): Pick<PreparedElement, "makePart" | "flaws"> {
  const { element } = stacked;
  const boxFlaws = findPositionFlaws(design, stacked);
  if (boxFlaws.length === 0 || !("sizePt" in element)) return { makePart, flaws: boxFlaws };
  return {
    flaws: [],
    makePart(values) {
      const part = makePart(values);
      const lineFlaws = findPositionFlaws(design, stacked, getLineBoxes(element, part.marks()));
      return { ...part, flaws: [...part.flaws, ...lineFlaws] };
    },
  };
}
