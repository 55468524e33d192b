import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Thumbnail } from "@/components/drawing/thumbnail";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/choices";
import { Inline } from "@/components/ui/flow";
import { LiveText } from "@/components/ui/live-text";
import { Band } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { boxOf } from "@/drawing/geometry";
import { INKS } from "@/drawing/inks";
import { namedIcon } from "@/i18n/icon-words";
import { iconMark } from "@/icons/icon-mark";
import { searchIcons } from "@/icons/icon-search";
import { ICON_GROUPS, type IconGroup, ICONS } from "@/icons/icon-set";
import { space } from "@/styles/theme";
import { useColors } from "@/styles/use-colors";
import { PaneSheet } from "./pane-sheet";

const SQUARE = { width: 36, height: 36 };

export function IconSheet({ onPick, onClose }: { onPick(iconKey: string): void; onClose(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<IconGroup | "all">("all");
  const found = searchIcons(
    ICONS.filter((icon) => group === "all" || icon.group === group).map(namedIcon),
    query,
  );

  function search(text: string) {
    setQuery(text);
    setGroup("all");
  }

  return (
    <PaneSheet
      title={t("icons.title")}
      onClose={onClose}
      actions={<IconButton label={t("common.close")} icon={X} onPress={onClose} />}
    >
      <Band>
        <SearchField label={t("icons.search")} value={query} onChange={search} />
      </Band>
      <Scroll gap="lg">
        <Inline role="radiogroup" aria-label={t("icons.groupsLabel")}>
          {(["all", ...ICON_GROUPS] as const).map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`icons.groups.${name}`)}
              checked={name === group}
              onPress={() => setGroup(name)}
            />
          ))}
        </Inline>
        {found.length === 0 && (
          <LiveText tone="muted" centered>
            {t("icons.noMatch", { query: query.trim() })}
          </LiveText>
        )}
        <View style={styles.grid}>
          {found.map(({ icon, fullName }) => (
            <Touchable
              key={icon.key}
              aria-label={fullName}
              onPress={() => onPick(icon.key)}
              style={styles.tile}
            >
              <Thumbnail
                {...SQUARE}
                of={icon}
                tint={colors.text}
                draw={() => ({
                  ...SQUARE,
                  marks: [iconMark(icon, boxOf(SQUARE), "regular", INKS.black)],
                })}
              />
              <Text size="caption" tone="muted" centered maxFontSizeMultiplier={1.3}>
                {fullName}
              </Text>
            </Touchable>
          ))}
        </View>
      </Scroll>
    </PaneSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.lg },
  tile: { width: "25%", maxWidth: 112, alignItems: "center", gap: space.xs, paddingHorizontal: 2 },
});
