import { clampZoom, getSwipeTarget, NO_ZOOM, scaleZoom } from '../viewerGeometry';

// The photo is drawn 400 x 300.
const layout = { viewport: { width: 400, height: 800 }, photo: { width: 1600, height: 1200 } };
const center = { x: 200, y: 400 };

describe('scaleZoom', () => {
  it('keeps the focused point in place', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, layout)).toMatchObject({ scale: 2, x: -100 });
  });

  it.each([
    [0.5, 1],
    [10, 4],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(scaleZoom(NO_ZOOM, factor, center, layout).scale).toBe(expectedScale);
  });
});

describe('clampZoom', () => {
  it('stops at the edges of the photo', () => {
    expect(clampZoom({ scale: 4, x: 900, y: -900 }, layout)).toEqual({ scale: 4, x: 600, y: -200 });
  });

  it('centres the photo on an axis where it fits', () => {
    expect(clampZoom({ scale: 2, x: 0, y: 50 }, layout).y).toBe(0);
  });
});

describe('getSwipeTarget', () => {
  it.each([
    ['a short, slow drag', { position: 1.2, pagesPerSecond: 0 }, 1, 1],
    ['a drag past half the page', { position: 1.6, pagesPerSecond: 0 }, 1, 2],
    ['a quick flick back', { position: 0.9, pagesPerSecond: -2 }, 1, 0],
    ['a very fast flick', { position: 1.1, pagesPerSecond: 20 }, 1, 2],
    ['a drag before the first page', { position: -0.8, pagesPerSecond: 0 }, 0, 0],
    ['a drag past the last page', { position: 3.8, pagesPerSecond: 0 }, 3, 3],
  ])('settles %s', (_name, swipe, index, expectedIndex) => {
    expect(getSwipeTarget(swipe, index, 4)).toBe(expectedIndex);
  });
});
