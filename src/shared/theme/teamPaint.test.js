import { colord } from 'colord';
import fc from 'fast-check';
import { teamPaint } from './teamPaint.js';

test('text is readable on both ends of any team colour', () => {
  const channel = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
      const { gradient, ink } = teamPaint(colord(rgb).toHex());
      gradient.forEach((end) => expect(colord(end).contrast(ink)).toBeGreaterThanOrEqual(4.5));
    }),
    { seed: 27, numRuns: 500 },
  );
});
