import { Text } from "react-native";
import { startInBrowser } from "../../dev/browser/start-in-browser";
import { createCountingAdSlot } from "../fakes/counting-ad-slot";
import { withRecording } from "../fakes/recorded-services";
import { createRecorder } from "../fakes/recorder";

// Browser tests reach the recorder here, and may put their own in place before the page loads.
const recorder = (globalThis.recorder ??= createRecorder());

void startInBrowser((services) => ({
  ...withRecording(services, recorder),
  ads: createCountingAdSlot(
    recorder,
    <Text style={{ color: "black", backgroundColor: "white" }}>Test banner</Text>,
  ),
}));
