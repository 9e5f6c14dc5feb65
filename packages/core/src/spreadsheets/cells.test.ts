import { describe, expect, test } from 'vitest';
import { cleanCell, identifierCell, wholeNumberCell } from './cells.ts';
import { parseInstant } from './parse-instant.ts';

describe('wholeNumberCell', () => {
  test.each([
    '29900',
    '29,900',
    '29,900원',
    '29,900 원',
    '₩29,900',
    '\\29,900',
    '２９，９００',
    '29900.00',
    '29900,0',
    '29 900',
    'KRW 29,900',
  ])('reads %s', (cell) => {
    expect(wholeNumberCell.parse(cell)).toBe(29_900);
  });

  test.each(['29.900', '29.000', '2,99', '299.5', '3만원', '(500)', '#N/A', '10%', '원'])(
    'refuses %s',
    (cell) => {
      expect(wholeNumberCell.safeParse(cell).error?.issues).toMatchObject([{ message: 'notWholeNumber' }]);
    },
  );
});

describe('identifierCell', () => {
  test.each(['612345678901.0', '612,345,678,901'])('undoes the number format of %s', (cell) => {
    expect(identifierCell.parse(cell)).toBe('612345678901');
  });

  test.each(['6.12E+11', '6,12346E+11', '6E+11'])('refuses %s', (cell) => {
    expect(identifierCell.safeParse(cell).error?.issues).toMatchObject([{ message: 'scientificNotation' }]);
  });
});

test.each(['="0123"', "'0123", '\u200b0123\u00a0'])('cleanCell reads %j as 0123', (cell) => {
  expect(cleanCell(cell)).toBe('0123');
});

describe('parseInstant', () => {
  test.each([
    '2027-01-13 14:05',
    '2027.01.13 14:05:00',
    '2027. 1. 13. 오후 2:05',
    '2027/1/13 2:05 PM',
    '2027년 1월 13일 (수) 14시 5분',
    '2027년 1월 13일 수요일 14:05',
    '20270113 140500',
    '20270113140500',
    '2027-01-13T05:05:00.000Z',
    '2027-01-13T14:05:00+09:00',
    '1/13/2027 14:05',
    '13.01.2027 14:05',
    '13-Jan-2027 14:05',
    'Wed, January 13, 2027 2:05 pm',
    '46400.5868055556',
  ])('reads %s', (cell) => {
    expect(parseInstant(cell)).toEqual(new Date('2027-01-13T14:05:00+09:00'));
  });

  test.each(['2027-01-13', '2027-01-13 오전 12:00'])('reads %s as midnight in Seoul', (cell) => {
    expect(parseInstant(cell)).toEqual(new Date('2027-01-13T00:00:00+09:00'));
  });

  test.each(['01/02/2027', '27.01.13', '1/13/27 14:05'])('does not guess the order of %s', (cell) => {
    expect(parseInstant(cell)).toBe('ambiguousDate');
  });

  test.each(['2027-02-30', '2027-01-13 25:00', '1월 13일', '########'])('refuses %s', (cell) => {
    expect(parseInstant(cell)).toBe('invalidDate');
  });
});
