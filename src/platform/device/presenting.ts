import { Platform } from "react-native";

const MENU_CLOSING_MS = 350;

/** iOS can drop a system screen, or freeze touches, if it is presented while a menu closes. */
export async function waitToPresent(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await new Promise<void>((resolve) => setTimeout(resolve, MENU_CLOSING_MS));
}
