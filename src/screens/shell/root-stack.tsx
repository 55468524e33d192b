import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAppStateChange, useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Notice } from "@/components/ui/notice";
import { Band } from "@/components/ui/screen";
import { useColors } from "@/styles/use-colors";

export function RootStack() {
  const { t } = useTranslation();
  const { ads } = useWorkbench();
  const unsaved = useLibrary((state) => state.unsaved);
  const { page } = useColors();

  useAppStateChange((state) => {
    if (state === "background") ads.left();
    else if (state === "active") ads.returned();
  });

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      {unsaved && (
        <Band>
          <Notice
            status="danger"
            title={t("common.notSaved.title")}
            body={t("common.notSaved.body")}
          />
        </Band>
      )}
      {/* The full-screen back swipe of iOS 26 would compete with drags on the Editor's canvas. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </ThemeProvider>
  );
}
