import type { FieldProps } from "@/components/ui/field";
import { Select } from "@/components/ui/select";
import { columnIndex } from "@/fill/columns";
import type { List } from "@/fill/schema";

interface ColumnSelectProps extends FieldProps {
  list: List;
  value: string | null;
  /** The words for choosing no column, where that can be chosen. */
  none: string | undefined;
  onChange(column: string | null): void;
}

export function ColumnSelect({ list, value, none, ...field }: ColumnSelectProps) {
  const chosen = value === null ? null : (list.headers[columnIndex(list, value)] ?? value);
  // A column that a newer export lacks stays listed, so that the user can choose away from it.
  const columns = [...new Set([...list.headers, ...(chosen === null ? [] : [chosen])])];
  const options = columns.map((name) => ({ value: name, label: name }));
  return (
    <Select
      {...field}
      value={chosen}
      options={none === undefined ? options : [{ value: null, label: none }, ...options]}
    />
  );
}
