import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Tone, typeSize } from "@/styles/theme";

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeSize;
  tone?: Tone;
  strong?: boolean;
  centered?: boolean;
}

export function Text({
  size = "body",
  tone = "text",
  strong,
  centered,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      {...props}
      style={[styles.text(size, tone), strong && styles.strong, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  text: (size: keyof typeof typeSize, tone: Tone) => ({
    color: colors[tone],
    fontSize: typeSize[size],
    lineHeight: Math.round(typeSize[size] * 1.4),
    flexShrink: 1,
  }),
  strong: { fontWeight: "500" },
  centered: { textAlign: "center" },
}));
