import { formatClearance, formatLength } from './formatLength';

test.each([
  [30, '30.0'],
  [-20, '−20.0'],
  [-0.1, '−0.1'],
  [-0, '0.0'],
])('formatClearance formats %d as %s', (valueMm, expected) => {
  expect(formatClearance(valueMm)).toBe(expected);
});

test('formatLength removes floating-point error', () => {
  expect(formatLength(0.1 + 0.2)).toBe('0.3');
});
