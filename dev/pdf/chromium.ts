import which from "which";

const USUAL_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Throws a message that says what to install. */
export function chromiumPath(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  for (const name of names) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    "Chromium was not found, so no PDF can be made. Install Chromium, or set CHROMIUM_PATH to it.",
  );
}
