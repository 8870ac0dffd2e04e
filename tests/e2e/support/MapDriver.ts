import type { Page } from '@playwright/test';
import type { Coordinate } from '../../../src/utils/geodesy';

const LONG_PRESS_DURATION_MS = 1500;

/** Drives the topmost map of a page. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  /** Waits until the camera rests and every tile is drawn. */
  async waitUntilIdle() {
    await this.page.waitForFunction(
      () => {
        const map = window.mountedMaps.at(-1);
        return map?.loaded() && map.areTilesLoaded() && !map.isMoving();
      },
      null,
      { timeout: 120_000 },
    );
  }

  /** Waits for the base layer alone. With buddies on the move, a busy machine never gets the map idle. */
  async waitForBaseTiles() {
    await this.page.waitForFunction(
      () => {
        const map = window.mountedMaps.at(-1);
        const layers = map?.getLayersOrder().map(id => map.getLayer(id)!);
        return layers?.every(
          ({ type, source }) => type !== 'raster' || map!.isSourceLoaded(source),
        );
      },
      null,
      { timeout: 120_000, polling: 500 },
    );
  }

  /** Moves the camera, and stops following the user as a pan does. */
  async moveCamera(center: Coordinate, zoom: number) {
    await this.page.evaluate(
      ({ center: { lat, lon }, zoom }) => {
        window.preview.stores.map.getState().stopFollowing();
        window.mountedMaps.at(-1)!.jumpTo({ center: [lon, lat], zoom });
      },
      { center, zoom },
    );
    await this.waitUntilIdle();
  }

  async press(coordinate: Coordinate, durationMs = 0) {
    const { x, y } = await this.projectToPage(coordinate);
    await this.page.mouse.click(x, y, { delay: durationMs });
  }

  async longPress(coordinate: Coordinate) {
    await this.press(coordinate, LONG_PRESS_DURATION_MS);
  }

  projectToPage(coordinate: Coordinate) {
    return this.page.evaluate(({ lat, lon }) => {
      const map = window.mountedMaps.at(-1)!;
      const { left, top } = map.getContainer().getBoundingClientRect();
      const { x, y } = map.project([lon, lat]);
      return { x: left + x, y: top + y };
    }, coordinate);
  }

  /** The features of an overlay that are drawn in the view. One in several layers is repeated. */
  getRenderedFeatures(overlayId: string) {
    return this.page.evaluate(
      id =>
        window.mountedMaps
          .at(-1)!
          .queryRenderedFeatures()
          .filter(({ source }) => source === id)
          .map(({ properties, geometry }) => ({ properties, geometry })),
      overlayId,
    );
  }
}
