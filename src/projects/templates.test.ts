import { expect, test } from "vitest";
import { createComposer } from "@/design/compose";
import { footprint, labelBox } from "@/design/footprint";
import { designSchema } from "@/design/schema";
import { encloses } from "@/drawing/geometry";
import { createMeasure, shapedWidth } from "@/drawing/measure";
import { templateWords } from "@/i18n/template-words";
import { BUILT_IN_LAYOUTS, STOCK } from "@/layouts/stock";
import { loadNodeGraphics } from "../../dev/node/graphics";
import { SCENE } from "../../test/jobs";
import { suggestedLayout, TEMPLATE_IDS, templateDesign } from "./templates";

const scene = { ...SCENE, measure: createMeasure(shapedWidth(await loadNodeGraphics())) };
const designOf = (template, layout) =>
  templateDesign(template, layout, templateWords(template), { dateFormat: "DD/MM/YYYY" });
const flawsOn = (template, layouts) =>
  layouts.flatMap((layout) =>
    createComposer(designOf(template, layout), scene).sharedFlaws.map(
      ({ kind }) => `${layout.id}: ${kind}`,
    ),
  );

test.each(TEMPLATE_IDS)("%s suggests a built-in layout", (template) => {
  expect(BUILT_IN_LAYOUTS).toEqual(
    expect.arrayContaining(["a4", "letter"].map((paper) => suggestedLayout(template, { paper }))),
  );
});

test.each(TEMPLATE_IDS)(
  "%s stays on the label and shows no warning, on every layout in the catalogue",
  (template) => {
    const layouts = STOCK.map(({ layout }) => layout);
    expect(flawsOn(template, layouts)).toEqual([]);
    for (const design of layouts.map((layout) => designSchema.parse(designOf(template, layout)))) {
      expect(
        design.elements.filter((element) => !encloses(labelBox(design), footprint(element))),
      ).toEqual([]);
    }
  },
);
