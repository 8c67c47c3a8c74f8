import fc from 'fast-check';
import { breakParagraph, measureText, wrapText } from './textLayout';

const anyText = fc.string({
  unit: fc.oneof(fc.constant(' '), fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
  maxLength: 200,
});

it('measures a Chinese character at one em or more', () => {
  expect(measureText('摄像机', 10)).toBeGreaterThanOrEqual(30);
});

it('wraps at spaces', () => {
  expect(wrapText('Loading bay north', 10, 65)).toEqual(['Loading bay', 'north']);
});

it('starts a line at each line break', () => {
  expect(wrapText('a\n\nb', 10, 100)).toEqual(['a', '', 'b']);
});

it('loses no character when it breaks a paragraph', () => {
  fc.assert(fc.property(anyText, (text) => breakParagraph(text, 10, 60).join('') === text));
});

it('keeps every line within the width', () => {
  fc.assert(
    fc.property(anyText, (text) =>
      wrapText(text, 10, 60).every((line) => measureText(line, 10) <= 60.001),
    ),
  );
});
