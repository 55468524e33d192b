import { Platform } from "react-native";

const MODAL_TRANSITION_MS = 350;

/**
 * UIKit rejects a presentation that starts while another view controller is being dismissed. Await
 * this before opening a system dialog, and after one whose result opens a modal.
 */
export async function waitForModalTransition(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await new Promise<void>((resolve) => setTimeout(resolve, MODAL_TRANSITION_MS));
}
