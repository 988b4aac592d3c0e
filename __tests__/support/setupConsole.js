import { format } from "node:util";

const unexpectedMessages = [];

// A test that expects a message replaces the method with jest.spyOn(...).mockImplementation().
beforeEach(() => {
  for (const level of ["error", "warn"]) {
    console[level] = (...values) => {
      unexpectedMessages.push(new Error(`Unexpected console.${level}: ${format(...values)}`));
    };
  }
});

// Thrown here, not from the console method, where the code under test could catch it.
afterEach(() => {
  const [firstMessage] = unexpectedMessages.splice(0);
  if (firstMessage) throw firstMessage;
});
