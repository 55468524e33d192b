const lightColors = {
  page: "#faf9f7",
  card: "#ffffff",
  field: "#f3f1ed",
  control: "#e8e5e0",
  stage: "#e4e1db",
  border: "#e0ddd6",
  outline: "#c4c0b8",
  text: "#1b1d1f",
  muted: "#585c62",
  accent: "#00688b",
  accentWash: "#e2f0f5",
  onAccent: "#ffffff",
  success: "#1c6b38",
  successWash: "#e5f2e8",
  warning: "#7d4a00",
  warningWash: "#fcefd3",
  danger: "#b0201c",
  dangerWash: "#fbe9e7",
  onDanger: "#ffffff",
  backdrop: "rgba(0, 0, 0, 0.45)",
};

const darkColors: typeof lightColors = {
  page: "#16181a",
  card: "#1e2124",
  field: "#272b2f",
  control: "#33383d",
  stage: "#0e0f11",
  border: "#2f3337",
  outline: "#4c535a",
  text: "#eceeef",
  muted: "#a9b0b7",
  accent: "#62c6e8",
  accentWash: "#17333e",
  onAccent: "#05222d",
  success: "#7fd39a",
  successWash: "#1a2e21",
  warning: "#f5c064",
  warningWash: "#3a2f18",
  danger: "#ff9d94",
  dangerWash: "#3b2120",
  onDanger: "#330705",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 6, medium: 8, large: 12, sheet: 16, round: 999 };
export const typeSize = { caption: 13, small: 14, body: 16, title: 18, display: 22 };

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
export const CONTENT_WIDTH = 720;
export const SHEET_WIDTH = 520;

/** What is drawn over paper, which is white in both themes. */
export const onPaper = {
  selection: "#0091c2",
  guide: "#e0218a",
  chip: "#ffc24b",
  onChip: "#3a2400",
};

export const themes = { light: { colors: lightColors }, dark: { colors: darkColors } };

export type Tone = keyof typeof lightColors;
