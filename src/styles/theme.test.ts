import { expect, test } from "vitest";
import { onPaper, themes } from "./theme";

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = Number.parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = ([a, b]) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.entries(themes))("text in the %s theme has a contrast of 4.5", (_, { colors }) => {
  const statuses = ["accent", "success", "warning", "danger"];
  const pairs = [
    ...["text", "muted", ...statuses].flatMap((ink) =>
      ["page", "card", "field", "control", "stage"].map((ground) => [ink, ground]),
    ),
    ...statuses.flatMap((status) => [
      [status, `${status}Wash`],
      ["text", `${status}Wash`],
    ]),
    ["onAccent", "accent"],
    ["onDanger", "danger"],
    ["onChip", "chip"],
  ];
  const all = { ...colors, ...onPaper };
  expect(pairs.filter((pair) => contrast(pair.map((name) => all[name])) < 4.5)).toEqual([]);
});
