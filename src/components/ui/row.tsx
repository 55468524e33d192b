import ChevronRight from "lucide-react-native/icons/chevron-right";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Switch, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { useColors } from "@/styles/use-colors";
import { IconButton } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface RowProps {
  title: string;
  detail?: string;
  before?: ReactNode;
  after?: ReactNode;
  /** Under the detail. */
  children?: ReactNode;
  /** Shows a chevron: a tap leads to another screen. */
  opens?: boolean;
  onPress?: () => void;
  /** Adds a three-dot button. A long press does the same. */
  onMenu?: () => void;
}

export function Row({ title, detail, before, after, children, opens, onPress, onMenu }: RowProps) {
  const { t } = useTranslation();
  const content = (
    <>
      {before}
      <View style={styles.words}>
        <Text numberOfLines={onPress ? 2 : undefined}>{title}</Text>
        {detail ? (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {after}
      {opens && <Icon glyph={ChevronRight} tone="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  if (!onMenu)
    return (
      <Touchable onPress={onPress} style={styles.row}>
        {content}
      </Touchable>
    );
  return (
    <View style={styles.pair}>
      <Touchable onPress={onPress} onLongPress={onMenu} style={[styles.row, styles.beside]}>
        {content}
      </Touchable>
      <IconButton
        label={t("common.actionsFor", { name: title })}
        icon={EllipsisVertical}
        onPress={onMenu}
      />
    </View>
  );
}

// The web has a second name for it.
const WHITE_THUMB = { thumbColor: "#ffffff", activeThumbColor: "#ffffff" };

interface SwitchRowProps extends Pick<RowProps, "title" | "detail"> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  // The words flip the switch too, which makes the whole row its target.
  return (
    <View style={[styles.pair, styles.switched]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Row title={title} detail={detail} />
      </Pressable>
      <Switch
        // Switch does not map aria-label on iOS or Android.
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.outline }}
        {...WHITE_THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  pair: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  beside: { flex: 1, paddingRight: 0 },
  switched: { paddingRight: space.lg },
});
