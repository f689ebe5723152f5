// Fails any test that logs a warning or an error, other than an injected SimulatedError.

import { format } from 'node:util';

import { SimulatedError } from '@/test/SimulatedError';

const MAX_MESSAGE_LENGTH = 700;

let unexpectedMessages;

function recordMessage(...args) {
  if (!(args[0] instanceof SimulatedError)) {
    unexpectedMessages.push(format(...args).slice(0, MAX_MESSAGE_LENGTH));
  }
}

beforeEach(() => {
  unexpectedMessages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
