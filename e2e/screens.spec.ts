import { expect } from "@playwright/test";
import axe from "axe-core";
import { test } from "./support/app";
import { tour } from "./support/tour";

const VIEWS = {
  "phone-light": { viewport: { width: 390, height: 844 }, colorScheme: "light" },
  "phone-dark": { viewport: { width: 390, height: 844 }, colorScheme: "dark" },
  narrow: { viewport: { width: 320, height: 568 }, colorScheme: "light" },
  landscape: { viewport: { width: 844, height: 390 }, colorScheme: "dark" },
  "large-text": { viewport: { width: 390, height: 844 }, colorScheme: "light" },
  tablet: { viewport: { width: 820, height: 1180 }, colorScheme: "light" },
};

/** The controls under 44 points. A switch's target is its row, and a sheet's cells are drawn to scale. */
function smallTargets() {
  const controls = document.querySelectorAll(
    "button, select, textarea, input:not([role=switch]), [role=radio], [role=tab], [role=checkbox]",
  );
  return [...controls]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 43.5 && !control.ariaLabel?.startsWith("Cell ");
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Runs in the page. Emulates the system font scale, which the browser build does not have. */
function scaleText(fontScale) {
  const textElements = document.querySelectorAll(
    ":is([dir=auto], input, textarea):not([data-scaled])",
  );
  for (const element of textElements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    element.dataset.scaled = "true";
  }
}

/** Resolves once nothing has moved or changed for a moment. */
async function settled() {
  let before;
  while (before !== document.body.innerHTML || document.getAnimations().length > 0) {
    before = document.body.innerHTML;
    await new Promise((resolve) => setTimeout(resolve, 250));
  }
}

for (const [view, settings] of Object.entries(VIEWS)) {
  test.describe(view, () => {
    test.use(settings);

    // The pictures land in test-results/screens, to be looked at.
    test("every screen passes axe, has thumb-sized targets and fits the width", async ({
      app,
      page,
    }) => {
      test.slow();
      await page.evaluate(axe.source);
      let count = 10;
      await tour(app, async (name) => {
        await page.evaluate(settled);
        if (view === "large-text") {
          await page.evaluate(scaleText, 2);
          await page.evaluate(settled);
        }
        const { violations } = await page.evaluate(() =>
          globalThis.axe.run({ runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"] }),
        );
        await page.screenshot({ path: `test-results/screens/${view}/${count++}-${name}.png` });
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(smallTargets), name).toEqual([]);
        expect
          .soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
          .toBe(settings.viewport.width);
      });
    });
  });
}
