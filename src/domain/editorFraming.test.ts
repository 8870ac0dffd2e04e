import { getBoundingBox } from '../utils/boundingBox';
import { projectCoordinate } from '../utils/geodesy';
import { projectBox } from '../utils/mercator';
import { fitEditorCamera } from './editorFraming';

const ORIGIN = { lat: 45, lon: -110 };
const LINE = [ORIGIN, projectCoordinate(ORIGIN, 45, 3000)];
const SIZE = { width: 640, height: 360 };
const UNCOVERED_AREA = { left: 350, top: 24, right: 616, bottom: 310 };

test('a drawing is framed inside the uncovered area', () => {
  const camera = fitEditorCamera(LINE, 16, SIZE, UNCOVERED_AREA)!;
  const { left, top, right, bottom } = projectBox(camera, SIZE, getBoundingBox(LINE));
  expect(left).toBeGreaterThan(UNCOVERED_AREA.left);
  expect(top).toBeGreaterThan(UNCOVERED_AREA.top);
  expect(right).toBeLessThan(UNCOVERED_AREA.right);
  expect(bottom).toBeLessThan(UNCOVERED_AREA.bottom);
});

test('framing does not zoom in past maxZoom', () => {
  expect(fitEditorCamera(LINE, 9, SIZE, UNCOVERED_AREA)!.zoom).toBe(9);
});

test('an empty uncovered area has no camera', () => {
  expect(fitEditorCamera(LINE, 16, SIZE, { ...UNCOVERED_AREA, top: 400 })).toBeNull();
});
