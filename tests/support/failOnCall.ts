export const INJECTED_FAILURE_MESSAGE = "Injected failure";

/** Makes one future call of an async method reject, counting from 1. Every other call runs the real method. */
export function failOnCall(object, methodName, failingCallNumber = 1) {
  const originalMethod = object[methodName];
  let callCount = 0;
  object[methodName] = async (...parameters) => {
    callCount += 1;
    if (callCount === failingCallNumber) throw new Error(INJECTED_FAILURE_MESSAGE);
    return originalMethod(...parameters);
  };
}
