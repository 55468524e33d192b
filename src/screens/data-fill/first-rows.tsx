import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import type { List } from "@/fill/schema";
import { linesWithContent } from "@/fill/table-shape";
import { excerpt } from "@/i18n/problem-messages";
import { space } from "@/styles/theme";

const SHOWN_ROWS = 5;
const SHOWN_COLUMNS = 30;

export function FirstRows({ list: { rows, headers, headerRow, lastRow } }: { list: List }) {
  const { t } = useTranslation();
  const lines = linesWithContent(rows, 0, SHOWN_ROWS).filter(
    ({ row }) => headerRow + row <= (lastRow ?? Infinity),
  );
  const columns = [
    [t("fill.list.rowColumn"), ...lines.map(({ row }) => String(headerRow + row))],
    ...headers
      .slice(0, SHOWN_COLUMNS)
      .map((name, column) => [name, ...lines.map(({ cells }) => cells[column] ?? "")]),
  ];
  return (
    <ScrollView horizontal role="group" aria-label={t("fill.list.firstRows")} tabIndex={0}>
      <View style={styles.table}>
        {columns.map((cells, column) => (
          <View key={column} accessible style={styles.column}>
            {cells.map((cell, line) => (
              <Text
                key={line}
                size="small"
                strong={line === 0}
                tone={column === 0 ? "muted" : "text"}
                numberOfLines={1}
              >
                {excerpt(cell) || "\u00a0"}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: "row", gap: space.lg, padding: space.lg },
  column: { gap: space.sm, maxWidth: 180 },
});
