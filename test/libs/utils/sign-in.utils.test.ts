import { applyCodeEdit } from '../../../src/libs/utils/sign-in.utils';

test.each([
  ['appends a typed digit', '48', '482', '482'],
  ['removes a deleted digit', '482913', '48291', '48291'],
  ['ignores a letter', '48', '48a', '48'],
  ['ignores spaces in a pasted code', '', ' 482 913\n', '482913'],
  [
    'finds the code in a pasted sentence',
    '',
    'Use 482913 within 10 minutes',
    '482913',
  ],
  ['replaces a partial code with a pasted one', '11', '11482913', '482913'],
  [
    'accepts an autofilled code that extends the typed digits',
    '48',
    '482913',
    '482913',
  ],
  [
    'starts again when a digit follows a complete code',
    '111111',
    '1111114',
    '4',
  ],
])('applyCodeEdit %s', (_description, previousCode, text, expected) => {
  expect(applyCodeEdit(previousCode, text)).toBe(expected);
});
