import { useColorScheme } from "react-native";
import { themes } from "./theme";

/** For colours that are props and not styles: icons, Skia drawings and native controls. */
export function useColors(): typeof themes.light.colors {
  return themes[useColorScheme() === "dark" ? "dark" : "light"].colors;
}
