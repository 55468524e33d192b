import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/row";
import { Scroll } from "@/components/ui/scroll";
import { Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { lineSummary } from "@/fill/entries";
import { allLines, setAsideLines, setHeaderRow } from "@/fill/list-edits";
import type { List } from "@/fill/schema";
import { EDGE_LINES, type Line, linesWithContent } from "@/fill/table-shape";
import { excerpt } from "@/i18n/problem-messages";
import { useNeeds } from "@/screens/project/use-project";
import { useFillEditor } from "./use-fill";

/** Says which row is the header and which are set aside, and opens the way to change both. */
export function ListShapeRow({ list }: { list: List }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const aside = setAsideLines(list).map(({ row }) => row);
  const header =
    list.headerRow > 0
      ? t("fill.shape.headerIs", { row: list.headerRow })
      : t("fill.shape.headerIsNone");
  const rest =
    aside.length > 0
      ? ` ${t("fill.shape.setAsideRows", { count: aside.length, rows: aside.join(", ") })}`
      : "";
  return (
    <>
      <Row
        opens
        title={t("fill.shape.title")}
        detail={header + rest}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ListShapeSheet list={list} onClose={() => setOpen(false)} />}
    </>
  );
}

function ListShapeSheet({ list, onClose }: { list: List; onClose(): void }) {
  const { t } = useTranslation();
  const { editList } = useFillEditor();
  const { placeholders } = useNeeds();
  const lines = allLines(list);
  const describe = ({ row, cells }: Line) => ({
    value: row,
    label: t("fill.shape.line", { row, text: excerpt(lineSummary(cells)) }),
  });
  const top = linesWithContent(lines, 0, EDGE_LINES).filter(({ row }) => row < lines.length);
  const bottom = linesWithContent(lines, lines.length - 2, EDGE_LINES, -1).filter(
    ({ row }) => row > list.headerRow,
  );
  const aside = setAsideLines(list).map(describe);
  return (
    <Sheet title={t("fill.shape.title")} onClose={onClose}>
      <Scroll gap="lg">
        <Select
          label={t("fill.shape.header")}
          value={list.headerRow}
          options={[{ value: 0, label: t("fill.shape.noHeader") }, ...top.map(describe)]}
          onChange={(row) => editList((current) => setHeaderRow(current, row, placeholders))}
        />
        <Select<number | null>
          label={t("fill.shape.last")}
          value={list.lastRow}
          options={[{ value: null, label: t("fill.shape.toEnd") }, ...bottom.map(describe)]}
          onChange={(lastRow) => editList((current) => ({ ...current, lastRow }))}
        />
        {aside.length > 0 && (
          <Section title={t("fill.shape.setAside")}>
            {aside.map(({ value, label }) => (
              <Text key={value} size="small" tone="muted">
                {label}
              </Text>
            ))}
          </Section>
        )}
      </Scroll>
    </Sheet>
  );
}
