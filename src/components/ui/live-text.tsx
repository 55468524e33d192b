import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text, type TextProps } from "./text";

/** Text that a screen reader announces whenever `children` changes. */
export function LiveText({ children, ...props }: TextProps & { children: string }) {
  const previousText = useRef(children);

  useEffect(() => {
    // iOS ignores accessibilityLiveRegion.
    if (Platform.OS === "ios" && children !== previousText.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
    }
    previousText.current = children;
  }, [children]);

  return (
    <Text {...props} accessibilityLiveRegion="polite">
      {children}
    </Text>
  );
}
