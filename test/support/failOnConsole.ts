import { format } from 'node:util';

// React and the libraries report misuse through the console, so any warning or error fails the test.
const messages: string[] = [];

for (const method of ['warn', 'error'] as const) {
  console[method] = (...values) => void messages.push(format(...values));
}

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`expected no console warning or error, received:\n${output}`);
});
