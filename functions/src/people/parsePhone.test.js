import { parsePhone } from './parsePhone.js';

test.each([
  ['+1 (416) 555-0123', '+14165550123', '+1 416 555 0123'],
  [' 001 416 555 0123 ', '+14165550123', '+1 416 555 0123'],
  ['+49 (0)151 2345 6789', '+4915123456789', '+49 1512 3456789'],
  ['(+420) 601123456', '+420601123456', '+420 601 123 456'],
])('%j is %s, shown as %s', (typed, phone, spacedPhone) => {
  expect(parsePhone(typed)).toEqual({ phone, spacedPhone });
});

test.each(['416 555 0123', '+1 416 555 01', '+999 416 555 0123'])('%j is no number', (typed) => {
  expect(parsePhone(typed)).toBeNull();
});
