import { readTypedDay, writeDay } from './days';

it.each([
  '2027-09-23',
  ' 2027/9/23 ',
  '20270923',
  '23.09.2027',
  '9/23/2027',
  '9/23/27',
  '23 sep 2027',
  '23-SEP-27',
  '23Sep2027',
  'Sept. 23, 2027',
  'September 23rd 2027',
  'Thursday, the 23rd of September 2027',
  '2027-09-23T23:30:00-08:00',
  '2027年9月23日',
  '２０２７－０９－２３',
])('reads %j', (typed) => {
  expect(readTypedDay(typed)).toEqual({ ok: true, day: '2027-09-23' });
});

it('accepts numbers that mean the same day in either order', () => {
  expect(readTypedDay('04/04/2027')).toEqual({ ok: true, day: '2027-04-04' });
});

it('gives both readings of an ambiguous date', () => {
  expect(readTypedDay('03/04/2027')).toEqual({
    ok: false,
    problem: 'ambiguous',
    readings: ['2027-04-03', '2027-03-04'],
  });
});

it.each([
  ['  ', 'empty'],
  ['23 Sep', 'noYear'],
  ['29 Feb 2027', 'invalid'],
  ['Monday 23 Sep 2027', 'invalid'],
  ['23 Sep 0227', 'invalid'],
  ['soon', 'invalid'],
  ['1'.repeat(100_000), 'invalid'],
])('refuses case %#', (typed, problem) => {
  expect(readTypedDay(typed)).toEqual({ ok: false, problem });
});

it('reads back what it writes', () => {
  expect(readTypedDay(writeDay('2028-02-29'))).toEqual({ ok: true, day: '2028-02-29' });
});
