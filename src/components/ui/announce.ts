import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say a message as it appears. On the web the `alert` role does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
