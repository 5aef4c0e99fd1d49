import { execFileSync } from "node:child_process";

/** Jest cannot change the time zone of a running test, so each case runs in a process of its own. */
function convertInTimeZone(timeZone, instant) {
  const output = execFileSync(process.execPath, ["--import", "tsx", "tests/support/printDateConversions.ts", instant], {
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
  });
  return JSON.parse(output);
}

describe.each([
  ["Europe/London", "2026-03-29T00:30:00Z", "2026-03-29", "29 Mar 2026", "2026-03-29T22:59:59.999Z"],
  ["Europe/London", "2026-03-29T23:30:00Z", "2026-03-30", "30 Mar 2026", "2026-03-30T22:59:59.999Z"],
  ["Europe/London", "2026-10-24T23:30:00Z", "2026-10-25", "25 Oct 2026", "2026-10-25T23:59:59.999Z"],
  ["Europe/London", "2026-10-25T23:30:00Z", "2026-10-25", "25 Oct 2026", "2026-10-25T23:59:59.999Z"],
  ["America/Los_Angeles", "2026-09-01T06:30:00Z", "2026-08-31", "31 Aug 2026", "2026-09-01T06:59:59.999Z"],
  ["Pacific/Auckland", "2026-12-31T11:30:00Z", "2027-01-01", "1 Jan 2027", "2027-01-01T10:59:59.999Z"],
])("in %s at %s", (timeZone, instant, expectedLocalDate, expectedText, expectedEndOfDay) => {
  let conversions;

  beforeAll(() => {
    conversions = convertInTimeZone(timeZone, instant);
  });

  test("a find takes the local date", () => {
    expect(conversions.localDate).toBe(expectedLocalDate);
  });

  test("the date is displayed as stored", () => {
    expect(conversions.text).toBe(expectedText);
  });

  test("the date is unchanged by a round trip through the picker", () => {
    expect(conversions.roundTripDate).toBe(expectedLocalDate);
  });

  test("the picker's cap is the end of the local day", () => {
    expect(conversions.endOfDay).toBe(expectedEndOfDay);
  });
});
