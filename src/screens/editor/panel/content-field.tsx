import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput } from "react-native";
import { Chip, ChipStrip } from "@/components/ui/choices";
import { type FieldProps, type InputProps, TextField } from "@/components/ui/field";
import { Column } from "@/components/ui/flow";
import { MAX_TEXT_LENGTH } from "@/design/schema";
import { braced, NUMBER_PLACEHOLDER } from "@/fill/placeholders";
import { withFill } from "@/projects/project-fill";
import { useOpenProject, useProject } from "@/screens/project/use-project";

interface ContentFieldProps extends FieldProps, InputProps {
  value: string;
  /** The value is only a sample, to be typed over. */
  isNew: boolean;
  onChangeText(value: string): void;
  /** A way to mend the value, shown right under its error. */
  offer?: ReactNode;
}

/** What an element says, with the placeholders that a tap puts in at the cursor. */
export function ContentField({ isNew, offer, ...field }: ContentFieldProps) {
  const { t } = useTranslation();
  const { value, onChangeText } = field;
  const { edit } = useOpenProject();
  const mode = useProject(({ fill }) => fill.mode);
  const headers = useProject(({ fill }) => fill.list?.headers);
  const [sample] = useState(isNew ? value : null);
  const inputRef = useRef<TextInput>(null);
  const cursor = useRef<{ start: number; end: number }>(null);
  const names = mode === "list" ? (headers ?? []) : [NUMBER_PLACEHOLDER];

  // iOS applies selectTextOnFocus to the focus() command but not to autoFocus.
  useEffect(() => {
    if (isNew && Platform.OS === "ios") inputRef.current?.focus();
  }, [isNew]);

  function insertPlaceholder(name: string) {
    const kept = value === sample ? "" : value;
    const { start, end } = cursor.current ?? { start: kept.length, end: kept.length };
    const head = kept.slice(0, start) + braced(name);
    const text = head + kept.slice(end);
    if (text.length > MAX_TEXT_LENGTH) return;
    cursor.current = { start: head.length, end: head.length };
    onChangeText(text);
    if (mode === "none") edit((project) => withFill(project, { mode: "numbering" }));
  }

  return (
    <Column gap="sm">
      <TextField
        {...field}
        maxLength={MAX_TEXT_LENGTH}
        ref={inputRef}
        autoFocus={isNew && Platform.OS !== "ios"}
        selectTextOnFocus={value === sample}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection;
        }}
      />
      {offer}
      <ChipStrip label={t("editor.insert")}>
        {names.map((name) => (
          <Chip
            key={name}
            label={braced(name)}
            aria-label={t("editor.insertNamed", { name: braced(name) })}
            onPress={() => insertPlaceholder(name)}
          />
        ))}
      </ChipStrip>
    </Column>
  );
}
