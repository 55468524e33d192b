import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  KeyboardAvoidingView,
  KeyboardProvider,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { WorkbenchContext } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { i18n } from "@/i18n/i18next";
import type { Services } from "@/platform/services";
import { start } from "@/stores/start";
import type { Workbench } from "@/stores/workbench";
import { useColors } from "@/styles/use-colors";

const FILL = { flex: 1 };

interface AppRootProps {
  services: Services;
  children: ReactNode;
}

/** The whole app shrinks to stay clear of the system's bars and the keyboard, so no screen has to. */
export function AppRoot(props: AppRootProps) {
  const { page } = useColors();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return (
    <GestureHandlerRootView style={FILL}>
      <StatusBar style="auto" />
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          <KeyboardAvoidingView behavior="padding" style={FILL}>
            <SafeArea>
              <Started {...props} />
            </SafeArea>
          </KeyboardAvoidingView>
        </KeyboardProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function SafeArea({ children }: { children: ReactNode }) {
  const coversHomeBar = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <View role="main" style={styles.safeArea(coversHomeBar)}>
      {children}
    </View>
  );
}

function Started({ services, children }: AppRootProps) {
  const { t } = useTranslation();
  const [state, setState] = useState<Workbench | "starting" | "failed">("starting");

  useEffect(() => {
    if (state === "starting")
      start(services).then(
        ({ bench }) => setState(bench),
        () => setState("failed"),
      );
    else hideSplash();
  }, [services, state]);

  if (state === "starting") return <Loading />;
  if (state !== "failed") return <WorkbenchContext value={state}>{children}</WorkbenchContext>;
  return (
    <EmptyState title={t("common.startFailed.title")} body={t("common.startFailed.body")}>
      <Button look="accent" label={t("common.tryAgain")} onPress={() => setState("starting")} />
    </EmptyState>
  );
}

const styles = StyleSheet.create(({ colors }, rt) => ({
  safeArea: (coversHomeBar: boolean) => ({
    flex: 1,
    paddingTop: rt.insets.top,
    paddingLeft: rt.insets.left,
    paddingRight: rt.insets.right,
    paddingBottom: coversHomeBar ? 0 : rt.insets.bottom,
    backgroundColor: colors.page,
  }),
}));
