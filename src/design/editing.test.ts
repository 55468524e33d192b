import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { SYMBOLOGIES } from "@/barcodes/symbology";
import { encloses, inset, overlapArea } from "@/drawing/geometry";
import { NO_VALUES } from "@/fill/entries";
import { BUILT_IN_LAYOUTS } from "@/layouts/stock";
import { blankDesign } from "@/projects/project-layout";
import { element, project, stockLayout, text } from "../../test/builders";
import { leaves, SCENE } from "../../test/jobs";
import { composeElements } from "./compose";
import { dateText } from "./dates";
import { beginDrag, continueDrag } from "./drag";
import { addElement } from "./edits";
import { footprint } from "./footprint";
import { gripAt, gripsOf, targetAt } from "./hit-test";
import { createElement, withSymbology } from "./new-elements";

const LABEL = { x: 0, y: 0, width: 60, height: 40 };
const target = (id, x, y, width, height, resize = "free") => ({ id, x, y, width, height, resize });

test("a date counts calendar days", () => {
  expect(
    dateText(
      { offsetDays: 2, format: "D MMM YYYY", prefix: "Use by " },
      new Date(2028, 1, 28, 23, 59),
    ),
  ).toBe("Use by 1 Mar 2028");
});

test("a photo is never stretched", () => {
  const { design } = project({ elements: [element("photo", [0, 0, 20, 20], { photoId: "wide" })] });
  expect(leaves([composeElements(design, SCENE, NO_VALUES)[0].mark])).toMatchObject([
    { x: 0, y: 5, width: 20, height: 10 },
  ]);
});

describe("a new element", () => {
  const requests = [
    { kind: "text", text: "Text" },
    { kind: "date", format: "DD/MM/YYYY" },
    ...SYMBOLOGIES.map((symbology) => ({ kind: "barcode", symbology })),
  ];

  test.each(BUILT_IN_LAYOUTS)("has no flaw on $id", (layout) => {
    const blank = blankDesign(layout);
    const designs = requests.map((request) =>
      addElement(blank, createElement(blank, "new", request)),
    );
    expect(designs.flatMap((design) => composeElements(design, SCENE, NO_VALUES)[0].flaws)).toEqual(
      [],
    );
  });

  test("goes where there is room", () => {
    const { design } = project({ elements: [text("a", [0, 0, 40, 25])] });
    const icon = createElement(design, "new", { kind: "icon", iconKey: "star" });
    expect(overlapArea(footprint(icon), footprint(design.elements[0]))).toBe(0);
  });

  test("keeps a typed value through a change of barcode type", () => {
    const blank = blankDesign(stockLayout("a4-21"));
    const changed = withSymbology(
      blank,
      { ...createElement(blank, "new", requests[2]), value: "mine" },
      "QR",
    );
    expect(changed).toMatchObject({ value: "mine", wMm: 25, hMm: 25 });
  });
});

describe("dragging", () => {
  const moved = target("moved", 5, 5, 10, 5);

  test("snaps to another element's edge and to the label's centre", () => {
    const drag = beginDrag(moved, null, [moved, target("other", 41, 30, 4, 4)], LABEL);
    expect(continueDrag(drag, 25.7, 12.2, 0.5)).toEqual({
      box: { x: 31, y: 17.5, width: 10, height: 5 },
      guideX: 41,
      guideY: 20,
    });
    expect(continueDrag(drag, 3, 3, 0.5)).toEqual({
      box: { x: 8, y: 8, width: 10, height: 5 },
      guideX: null,
      guideY: null,
    });
  });

  test("never leaves the label, collapses or changes a fixed ratio", () => {
    const distance = fc.integer({ min: -100, max: 100 });
    fc.assert(
      fc.property(
        fc.constantFrom("free", "ratio"),
        fc.nat(8),
        distance,
        distance,
        (resize, grip, dx, dy) => {
          const { box } = continueDrag(
            beginDrag({ ...moved, resize }, gripsOf(moved, resize, 1)[grip] ?? null, [], LABEL),
            dx,
            dy,
            0.5,
          );
          expect(encloses(inset(LABEL, -1e-6), box)).toBe(true);
          expect(Math.min(box.width, box.height)).toBeGreaterThan(0);
          expect(resize === "free" || Math.abs(box.width / box.height - 2) < 1e-9).toBe(true);
        },
      ),
    );
  });
});

describe("touching", () => {
  test("a line's reach does not take a touch from the text beside it", () => {
    const targets = [target("text", 0, 0, 40, 10), target("line", 0, 10, 40, 1)];
    expect([9, 10.5, 13, 30].map((y) => targetAt(targets, 5, y, 8)?.id)).toEqual([
      "text",
      "line",
      "line",
      undefined,
    ]);
  });

  test("a tiny element moves by its middle and resizes by handles that stand clear", () => {
    const tiny = target("tiny", 10, 10, 1, 1);
    expect(gripAt(tiny, 11, 11, 8)).toBeNull();
    expect(gripAt(tiny, 14.5, 14.5, 8)).toMatchObject({ across: 1, down: 1 });
  });
});
