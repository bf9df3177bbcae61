import { DISC_RADIUS_PT } from './records';
import { clampViewport, convertToViewPoint, FULL_VIEWPORT } from './viewport';

test('without zoom, the edge of the paint area is the edge of the disc', () => {
  expect(convertToViewPoint({ x: 90, y: 0 }, FULL_VIEWPORT, 90)).toEqual({
    x: DISC_RADIUS_PT,
    y: 0,
  });
});

test('zoom divides distances from the center of the viewport', () => {
  const viewport = { zoom: 4, center: { x: 50, y: -20 } };

  expect(convertToViewPoint({ x: 40, y: 80 }, viewport, DISC_RADIUS_PT)).toEqual({ x: 60, y: 0 });
});

test('zoom 1 recenters the viewport', () => {
  expect(clampViewport({ zoom: 1, center: { x: 50, y: 20 } })).toEqual(FULL_VIEWPORT);
});

test('panning stops on the disc, with its edge in view', () => {
  const { center } = clampViewport({ zoom: 6, center: { x: 900, y: 0 } });

  expect(center.x).toBeLessThan(DISC_RADIUS_PT);
  expect(center.x + DISC_RADIUS_PT / 6).toBeGreaterThan(DISC_RADIUS_PT);
});
