import { RESPONSE_DELAY_MS } from "@/dev/FakeBillingService";
import { advanceTime } from "@/tests/support/appLifecycle";
import { listLabels } from "@/tests/support/screenQueries";
import { pressButton } from "@/tests/support/userActions";

export function waitForBillingResponse() {
  return advanceTime(RESPONSE_DELAY_MS);
}

/** Presses a button that causes a billing request, and waits for the response. */
export async function pressBillingButton(name) {
  await pressButton(name);
  await waitForBillingResponse();
}

export function hasLockedRows() {
  return listLabels(/, locked$/).length > 0;
}
