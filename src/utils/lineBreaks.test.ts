import { joinDetails, preventOrphanWord, preventSentenceOrphan } from './lineBreaks';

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

test.each([
  ['Try it again.', 'Try it\u00a0again.'],
  ['Lower north feeder', 'Lower north feeder'],
  ['Sent to ann@example.com.', 'Sent to ann@example.com.'],
])('preventSentenceOrphan binds only the short end of a sentence: %s', (text, expectedText) => {
  expect(preventSentenceOrphan(text)).toBe(expectedText);
});
