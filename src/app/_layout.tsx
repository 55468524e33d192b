export { RootStack as default } from "@/screens/shell/root-stack";
export { CrashScreen as ErrorBoundary } from "@/screens/shell/crash-screen";

// The tabs lie under any screen that is opened by its address.
export const unstable_settings = { anchor: "(tabs)" };
