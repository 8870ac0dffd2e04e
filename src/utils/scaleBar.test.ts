import { getScaleBar } from './scaleBar';

test.each([
  [3, 'imperial', '200 yd', 60.96],
  [10, 'imperial', '0.5 mi', 80.47],
  [50, 'imperial', '2 mi', 64.37],
  [3, 'metric', '200 m', 66.67],
  [15, 'metric', '1 km', 66.67],
] as const)(
  'at %p m a pixel in %s units, the bar is %s',
  (metersPerPixel, units, label, widthPx) => {
    expect(getScaleBar(metersPerPixel, 84, units)).toEqual({
      label,
      widthPx: expect.closeTo(widthPx, 1),
    });
  },
);
