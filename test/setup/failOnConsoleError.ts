import { format } from "node:util";

let loggedErrors: string[] = [];

// A test that expects an error replaces this with its own `jest.spyOn(console, "error")`.
beforeEach(() => {
  loggedErrors = [];
  console.error = (...parameters) => loggedErrors.push(format(...parameters));
});

afterEach(() => {
  if (loggedErrors.length > 0) {
    throw new Error(`Unexpected console.error:\n${loggedErrors.join("\n\n")}`);
  }
});
