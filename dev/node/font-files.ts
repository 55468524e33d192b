import { createRequire } from "node:module";
import type { Font } from "../fonts";

export function fontPath({ family, file }: Font): string {
  const weight = file.split("_")[1];
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/${family}/${weight}/${file}.ttf`,
  );
}
