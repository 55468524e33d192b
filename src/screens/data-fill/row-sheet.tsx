import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { Scroll } from "@/components/ui/scroll";
import { Sheet } from "@/components/ui/sheet";
import { usedColumnsFirst } from "@/fill/columns";
import { entryForRow, NO_VALUES } from "@/fill/entries";
import { cellsOf, withCells } from "@/fill/list-edits";
import { findingMessage, placeName } from "@/i18n/problem-messages";
import { severityOf } from "@/printing/check";
import { LabelPreview } from "@/screens/project/label-preview";
import { useContent, useLayout, useNeeds } from "@/screens/project/use-project";
import { useFillEditor } from "./use-fill";

export const SEVERITY_STATUS = { error: "danger", warning: "warning", note: "accent" } as const;

/** One row's label and what is wrong with it. A list's cells can be corrected, and closing keeps them. */
export function RowSheet({ row, onClose }: { row: number; onClose(): void }) {
  const { t } = useTranslation();
  const { editList } = useFillEditor();
  const { fill, composer } = useContent();
  const needs = useNeeds();
  const { unit } = useLayout();
  const list = fill.mode === "list" ? fill.list : null;
  const [initial] = useState(() => (list && cellsOf(list, row)) ?? []);
  const [cells, setCells] = useState(initial);

  const entry = entryForRow(fill, needs, row, cells);
  const label = composer.label(entry?.values ?? NO_VALUES);
  const findings = [...(entry?.findings ?? []), ...label.flaws];
  const columns = list ? usedColumnsFirst(list, needs, initial.length) : [];

  function type(column: number, text: string) {
    setCells(
      Array.from({ length: columns.length }, (_, each) =>
        each === column ? text : (cells[each] ?? ""),
      ),
    );
  }

  function close() {
    if (cells !== initial) editList((old) => withCells(old, row, cells));
    onClose();
  }

  return (
    <Sheet
      title={placeName(row, fill.mode)}
      onClose={close}
      footer={<Button grow look="accent" label={t("common.done")} onPress={close} />}
    >
      <Scroll gap="md">
        <LabelPreview label={label} />
        {findings.map((finding, index) => (
          <Notice
            key={index}
            status={SEVERITY_STATUS[severityOf(finding)]}
            body={findingMessage(finding, unit)}
          />
        ))}
        {findings.length === 0 && <Notice status="success" body={t("fill.rows.fine")} />}
        {columns.map((column) => (
          <TextField
            key={column}
            label={list?.headers[column] ?? t("fill.rows.extra", { place: column + 1 })}
            value={cells[column] ?? ""}
            lines={initial[column]?.includes("\n") ? 2 : undefined}
            autoCorrect={false}
            onChangeText={(text) => type(column, text)}
          />
        ))}
      </Scroll>
    </Sheet>
  );
}
