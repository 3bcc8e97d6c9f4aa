import {parseReceiptTotal} from './parseReceiptTotal';

it.each([
  ['42', 42],
  ['42.', 42],
  ['.5', 0.5],
  ['$42.50', 42.5],
  ['42,50\u00a0€', 42.5],
  ['1,234.56', 1234.56],
  ['1.234,56', 1234.56],
  ['1 234,56', 1234.56],
  ['４２', 42],
])('reads %s as %d', (text, expected) => {
  expect(parseReceiptTotal(text)).toBe(expected);
});

it.each(['', 'abc', '-5', '1,234', '1e9', '1.2.3'])(
  'does not read "%s"',
  text => {
    expect(parseReceiptTotal(text)).toBeUndefined();
  },
);
