import { format } from "node:util";

let messages = [];

beforeEach(() => {
  messages = [];
  for (const method of ["warn", "error"]) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join("\n\n")}`);
});
