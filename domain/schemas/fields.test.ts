import { describe, expect, it } from 'vitest';
import { line, optional, paragraphs } from './fields';

const FILLERS = [0x3164, 0x115f, 0x1160, 0xffa0, 0x2800, 0x200b, 0x034f, 0x17b5, 0xfe0f, 0xe0020, 0x1d159];

describe.each(FILLERS.map((code) => [code.toString(16), String.fromCodePoint(code)]))('U+%s', (_, filler) => {
  it.each([line, paragraphs])('fills no field', (field) => {
    const name = field({ min: 2, max: 40 });
    expect(() => name.validateSync(`${filler} ${filler}`)).toThrow('required');
    expect(() => name.validateSync(`A${filler}${filler}`)).toThrow('too_short:2');
    expect(optional(name).validateSync(filler)).toBeNull();
  });
});

it.each(['👩‍🍳 Mia', 'علی‌رضا', '민준'])('keeps "%s" as it is', (name) => {
  expect(line({ min: 2, max: 40 }).validateSync(name)).toBe(name);
});
