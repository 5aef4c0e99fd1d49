import { act, fireEvent, screen } from "@testing-library/react-native";
import { Alert, BackHandler } from "react-native";

import { TAB_ROLE } from "@/app/navigation/tabs";
import { flushUpdates } from "@/tests/support/appLifecycle";

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Sends the system's back event to React Navigation. */
export async function goBack() {
  const [, listener] = addBackListener.mock.calls.at(-1);
  act(() => void listener());
  await flushUpdates();
}

jest.spyOn(Alert, "alert").mockImplementation(() => undefined);

export async function pressDialogButton(text) {
  const [, , buttons] = Alert.alert.mock.calls.at(-1);
  buttons.find((button) => button.text === text).onPress();
  await flushUpdates();
}

export function pressPlantRow(name) {
  return pressButton(new RegExp(`^${name},`));
}

export async function openSpecies(commonName) {
  await openTab("Catalogue");
  await pressPlantRow(commonName);
}
