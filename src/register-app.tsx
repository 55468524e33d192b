// Themes must be configured before any module makes its styles.
import "@/styles/unistyles";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { Services } from "@/platform/services";
import { AppRoot } from "@/screens/shell/app-root";

const routes = require.context("./app");

/** What every entry point calls, with the services of the place that it runs in. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot services={services}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ));
}
