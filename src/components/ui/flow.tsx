import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";

interface FlowProps extends Omit<ViewProps, "style"> {
  gap?: keyof typeof space;
}

export function Column({ gap = "lg", ...props }: FlowProps) {
  return <View {...props} style={styles.gap(gap)} />;
}

/** Side by side, and onto more lines where the screen is narrow. */
export function Inline({
  gap = "sm",
  align = "center",
  ...props
}: FlowProps & { align?: "center" | "stretch" }) {
  return <View {...props} style={[styles.inline(align), styles.gap(gap)]} />;
}

/** Takes the room that its neighbours leave. */
export function Fill(props: Omit<ViewProps, "style">) {
  return <View {...props} style={styles.fill} />;
}

const styles = StyleSheet.create({
  gap: (gap: keyof typeof space) => ({ gap: space[gap] }),
  inline: (alignItems: "center" | "stretch") => ({
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems,
  }),
  fill: { flex: 1 },
});
