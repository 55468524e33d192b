import { useTranslation } from "react-i18next";
import { Inline } from "@/components/ui/flow";
import { SwitchRow } from "@/components/ui/row";
import { Card, Section } from "@/components/ui/section";
import { hasRetailCodeFromData } from "@/design/needs";
import { columnIndex, mappedIndex } from "@/fill/columns";
import { withMapping } from "@/fill/list-edits";
import { braced } from "@/fill/placeholders";
import type { List } from "@/fill/schema";
import { useNeeds, useProject } from "@/screens/project/use-project";
import { ColumnSelect } from "./column-select";
import { CopiesField } from "./copies-field";
import { useFillEditor } from "./use-fill";

/** Which column fills each placeholder, and how many labels a row makes. */
export function ListUse({ list }: { list: List }) {
  const { t } = useTranslation();
  const { editList } = useFillEditor();
  const { placeholders } = useNeeds();
  const takesCheckDigits = useProject(({ design }) => hasRetailCodeFromData(design));
  const { qtyColumn: name } = list;
  const lacksQuantity = name !== null && columnIndex(list, name) < 0;
  return (
    <>
      {placeholders.length > 0 && (
        <Section title={t("fill.list.columns")}>
          <Inline gap="md" align="stretch">
            {placeholders.map((placeholder) => (
              <MappingSelect key={placeholder} list={list} placeholder={placeholder} />
            ))}
          </Inline>
          {takesCheckDigits && (
            <Card>
              <SwitchRow
                title={t("fill.list.checkDigits")}
                detail={t("fill.list.checkDigitsHint")}
                value={list.appendCheckDigits}
                onChange={(appendCheckDigits) =>
                  editList((current) => ({ ...current, appendCheckDigits }))
                }
              />
            </Card>
          )}
        </Section>
      )}
      <Section title={t("fill.copies")}>
        <ColumnSelect
          list={list}
          label={t("fill.list.quantityColumn")}
          hint={name === null ? undefined : t("fill.list.quantityHint")}
          error={
            lacksQuantity ? t("printing.findings.missing-column.quantity", { name }) : undefined
          }
          none={t("fill.list.sameForAll")}
          value={name}
          onChange={(qtyColumn) => editList((current) => ({ ...current, qtyColumn }))}
        />
        {(name === null || lacksQuantity) && <CopiesField label={t("fill.copiesEach")} />}
      </Section>
    </>
  );
}

function MappingSelect({ list, placeholder }: { list: List; placeholder: string }) {
  const { t } = useTranslation();
  const { editList } = useFillEditor();
  const column = list.headers[mappedIndex(list, placeholder)] ?? null;
  return (
    <ColumnSelect
      half
      list={list}
      label={braced(placeholder)}
      error={column === null ? t("fill.list.unmapped") : undefined}
      none={column === null ? t("fill.list.noColumn") : undefined}
      value={column}
      onChange={(chosen) =>
        chosen !== null && editList((current) => withMapping(current, placeholder, chosen))
      }
    />
  );
}
