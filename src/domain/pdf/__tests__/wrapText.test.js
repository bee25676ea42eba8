import { wrapText } from '../wrapText';

test('breaks between words', () => {
  expect(wrapText('one dose per day', 5)).toEqual(['one dose ', 'per day']);
});

test('breaks a word that is longer than a line', () => {
  expect(wrapText('WWWWW', 2)).toEqual(['WW', 'WW', 'W']);
});

test('measures CJK characters as wide', () => {
  expect(wrapText('吐き気がひどい', 4)).toHaveLength(3);
});
