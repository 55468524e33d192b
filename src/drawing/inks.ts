export const INK_NAMES = ["black", "grey", "red", "orange", "green", "blue", "purple"] as const;

export type Ink = (typeof INK_NAMES)[number];

export const INKS: Record<Ink, string> = {
  black: "#000000",
  grey: "#666666",
  red: "#d21f26",
  orange: "#e06a00",
  green: "#1a7f37",
  blue: "#1558c0",
  purple: "#7a34b5",
};

export const PAPER = "#ffffff";
