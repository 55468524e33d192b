import { expect, test } from "vitest";
import { namedIcon } from "@/i18n/icon-words";
import { searchIcons } from "./icon-search";
import { ICON_GROUPS, ICONS } from "./icon-set";

const named = ICONS.map(namedIcon);

test("there are 44 icons with different names, in the six groups", () => {
  expect(new Set(named.map(({ fullName }) => fullName)).size).toBe(44);
  expect([...new Set(ICONS.map(({ group }) => group))]).toEqual(ICON_GROUPS);
});

test.each([
  ["frozen", ["Snowflake"]],
  [" FRAG", ["Fragile glass"]],
  ["tools", ["Wrench"]],
  ["café", ["Coffee cup"]],
  ["paper", ["Paper clip", "Document"]],
  ["frozen food", ["Snowflake", "Bowl of soup"]],
  ["batteries", ["Power plug"]],
  ["zebra", []],
])("%j finds %j", (query, names) => {
  expect(searchIcons(named, query).map(({ fullName }) => fullName)).toEqual(names);
});
