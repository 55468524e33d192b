import type { LucideIcon } from "lucide-react-native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, type TextInput } from "react-native";
import { MAX_NAME_LENGTH } from "@/base/record-fields";
import { Button } from "./button";
import { TextField } from "./field";
import { Icon } from "./icon";
import { Row } from "./row";
import { Scroll } from "./scroll";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface DialogProps {
  title: string;
  /** Called however the dialog ends, before whatever was chosen. */
  onClose(): void;
}

export interface MenuItem {
  label: string;
  detail?: string;
  icon: LucideIcon;
  onPress(): void;
}

export function MenuSheet({ title, items, onClose }: DialogProps & { items: MenuItem[] }) {
  const [chosen, setChosen] = useState<MenuItem | null>(null);

  function finish(item: MenuItem) {
    onClose();
    item.onPress();
  }

  // iOS cannot present the next sheet or a picker while this one is still leaving.
  const choose = Platform.OS === "ios" ? setChosen : finish;
  return (
    <Sheet title={title} onClose={onClose} onceHidden={chosen && (() => finish(chosen))}>
      <ScrollView>
        {items.map((item) => (
          <Row
            key={item.label}
            title={item.label}
            detail={item.detail}
            before={<Icon glyph={item.icon} tone="muted" />}
            onPress={() => choose(item)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

interface ConfirmProps extends DialogProps {
  body: string;
  confirmLabel: string;
  declineLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  declineLabel,
  destructive,
  onConfirm,
  onClose,
}: ConfirmProps) {
  const { t } = useTranslation();

  function confirm() {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button grow label={declineLabel ?? t("common.cancel")} onPress={onClose} />
      <Button
        grow
        look={destructive ? "danger" : "accent"}
        label={confirmLabel}
        onPress={confirm}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Scroll isOnlyText>
        <Text tone="muted">{body}</Text>
      </Scroll>
    </Sheet>
  );
}

interface NameProps extends DialogProps {
  name?: string;
  placeholder?: string;
  confirmLabel?: string;
  onSave(name: string): void;
}

export function NameSheet({
  title,
  name = "",
  placeholder,
  confirmLabel,
  onSave,
  onClose,
}: NameProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(name);
  const input = useRef<TextInput>(null);
  const isBlank = draft.trim() === "";

  function save() {
    if (isBlank) return;
    onClose();
    onSave(draft.trim());
  }

  const footer = (
    <Button
      grow
      look="accent"
      label={confirmLabel ?? t("common.save")}
      disabled={isBlank}
      onPress={save}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer} onShown={() => input.current?.focus()}>
      <Scroll>
        <TextField
          ref={input}
          label={t("common.name")}
          value={draft}
          placeholder={placeholder}
          onChangeText={setDraft}
          onSubmitEditing={save}
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
        />
      </Scroll>
    </Sheet>
  );
}
