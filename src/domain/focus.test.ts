import fc from 'fast-check';
import { cropAround } from './focus';

test('any crop that keeps a quarter of a photo holds its focus', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100 }), fc.integer({ min: 25, max: 100 }), (place, kept) => {
      for (const share of Object.values(cropAround({ x: place, y: place }))) {
        const start = (share * (100 - kept)) / 100;
        expect(start).toBeLessThanOrEqual(place);
        expect(start + kept).toBeGreaterThanOrEqual(place);
      }
    }),
  );
});
