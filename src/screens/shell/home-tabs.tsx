import { router } from "expo-router";
import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from "expo-router/ui";
import Archive from "lucide-react-native/icons/archive";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/button";
import { MenuSheet } from "@/components/ui/dialogs";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { space } from "@/styles/theme";

const TABS = [
  { name: "projects", href: "/" },
  { name: "layouts", href: "/layouts" },
  { name: "printers", href: "/printers" },
] as const;

const SLOT = { flex: 1, flexShrink: 1 };
// The list declares the tabs, but drops themed styles, so we draw the bar ourselves.
const HIDDEN = { display: "none" } as const;

export function HomeTabs() {
  const { t } = useTranslation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const items = [
    { label: t("projects.trash.title"), icon: Trash, onPress: () => router.push("/trash") },
    { label: t("backup.title"), icon: Archive, onPress: () => router.push("/backup") },
  ];
  const menu = (
    <IconButton
      label={t("projects.menu")}
      icon={EllipsisVertical}
      onPress={() => setMenuOpen(true)}
    />
  );
  return (
    <Screen home title={t("common.appName")} actions={menu}>
      <Tabs>
        <View role="tablist" style={styles.bar}>
          {TABS.map(({ name }) => (
            <Tab key={name} name={name} label={t(`common.tabs.${name}`)} />
          ))}
        </View>
        <TabSlot style={SLOT} />
        <TabList style={HIDDEN}>
          {TABS.map((tab) => (
            <TabTrigger key={tab.name} {...tab} />
          ))}
        </TabList>
      </Tabs>
      {isMenuOpen && (
        <MenuSheet title={t("projects.menu")} items={items} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  );
}

function Tab({ name, label }: { name: string; label: string }) {
  const { isFocused, onPress } = useTabTrigger({ name }).triggerProps;
  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      style={[styles.tab, isFocused && styles.focused]}
    >
      <Text tone={isFocused ? "text" : "muted"} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flex: 1,
    maxWidth: 240,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  focused: { borderBottomColor: colors.accent },
}));
