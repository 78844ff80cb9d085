import { createRepeatFilter } from './repeatFilter';

function filterDetections(detections: [code: string, time: number][]): string[] {
  const isNewAppearance = createRepeatFilter();
  return detections.filter(([code, time]) => isNewAppearance(code, time)).map(([code]) => code);
}

test('accepts a code once while it stays in view for ten seconds', () => {
  expect(filterDetections(Array.from({ length: 50 }, (_, index) => ['A', index * 200]))).toEqual(['A']);
});

test('accepts a code again after it has been out of view', () => {
  expect(filterDetections([0, 200, 1400].map(time => ['A', time]))).toEqual(['A', 'A']);
});

test('accepts each of two codes in the same frame once', () => {
  expect(filterDetections(['A', 'B', 'A', 'B'].map((code, index) => [code, index * 100]))).toEqual(['A', 'B']);
});

test('accepts a code again after the clock is set back', () => {
  expect(filterDetections([60_000, 0].map(time => ['A', time]))).toEqual(['A', 'A']);
});
