import { expect, test } from "vitest";

test("plurals work on an engine without Intl.PluralRules", async () => {
  delete Intl.PluralRules;
  const { i18n } = await import("./i18next");
  expect([0, 1, 5000].map((count) => i18n.t("printing.labels", { count }))).toEqual([
    "0 labels",
    "1 label",
    "5,000 labels",
  ]);
});

test("a user's text in a message stays as it was typed", async () => {
  const { i18n } = await import("./i18next");
  const name = "<b> $& {{name}} $t(common.save)";
  expect(i18n.t("projects.copyName", { name })).toBe(`${name} copy`);
});
