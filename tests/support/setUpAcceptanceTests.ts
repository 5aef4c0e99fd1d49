import { setFontScale } from "@/tests/support/appLifecycle";
import { createMemoryDatabase } from "@/tests/support/memoryDatabase";

// sql.js loads its WebAssembly on first use, which needs real timers.
beforeAll(() => createMemoryDatabase());

beforeEach(() => {
  jest.clearAllMocks();
  setFontScale(1);
  jest.useFakeTimers({ now: new Date("2026-05-15T12:00:00"), doNotFake: ["hrtime"] });
});

afterEach(() => jest.clearAllTimers());
