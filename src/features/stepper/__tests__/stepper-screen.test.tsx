import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { buildSet, buildStorageItems } from "@test/builders";
import { pressControl, renderApp } from "@test/jest/render-app";

const SETS = [buildSet("1"), buildSet("2", 16, "S1 on 30 · on FH")];

async function renderStepper(sets) {
  jest.clearAllMocks();
  const services = await renderApp("/field", buildStorageItems({ Opener: sets }));
  const layout = { width: 390, height: 394 };
  fireEvent(screen.getByTestId("field"), "layout", { nativeEvent: { layout } });
  return services;
}

test("a step triggers one haptic impact", async () => {
  const { haptics } = await renderStepper(SETS);
  await pressControl("Next");
  expect(haptics.triggerImpact).toHaveBeenCalledTimes(1);
});

test("a step is announced to the screen reader", async () => {
  await renderStepper(SETS);
  await pressControl("Next");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Set 2, 16 counts, Side 1, on the 30, On Front hash",
  );
});

test("the wake lock is held only while the tab is focused", async () => {
  await renderStepper(SETS);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await pressControl("Settings", "tab");
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("a single set draws only the current dot", async () => {
  await renderStepper([buildSet("1")]);
  const testIds = screen.getAllByTestId(/^(dot|halfway)-/).map((element) => element.props.testID);
  expect(testIds).toEqual(["dot-current"]);
});
