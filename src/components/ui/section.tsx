import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { radius, space } from "@/styles/theme";
import { Column } from "./flow";
import { Text } from "./text";

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} strong>
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="md">
      <SectionTitle title={title} />
      {children}
    </Column>
  );
}

/** Rows with a divider between each two. */
export function Card({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** One row's share of a card, for a list that mounts its rows one by one. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  return (
    <View
      style={[styles.card, styles.slice, !isFirst && styles.openTop, !isLast && styles.openBottom]}
    >
      {children}
    </View>
  );
}

/** Fields or text in a card, inset like a row. */
export function CardBody({ children }: { children: ReactNode }) {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create(({ colors }) => ({
  card: {
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  slice: { marginHorizontal: space.lg, marginBottom: space.sm },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { marginBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  body: { padding: space.lg, gap: space.lg },
}));
