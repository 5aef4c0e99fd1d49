import { screen } from "@testing-library/react-native";

import InSeasonScreen from "@/screens/InSeasonScreen";
import LogScreen from "@/screens/LogScreen";
import { buildLogEntries, launchLog, openFirstEntry } from "@/tests/support/logActions";
import { fillField } from "@/tests/support/userActions";

/** React gives an element a new props object whenever its parent renders it again. */
function listBackgroundProps() {
  return [InSeasonScreen, LogScreen]
    .flatMap((component) => screen.UNSAFE_getByType(component).findAll(() => true))
    .map((element) => element.props);
}

test("typing in the editor re-renders no list row and no other screen", async () => {
  await launchLog({ entries: buildLogEntries(5) });
  await openFirstEntry();
  const propsBeforeTyping = new Set(listBackgroundProps());

  await fillField("Notes", "a");
  await fillField("Notes", "ab");

  expect(listBackgroundProps().filter((props) => !propsBeforeTyping.has(props)).length).toBe(0);
});
