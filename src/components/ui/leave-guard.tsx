import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./dialogs";

/** Asks before a form with unsaved typing is left. Render `question`, and call `release` once it is saved. */
export function useLeaveGuard(hasChanges: boolean): { question: ReactNode; release(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [held, setHeld] = useState<{ leave(): void } | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isReleased.current) leave();
    else setHeld({ leave });
  });

  function release() {
    isReleased.current = true;
  }

  const question = held && (
    <ConfirmSheet
      destructive
      title={t("common.discard.title")}
      body={t("common.discard.body")}
      confirmLabel={t("common.discard.confirm")}
      onConfirm={held.leave}
      onClose={() => setHeld(null)}
    />
  );
  return { question, release };
}
