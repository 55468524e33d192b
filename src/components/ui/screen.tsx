import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CONTENT_WIDTH, HEADER_HEIGHT, space } from "@/styles/theme";
import { IconButton } from "./button";
import { Text } from "./text";

/** A screen that was opened by its address has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface ScreenProps {
  title: string;
  /** The home screen has no way back, and its tabs draw the line under the header. */
  home?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, home, actions, children }: ScreenProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, home ? styles.home : styles.pushed]}>
        {!home && <IconButton label={t("common.back")} icon={ArrowLeft} onPress={goBack} />}
        <Text
          role="heading"
          size={home ? "display" : "title"}
          strong={home}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** What stays in place above a list. */
export function Band({ children }: { children: ReactNode }) {
  return <View style={styles.band}>{children}</View>;
}

/** The main actions, under the thumb. */
export function Footer({ children }: { children: ReactNode }) {
  return (
    <View style={styles.footer}>
      <Band>{children}</Band>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: space.xs,
  },
  home: { paddingLeft: space.md },
  pushed: { borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flex: 1, paddingHorizontal: space.xs },
  band: {
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
}));
