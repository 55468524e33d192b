import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/components/ui/touchable";
import { type Ink, INK_NAMES, INKS, PAPER } from "@/drawing/inks";
import { radius } from "@/styles/theme";

export function InkPicker({ value, onChange }: { value: Ink; onChange(ink: Ink): void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("editor.ink")} style={styles.inks}>
      {INK_NAMES.map((ink) => (
        <Touchable
          key={ink}
          role="radio"
          aria-checked={ink === value}
          aria-label={t(`editor.inks.${ink}`)}
          onPress={() => ink !== value && onChange(ink)}
          style={[styles.ring, ink === value && styles.chosen]}
        >
          <View style={styles.swatch(ink)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  // Seven targets need a little more than the narrowest phone's inset leaves.
  inks: {
    flexDirection: "row",
    justifyContent: "space-around",
    maxWidth: 420,
    marginHorizontal: -10,
  },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: colors.accent },
  swatch: (ink: Ink) => ({
    width: 34,
    height: 34,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: PAPER,
    backgroundColor: INKS[ink],
  }),
}));
