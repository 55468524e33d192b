import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useAnnouncement } from "@/components/ui/announce";
import { ConfirmSheet } from "@/components/ui/dialogs";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ComposedElement } from "@/design/compose";
import { footprint } from "@/design/footprint";
import { type Box, clamp, type Size } from "@/drawing/geometry";
import { findingMessage } from "@/i18n/problem-messages";
import { useLayout } from "@/screens/project/use-project";
import { onPaper, radius, space, TOUCH_TARGET } from "@/styles/theme";
import { toScreen } from "./camera";
import type { Motion } from "./gestures";

const WIDEST_CHIP = 140;
const FLOATING = { position: "absolute" } as const;

interface WarningChipsProps extends Motion {
  composed: ComposedElement[];
  viewport: Size;
  onSelect(id: string): void;
}

export function WarningChips({ composed, onSelect, ...place }: WarningChipsProps) {
  const { t } = useTranslation();
  const { unit } = useLayout();
  const [asked, setAsked] = useState<{ id: string; title: string; body: string } | null>(null);
  return (
    <>
      {composed.map(({ element, flaws }) => {
        if (!flaws[0]) return null;
        const title = t(`editor.chips.${flaws[0].kind}`);
        const explain = () =>
          setAsked({
            id: element.id,
            title,
            body: flaws.map((flaw) => findingMessage(flaw, unit)).join("\n\n"),
          });
        return (
          <WarningChip
            key={element.id}
            {...place}
            label={title}
            box={footprint(element)}
            onPress={explain}
          />
        );
      })}
      {asked && (
        <ConfirmSheet
          title={asked.title}
          body={asked.body}
          confirmLabel={t("common.edit")}
          declineLabel={t("common.done")}
          onConfirm={() => onSelect(asked.id)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}

interface WarningChipProps extends Motion {
  label: string;
  box: Box;
  viewport: Size;
  onPress(): void;
}

function WarningChip({ label, box, viewport, camera, moving, onPress }: WarningChipProps) {
  useAnnouncement(label);
  const placed = useAnimatedStyle(() => {
    const { x, y } = toScreen(box, camera.get());
    // Above the element and in from its corner, so that the handles stay free.
    const translateX = clamp(x + TOUCH_TARGET / 2, 0, viewport.width - WIDEST_CHIP);
    const translateY = clamp(y - TOUCH_TARGET, 0, viewport.height - TOUCH_TARGET);
    return { opacity: moving.get() ? 0 : 1, transform: [{ translateX }, { translateY }] };
  });
  return (
    <Animated.View style={[FLOATING, placed]}>
      <Touchable onPress={onPress} style={styles.target}>
        <View style={styles.chip}>
          <View aria-hidden>
            <TriangleAlert size={14} color={onPaper.onChip} />
          </View>
          <Text size="caption" maxFontSizeMultiplier={1.3} style={styles.words}>
            {label}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "flex-end", paddingBottom: space.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: onPaper.chip,
  },
  words: { color: onPaper.onChip },
});
