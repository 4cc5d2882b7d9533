const expected = new Set<unknown>();

const warn = console.warn;
console.warn = (...parts) => expected.has(parts[0]) || expected.has(parts[1]?.message) || warn(...parts);
afterEach(() => expected.clear());

/** Keeps out of the output what this test makes the app log, by place or by message. Any other error is printed. */
export const expectLogged = (...errors: string[]) => errors.forEach((error) => expected.add(error));
