import { parseEmailCodeInput } from './emailCode';

test.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['ignores a letter', '12', '12a', '12'],
  ['ignores a seventh digit', '123456', '1234567', '123456'],
  ['replaces typed digits with a pasted code', '99', '99123 456', '123456'],
  ['finds the code in pasted text', '', 'Valid for 10 minutes: 123–456', '123456'],
])('%s', (_description, previousCode, inputText, expectedCode) => {
  expect(parseEmailCodeInput(inputText, previousCode)).toBe(expectedCode);
});
