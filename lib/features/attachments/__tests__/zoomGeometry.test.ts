import { FITTED_ZOOM, MAX_SCALE, panZoom, scaleZoom } from "../zoomGeometry";

const VIEWPORT = { width: 400, height: 800 };
const IMAGE = { width: 1200, height: 1600 };
const CENTER = { x: 200, y: 400 };

test("zooming keeps the touched part of the image under the finger", () => {
  const zoom = scaleZoom(FITTED_ZOOM, 3, { x: 100, y: 300 }, VIEWPORT, IMAGE);

  expect(zoom).toEqual({ scale: 3, x: 200, y: 200 });
});

test("panning stops at the edge of the image", () => {
  const zoom = panZoom({ scale: 3, x: 0, y: 0 }, { x: 9999, y: -9999 }, VIEWPORT, IMAGE);

  expect(zoom).toEqual({ scale: 3, x: 400, y: -400 });
});

test("zooming all the way out centers the image", () => {
  const zoom = scaleZoom({ scale: 3, x: 400, y: 400 }, 0.01, CENTER, VIEWPORT, IMAGE);

  expect(zoom).toEqual(FITTED_ZOOM);
});

test("zooming in stops at MAX_SCALE", () => {
  expect(scaleZoom(FITTED_ZOOM, 100, CENTER, VIEWPORT, IMAGE).scale).toBe(MAX_SCALE);
});
