import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { LOG_ROW_LABEL } from "@/scripts/preview/logRowLabel";
import { flushUpdates, launchApp } from "@/tests/support/appLifecycle";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { openTab, pressButton, pressPlantRow } from "@/tests/support/userActions";

const androidDatePicker = jest.requireMock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker");

export function buildLogEntries(count) {
  return Array.from({ length: count }, () => buildLogEntry());
}

export function listStoredEntries({ logRepository }) {
  return logRepository.listEntries({ limit: 1000 });
}

export async function launchLog(options) {
  const services = await launchApp(options);
  await openTab("Log");
  return services;
}

export function openNewEntry() {
  return pressButton(/^(Add a|Log your first) find$/);
}

export async function chooseSpecies(commonName) {
  await pressButton(/^Species:/);
  await pressPlantRow(commonName);
}

/** Opens the editor on a new entry and chooses wild garlic. */
export async function launchEditor(options) {
  const services = await launchLog(options);
  await openNewEntry();
  await chooseSpecies("Wild garlic");
  return services;
}

export async function openFirstEntry() {
  fireEvent.press(screen.getAllByLabelText(LOG_ROW_LABEL)[0]);
  await flushUpdates();
}

/** Fires the swipe's callback. The browser tests perform the gesture itself. */
export async function deleteFirstEntry() {
  fireEvent(screen.getAllByLabelText(LOG_ROW_LABEL)[0], "swipeableOpenStartDrag");
  await pressButton("Delete");
}

/** Picks a date in the platform's own picker, and returns the `maximumDate` that the picker was given. */
export async function chooseDate(localDate) {
  const date = new Date(`${localDate}T12:00:00`);

  if (Platform.OS === "android") {
    androidDatePicker.open.mockResolvedValueOnce({ action: "dateSetAction", timestamp: date.getTime(), utcOffset: 0 });
    await pressButton(/^Date:/);
    return new Date(androidDatePicker.open.mock.calls.at(-1)[0].maximumDate);
  }

  await pressButton(/^Date:/);
  const { onValueChange, maximumDate } = screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => onValueChange({}, date));
  return maximumDate;
}
