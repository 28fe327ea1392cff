import { format } from "node:util";

const errorMessages = [];
console.error = (...args) => errorMessages.push(format(...args));

/** Removes and returns the errors logged so far, for a test that expects some. */
export const takeConsoleErrors = () => errorMessages.splice(0);

afterEach(() => {
	expect(takeConsoleErrors()).toEqual([]);
});
