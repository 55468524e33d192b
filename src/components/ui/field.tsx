import { type ReactNode, type Ref, use, useRef, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { radius, space, TOUCH_TARGET, typeSize } from "@/styles/theme";
import { useColors } from "@/styles/use-colors";
import { useAnnouncement } from "./announce";
import { FocusedField } from "./scroll";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a line with its neighbour. */
  half?: boolean;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  half,
  children,
}: FieldProps & { children: ReactNode }) {
  const field = useRef<View>(null);
  const noteFocus = use(FocusedField);
  useAnnouncement(error);
  return (
    <View ref={field} collapsable={false} style={[styles.field, half && styles.half]}>
      <Text size="small" tone="muted">
        {label}
      </Text>
      <FocusedField value={(input) => noteFocus(input && field.current)}>{children}</FocusedField>
      {error ? (
        <Text size="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface InputProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
  centered?: boolean;
  /** How many lines of a multiline input show. */
  lines?: number;
  onBlur?: () => void;
}

export function Input({ before, after, invalid, centered, lines, onBlur, ...props }: InputProps) {
  const colors = useColors();
  const box = useRef<View>(null);
  const noteFocus = use(FocusedField);
  const [isFocused, setFocused] = useState(false);

  function changeFocus(next: boolean) {
    setFocused(next);
    noteFocus(next ? box.current : null);
    if (!next) onBlur?.();
  }

  return (
    <View ref={box} style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        {...props}
        multiline={lines !== undefined}
        placeholderTextColor={colors.muted}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[
          styles.input,
          centered && styles.centered,
          lines !== undefined && styles.lines(lines),
        ]}
      />
      {after}
    </View>
  );
}

export function TextField({ label, hint, error, half, ...props }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error} half={half}>
      <Input {...props} aria-label={label} invalid={Boolean(error)} />
    </Field>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  field: { gap: space.xs },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: "40%", minWidth: 136 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: typeSize.body,
    color: colors.text,
    _web: { outlineStyle: "none" },
  },
  centered: { textAlign: "center", paddingHorizontal: 0 },
  lines: (count: number) => ({
    minHeight: count * 20 + 2 * space.md,
    maxHeight: count * 30 + 2 * space.md,
    paddingVertical: space.md,
    textAlignVertical: "top",
  }),
}));
