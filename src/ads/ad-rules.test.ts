import { expect, test } from "vitest";
import { createCountingAdSlot } from "../../test/fakes/counting-ad-slot";
import { createRecorder } from "../../test/fakes/recorder";
import { createAdRules } from "./ad-rules";

function setUp(slotFor = createCountingAdSlot) {
  const recorder = createRecorder();
  const app = { isOpen: false, marks: 0 };
  const marksSinceAd = { get: () => app.marks, set: (marks) => (app.marks = marks) };
  return {
    recorder,
    app,
    ads: createAdRules({ slot: slotFor(recorder), isProjectOpen: () => app.isOpen, marksSinceAd }),
  };
}

test("an interstitial follows every third mark", () => {
  const { ads, recorder } = setUp();
  const shown = Array.from({ length: 7 }, () => {
    ads.markedPrinted();
    ads.projectClosed();
    return recorder.calls.length;
  });
  expect(shown).toEqual([0, 0, 1, 1, 1, 2, 2]);
});

test("a return from the app's own picker shows nothing, and the next real one does", () => {
  const { ads, recorder } = setUp();
  ads.steppingOut();
  ads.left();
  ads.returned();
  expect(recorder.calls).toEqual([]);
  ads.left();
  ads.returned();
  expect(recorder.calls).toEqual(["interstitial"]);
});

test("nothing is asked for while a project is open", async () => {
  const { ads, app, recorder } = setUp();
  Object.assign(app, { isOpen: true, marks: 3 });
  ads.left();
  ads.returned();
  ads.projectClosed();
  expect([await ads.banner(), recorder.calls]).toEqual([null, []]);
});

test.each([
  ["missing", undefined],
  ["throwing", { showBanner: () => JSON.parse("") }],
  ["rejecting", { showBanner: () => Promise.reject(new Error("offline")) }],
])("a %s slot gives no banner", async (_, slot) => {
  expect(await setUp(() => slot).ads.banner()).toBeNull();
});
