import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { radius, space, TOUCH_TARGET, typeSize } from "@/styles/theme";
import { useColors } from "@/styles/use-colors";
import type { ChoiceProps } from "./choices";
import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

// Android's and the browser's pickers are buttons that open a menu. They lie unseen over our own face.
const OVERLAY = {
  position: "absolute",
  width: "100%",
  height: "100%",
  // TalkBack passes over a view that is wholly clear.
  opacity: Platform.OS === "android" ? 0.01 : 0,
} as const;

export function Select<Value>({
  value,
  options,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps) {
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const index = options.findIndex((option) => option.value === value);
  const shown = options[index]?.label ?? "";
  // On iOS the picker is a wheel, which unfolds under the field.
  const isWheel = Platform.OS === "ios";

  const face = (
    <View aria-hidden style={styles.face}>
      <Text numberOfLines={1}>{shown}</Text>
      <Icon glyph={ChevronDown} tone="muted" />
    </View>
  );

  function choose(place: number) {
    const option = options[place];
    if (option && place !== index) onChange(option.value);
  }

  return (
    <Field {...field}>
      <View>
        {isWheel ? (
          <Touchable
            aria-label={field.label}
            aria-valuetext={shown}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
          >
            {face}
          </Touchable>
        ) : (
          face
        )}
        {(isOpen || !isWheel) && (
          <Picker
            accessibilityLabel={field.label}
            prompt={field.label}
            selectedValue={index}
            onValueChange={(_, place) => choose(place)}
            style={isWheel ? undefined : OVERLAY}
            itemStyle={{ color: colors.text, fontSize: typeSize.title }}
          >
            {options.map((option, place) => (
              <Picker.Item key={place} label={option.label} value={place} />
            ))}
          </Picker>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: space.md,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
}));
