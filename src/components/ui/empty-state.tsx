import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { useColors } from "@/styles/use-colors";
import { Column } from "./flow";
import { Text } from "./text";

const GROW = { flexGrow: 1 };

/** What a screen says when it has nothing to list. Its children are the ways on. */
export function EmptyState({
  title,
  body,
  children,
}: {
  title: string;
  body?: string;
  children?: ReactNode;
}) {
  return (
    <ScrollView contentContainerStyle={GROW} keyboardShouldPersistTaps="handled">
      <View style={styles.middle}>
        <Column gap="sm" role="status">
          <Text size="title" centered>
            {title}
          </Text>
          {body ? (
            <Text size="small" tone="muted" centered>
              {body}
            </Text>
          ) : null}
        </Column>
        <Column gap="sm">{children}</Column>
      </View>
    </ScrollView>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.middle}>
      <ActivityIndicator accessibilityLabel={t("common.loading")} color={colors.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 340,
    gap: space.xl,
    padding: space.xl,
  },
});
