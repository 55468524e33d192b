import { expect, test } from "vitest";
import { loadNodeGraphics } from "../../dev/node/graphics";
import { createMeasure, shapedWidth } from "./measure";

const shaped = shapedWidth(await loadNodeGraphics());
const measure = createMeasure(shaped);

test.each([
  " ",
  "AVATAR",
  "Kowalski",
  "SKU-000001",
  "Łódź",
  "Привет",
  "北京市",
  "مرحبا",
  "office",
  "👩‍🔧",
])("%j measures within 2%% of its shaped width", (word) => {
  for (const bold of [false, true])
    expect(Math.abs(measure(word, bold) / shaped(word, bold) - 1)).toBeLessThan(0.02);
});
