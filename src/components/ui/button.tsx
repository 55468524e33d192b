import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native-unistyles";
import { radius, space } from "@/styles/theme";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const LABEL_TONES = {
  accent: "onAccent",
  plain: "text",
  outline: "text",
  bare: "accent",
  danger: "onDanger",
} as const;

interface ButtonProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  look?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  /** Shares its row equally with the others that grow. */
  grow?: boolean;
}

export function Button({ label, look = "plain", icon, grow, ...props }: ButtonProps) {
  return (
    <Touchable {...props} style={[styles.button, styles[look], grow && styles.grow]}>
      {icon && <Icon glyph={icon} tone={LABEL_TONES[look]} />}
      <Text tone={LABEL_TONES[look]} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon: LucideIcon;
}

export function IconButton({ label, icon, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
      <Icon glyph={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: "transparent",
  },
  accent: { backgroundColor: colors.accent },
  plain: { backgroundColor: colors.control },
  outline: { borderColor: colors.outline, backgroundColor: colors.card },
  bare: { paddingVertical: space.sm, paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
  grow: { flex: 1 },
  iconButton: { alignItems: "center", justifyContent: "center" },
}));
