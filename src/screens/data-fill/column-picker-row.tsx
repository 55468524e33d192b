import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/choices";
import { Inline } from "@/components/ui/flow";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Band } from "@/components/ui/screen";
import { elementName } from "@/i18n/element-words";
import { type FillableElement, MAX_COLUMNS_PER_TEXT } from "@/projects/column-assignments";

interface ColumnPickerRowProps {
  element: FillableElement;
  headers: readonly string[];
  isInitiallyExpanded: boolean;
  /** Indexes into `headers`, in the order that they print. */
  columnIndexes: number[];
  onChange(columnIndexes: number[]): void;
}

/** A row that names an element's columns and expands into a chip for each header. */
export function ColumnPickerRow({
  element,
  headers,
  isInitiallyExpanded,
  columnIndexes,
  onChange,
}: ColumnPickerRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(isInitiallyExpanded);
  const columns = columnIndexes.map((index) => headers[index]).join(", ");

  function toggleColumn(index: number) {
    if (columnIndexes.includes(index)) onChange(columnIndexes.filter((other) => other !== index));
    else if (element.kind === "barcode") onChange([index]);
    else onChange([...columnIndexes, index].slice(0, MAX_COLUMNS_PER_TEXT));
  }

  return (
    <>
      <Row
        title={elementName(element)}
        detail={
          columns
            ? t("fill.addColumns.replaced", { columns, count: columnIndexes.length })
            : t("fill.addColumns.unchanged")
        }
        after={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} tone="muted" />}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Band>
          <Inline>
            {headers.map((header, index) => (
              <Chip
                key={header}
                role="checkbox"
                label={header}
                checked={columnIndexes.includes(index)}
                onPress={() => toggleColumn(index)}
              />
            ))}
          </Inline>
        </Band>
      )}
    </>
  );
}
