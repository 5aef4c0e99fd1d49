import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { launchApp, setFontScale } from "@/tests/support/appLifecycle";
import { pressBillingButton } from "@/tests/support/billingActions";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { getBackgroundColor, getContrastRatio } from "@/tests/support/colorContrast";
import { buildLogEntries, deleteFirstEntry, launchLog, openNewEntry } from "@/tests/support/logActions";
import { openTab, pressButton } from "@/tests/support/userActions";

const MIN_TARGET_SIZE = 48;
const STATE_NAMES_BY_ROLE = { checkbox: "checked", radio: "checked", switch: "checked", tab: "selected" };

/** Their only control is the native back button. */
const READ_ONLY_SCREENS = [
  { name: "the illustration viewer", buttonNames: [/^Wild garlic,/, "View full screen"] },
  { name: "Privacy", tabName: "Settings", buttonNames: ["Privacy"] },
];

const INTERACTIVE_SCREENS = [
  { name: "first run", options: { isFreshInstall: true } },
  { name: "In Season", buttonNames: ["Next month"] },
  { name: "Catalogue", tabName: "Catalogue" },
  { name: "Species Detail", options: { isPremium: true }, buttonNames: [/^Watercress,/] },
  { name: "Compare", buttonNames: [/^Wild garlic,/, /with Lords-and-ladies/] },
  { name: "Poison help", buttonNames: ["Poison help"] },
  { name: "a poisonous plant", buttonNames: ["Poison help", /^Hemlock,/] },
  { name: "Paywall", buttonNames: [/^Unlock all/, "Restore purchases"] },
  { name: "Log", tabName: "Log" },
  { name: "the empty Log with Undo", tabName: "Log", buttonNames: [/^Dandelion,/, "Delete find"] },
  { name: "the editor", tabName: "Log", buttonNames: ["Add a find", "Use current position", "Take photo", "Save"] },
  { name: "the species picker", tabName: "Log", buttonNames: ["Add a find", /^Species:/] },
  { name: "Settings", tabName: "Settings", options: { isPremium: true } },
  { name: "Back up and export", tabName: "Settings", buttonNames: [/^Back up/, "Create backup"] },
  { name: "Restore", tabName: "Settings", buttonNames: ["Restore from a backup"] },
];

async function openScreen({ options, tabName, buttonNames = [] }, highContrast = false) {
  const entries = [buildLogEntry({ foundOn: "2025-06-01", locationLabel: "Canal path", notes: "Plenty" })];
  await launchApp({ ...options, entries, storedFields: { highContrast } });
  if (tabName) await openTab(tabName);
  for (const buttonName of buttonNames) await pressBillingButton(buttonName);
}

function listExposedElements(predicate) {
  return screen.root.findAll(
    (node) => typeof node.type === "string" && predicate(node) && !isHiddenFromAccessibility(node),
  );
}

function listControls() {
  const elements = listExposedElements(
    ({ type, props }) => type === "TextInput" || (props.onClick && props.accessible),
  );

  return elements.map(({ type, props }) => {
    const role = props.role ?? (type === "TextInput" ? "textbox" : undefined);
    const stateName = STATE_NAMES_BY_ROLE[role];
    const { height, minHeight, width, minWidth } = StyleSheet.flatten(props.style);
    return {
      name: props.accessibilityLabel ?? props["aria-label"],
      role,
      hasState: !stateName || typeof props.accessibilityState[stateName] === "boolean",
      // A text input spans its row, so only its height is declared.
      targetSize: type === "TextInput" ? minHeight : Math.min(height ?? minHeight, minWidth ?? width),
    };
  });
}

function listTextContrasts() {
  return listExposedElements(({ type }) => type === "Text" || type === "TextInput").map((element) => ({
    text: element.props.children,
    ratio: getContrastRatio(StyleSheet.flatten(element.props.style).color, getBackgroundColor(element)),
  }));
}

/** Fails with the items that do not satisfy `predicate`, or if there are no items. */
function expectAll(items, predicate) {
  expect(items).not.toEqual([]);
  expect(items.filter((item) => !predicate(item))).toEqual([]);
}

describe.each(INTERACTIVE_SCREENS)("$name", (screenCase) => {
  test("every control has a role, a name and its state", async () => {
    await openScreen(screenCase);

    expectAll(listControls(), ({ role, name, hasState }) => role && name && hasState);
  });

  test("every control is still offered at 200% text", async () => {
    await openScreen(screenCase);
    const expectedNames = new Set(listControls().map((control) => control.name));
    screen.unmount();
    setFontScale(2);

    await openScreen(screenCase);

    expect(new Set(listControls().map((control) => control.name))).toEqual(expectedNames);
  });

  test("every control is at least 48 pt", async () => {
    await openScreen(screenCase);

    expectAll(listControls(), ({ targetSize }) => targetSize >= MIN_TARGET_SIZE);
  });
});

describe.each([...INTERACTIVE_SCREENS, ...READ_ONLY_SCREENS])("$name", (screenCase) => {
  test.each([
    [7, false],
    [10, true],
  ])("all text reaches %i:1 with highContrast=%s", async (minRatio, highContrast) => {
    await openScreen(screenCase, highContrast);

    expectAll(listTextContrasts(), ({ ratio }) => ratio >= minRatio);
  });
});

test("an inline error is announced", async () => {
  await launchLog();
  await openNewEntry();

  await pressButton("Save");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Choose a species.");
});

test("a toast is announced", async () => {
  await launchLog({ entries: buildLogEntries(1) });

  await deleteFirstEntry();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Find deleted");
});
