import { act, render, screen } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";

import App from "@/app/App";
import { createTestServices } from "@/tests/support/testServices";

/** React renders once an `act` scope, and a save takes this many renders to reach the Log's rows. */
const FLUSH_ROUND_COUNT = 4;

/** Runs pending promises, zero-delay timers and the renders that they cause. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export function setFontScale(fontScale) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

export async function renderApp(services) {
  render(<App services={services} />);
  await flushUpdates();
}

/** Takes the options of `createTestServices`, and returns the services. */
export async function launchApp(options) {
  const services = await createTestServices(options);
  await renderApp(services);
  return services;
}

/** Ends the app without warning and starts it again on the same phone. */
export async function relaunchApp(services) {
  screen.unmount();
  AppState.addEventListener.mockClear();
  await renderApp(services);
}

async function emitAppState(appState) {
  const changeCalls = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === "change");
  act(() => changeCalls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}

/** Suspends the app, so that no timer runs, and resumes it at `resumeTime`. */
export async function resumeApp(resumeTime = new Date()) {
  await emitAppState("background");
  jest.setSystemTime(new Date(resumeTime));
  await emitAppState("active");
}
