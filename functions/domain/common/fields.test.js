import { z } from 'zod';
import {
  emailField,
  idField,
  lineField,
  optionalField,
  parseOrRefuse,
  typedDayField,
  wholeNumberField,
} from './index.js';

function read(field, value) {
  try {
    return parseOrRefuse(z.object({ value: field }), { value }).value;
  } catch ({ reason, params }) {
    return { reason, ...params };
  }
}

test.each([
  '1990-04-23',
  '23 Apr 1990',
  ' 23rd of april, 1990 ',
  'April 23, 1990',
  'Mon 23-APR-1990',
  '23apr1990',
  '23.4.1990',
  '23. 04. 1990',
  '4/23/1990',
  '1990/4/23',
  '19900423',
  '23041990',
])('"%s" is 23 April 1990', (typed) => expect(read(typedDayField, typed)).toBe('1990-04-23'));

test('a date that reads two ways names both', () => {
  expect(read(typedDayField, '3/11/1988')).toEqual({
    reason: 'problem.ambiguousDay',
    dayFirst: '3 Nov 1988',
    monthFirst: '11 Mar 1988',
  });
  expect(read(typedDayField, '5/5/1988')).toBe('1988-05-05');
});

test.each(['31 Feb 1990', '23/4/90', 'soon', '?'])('"%s" is no date', (typed) => {
  expect(read(typedDayField, typed)).toEqual({ reason: 'problem.day' });
});

test.each([
  [' 07 ', 7],
  ['#9', 9],
  ['00', 0],
  ['', null],
  [undefined, null],
  ['100', { reason: 'problem.wholeNumber', lowest: 0, highest: 99 }],
  ['1.5', { reason: 'problem.wholeNumber', lowest: 0, highest: 99 }],
])('the optional number %j is %j', (typed, want) =>
  expect(read(optionalField(wholeNumberField(0, 99)), typed)).toEqual(want),
);

test('text is tidied before it is measured', () => {
  expect(read(lineField(8), ' Ice \n  Owls ')).toBe('Ice Owls');
  expect(read(lineField(8), '   ')).toEqual({ reason: 'problem.required' });
  expect(read(emailField, ' Dana@Example.COM ')).toBe('dana@example.com');
  expect(read(emailField, 'dana@')).toEqual({ reason: 'problem.email' });
});

test.each(['a/b', 'a.b', '__proto__', 'constructor'])('"%s" is no id', (id) => {
  expect(read(idField, id)).toEqual({ reason: 'problem.invalid' });
});
