import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { buildSet, buildStorageItems } from "@test/builders";
import { pressControl, renderApp } from "@test/jest/render-app";

let storage;

beforeEach(async () => {
  ({ storage } = await renderApp("/song/song-1", buildStorageItems({ Opener: [] })));
  await pressControl("Add set");
});

test.each(["Counts", "Side to side steps", "Front to back steps"])(
  "the %s input does not open the system keyboard",
  (label) => {
    expect(screen.getByLabelText(label)).toHaveProp("inputMode", "none");
  },
);

test("Save stores the entered set", async () => {
  await pressControl("2");
  await pressControl("Outside", "radio");
  await pressControl("35", "radio");
  await pressControl("Save");
  expect(JSON.parse(storage.items.get("sets:song-1"))).toMatchObject([
    buildSet("1", 0, "S1 2 out 35 · on FH"),
  ]);
});

test("back navigation with unsaved changes asks for confirmation", async () => {
  await pressControl("35", "radio");
  act(() => router.back());
  expect(screen.getByText("Discard changes?")).toBeVisible();
});
