import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { radius, space } from "@/styles/theme";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Option<Value> {
  value: Value;
  label: string;
  /** Shown in place of the label. */
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: readonly Option<Value>[];
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        const tone = isOn ? "accent" : "muted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isOn}
            aria-label={option.label}
            onPress={() => !isOn && onChange(option.value)}
            style={[styles.segment, isOn && styles.on]}
          >
            {option.icon ? (
              <Icon glyph={option.icon} tone={tone} />
            ) : (
              <Text size="small" tone={tone} centered>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon?: LucideIcon;
  /** With the role of a radio or a checkbox. */
  checked?: boolean;
}

export function Chip({ label, icon, checked, ...props }: ChipProps) {
  const tone = checked ? "accent" : "text";
  return (
    <Touchable
      aria-label={label}
      aria-checked={checked}
      {...props}
      style={[styles.chip, checked && styles.on]}
    >
      {icon ? (
        <Icon glyph={icon} tone={tone} />
      ) : (
        <Text size="small" tone={tone}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View role="group" aria-label={label} style={styles.strip}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.medium,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chip: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: space.md,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  strip: { flexDirection: "row", gap: space.sm },
}));
