import { joinDetails, preventOrphanWord } from './lineBreaks';

test('a line can break only between phrases', () => {
  expect(joinDetails(['0.5 mi', 'Jan 10']).split(' ')).toEqual([
    '0.5\u00a0mi\u00a0·',
    'Jan\u00a010',
  ]);
});

test('falsy phrases leave no separator', () => {
  expect(joinDetails([false, 'Topo', null])).toBe('Topo');
});

test('preventOrphanWord binds only the last two words', () => {
  expect(preventOrphanWord('to add one.')).toBe('to add\u00a0one.');
});
