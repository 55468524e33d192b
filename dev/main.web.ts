import "@expo/metro-runtime";
import { startInBrowser } from "./browser/start-in-browser";

void startInBrowser((services) => services);
