import { type KeyboardTypeOptions, Platform } from "react-native";

// The iOS number pads have no minus sign, space or slash. Android does not support
// "numbers-and-punctuation" and falls back to the text keyboard.

export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === "android" ? "numeric" : "numbers-and-punctuation";

/** Accepts mixed fractions such as `2 5/8`. */
export const FRACTION_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === "android" ? "phone-pad" : "numbers-and-punctuation";
