import { expect, test } from 'vitest';
import { answerLine } from './answer-line';

test('a JSON string is read as an ad', () => {
  expect(answerLine('"Koch (m/w/d)"')).toMatchObject({ area: 'hospitality' });
});

test.each(['Koch (m/w/d)', '"Koch', '{"title":"Koch"}', '42'])('%s gets an error that quotes it', (line) => {
  expect(answerLine(line)).toEqual({ error: `Not a JSON string. Put the ad in double quotes: ${line}` });
});
