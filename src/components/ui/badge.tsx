import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { radius, space } from "@/styles/theme";
import { Text } from "./text";

export type Status = "accent" | "success" | "warning" | "danger";

export function Badge({ label, status }: { label: string; status: Status }) {
  return (
    <View style={styles.badge(status)}>
      <Text size="caption" tone={status}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  badge: (status: Status) => ({
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors[status],
    backgroundColor: colors[`${status}Wash`],
  }),
}));
