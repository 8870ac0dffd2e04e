import type { Browser, Page } from '@playwright/test';
import type { BillingBehavior } from '../../../dev/billing.fake';
import { type FrameName, FRAMES } from '../../../dev/preview/frames';
import { formatAppPath, type LaunchOptions } from '../../../dev/preview/launchOptions';
import type { PermissionStatuses } from '../../../src/interfaces/PermissionService';
import type { Coordinate } from '../../../src/utils/geodesy';
import { MapDriver } from './MapDriver';

export interface PhoneOptions extends LaunchOptions {
  frame?: FrameName;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

/** One simulated phone. `page` shows the app alone, and `window.preview` in it has every fake. */
export class Phone {
  readonly map: MapDriver;
  /** The page's uncaught errors. */
  readonly errors: Error[] = [];

  private constructor(readonly page: Page) {
    this.map = new MapDriver(page);
    page.on('pageerror', error => this.errors.push(error));
  }

  static async open(browser: Browser, previewUrl: string, options: PhoneOptions = {}) {
    const { frame = 'phone', colorScheme, deviceScaleFactor, ...launchOptions } = options;
    const { width, height, ...insets } = FRAMES[frame];
    const page = await browser.newPage({
      viewport: { width, height },
      colorScheme,
      deviceScaleFactor,
      // Each frame of a camera animation is drawn in software.
      reducedMotion: 'reduce',
      locale: 'en-US',
      timezoneId: 'America/Phoenix',
    });
    const phone = new Phone(page);
    await page.goto(previewUrl + formatAppPath({ ...insets, ...launchOptions }), { timeout: 0 });
    await phone.waitForLaunch();
    return phone;
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async moveTo(position: Coordinate) {
    await this.page.evaluate(value => window.preview.gps.moveTo(value), position);
  }

  /** Walks from the current position in real time, and returns the walk's duration in milliseconds. */
  startWalk(path: Coordinate[], speedMps?: number) {
    return this.page.evaluate(walk => window.preview.gps.walkPath(walk.path, walk.speedMps), {
      path,
      speedMps,
    });
  }

  /** Completes the walk at once: the phone's clock skips ahead, with a fix for each second. */
  async walk(path: Coordinate[], speedMps?: number) {
    await this.skipTime(await this.startWalk(path, speedMps));
  }

  async skipTime(durationMs: number) {
    await this.page.evaluate(value => window.preview.skipTime(value), durationMs);
  }

  async setPermissions(statuses: Partial<PermissionStatuses>) {
    await this.page.evaluate(value => window.preview.changePermissions(value), statuses);
  }

  async setOnline(isOnline: boolean) {
    await this.page.evaluate(value => window.preview.services.network.setOnline(value), isOnline);
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      value => window.preview.services.appState.setForeground(value),
      isForeground,
    );
  }

  async setSubscribed(isSubscribed: boolean) {
    await this.page.evaluate(
      method => window.preview.services.billing[method](),
      isSubscribed ? ('grantSubscription' as const) : ('expireSubscription' as const),
    );
  }

  async setBillingBehavior(behavior: BillingBehavior) {
    await this.page.evaluate(value => window.preview.services.billing.setBehavior(value), behavior);
  }

  async openLink(url: string) {
    await this.page.evaluate(value => window.preview.services.links.emitIncomingUrl(value), url);
  }

  getNotifications() {
    return this.page.evaluate(() => window.preview.services.notifications.getShownNotifications());
  }

  async restartApp() {
    await this.page.evaluate(() => window.preview.killApp());
    await this.page.reload();
    await this.waitForLaunch();
  }

  private async waitForLaunch() {
    await this.page
      .locator('#root > *')
      .first()
      .waitFor({ timeout: 120_000 })
      .catch(error => {
        throw this.errors[0] ?? error;
      });
  }
}
