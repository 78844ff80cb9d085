import { ScanBuffer } from './ScanBuffer';

let buffer: ScanBuffer;

beforeEach(() => {
  buffer = new ScanBuffer();
  buffer.recordChange('628');
  buffer.consumeText('628');
});

test('a second submit of the same text has nothing pending', () => {
  expect(buffer.getPendingText('628')).toBe('');
});

test.each([
  ['was cleared', ['6', '62', '628']],
  ['was not cleared', ['6286', '62862', '628628']],
  ['was cleared and the code arrives in one event', ['628']],
])('a repeated code is pending once when the input %s', (_name, changes) => {
  changes.forEach(text => buffer.recordChange(text));
  expect(buffer.getPendingText(changes.at(-1)!)).toBe('628');
});
