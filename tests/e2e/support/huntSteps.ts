import { DAY_MS, HOUR_MS } from '../../../src/utils/formatTime';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';

/** The phones' time zone is America/Phoenix, which has no daylight saving time. */
const UTC_OFFSET_MS = -7 * HOUR_MS;

/** Runs `body` as a test step, then saves a screenshot of each of `phones` with the test's results. */
export function runStep(title: string, phones: Phone[], body: () => Promise<void>) {
  return test.step(title, async () => {
    await body();
    for (const { map, page } of phones) {
      if (await page.getByRole('button', { name: 'Map layers' }).isVisible()) {
        await map.waitForBaseTiles();
      }
      const testInfo = test.info();
      const index = String(testInfo.attachments.length).padStart(2, '0');
      const path = testInfo.outputPath(`${index}-${title.replace(/\W+/g, '-')}.png`);
      await page.screenshot({ path });
      testInfo.attachments.push({ name: title, path, contentType: 'image/png' });
    }
  });
}

/** Sets the phone's clock forward to the next local `hour`, without running the timers in between. */
export async function advanceToHour({ page }: Phone, hour: number) {
  const nowMs = await page.evaluate(() => window.preview.services.clock.getTimeMs());
  const deltaMs = (hour * HOUR_MS - ((nowMs + UTC_OFFSET_MS) % DAY_MS) + DAY_MS) % DAY_MS;
  await page.evaluate(value => (window.preview.state.clockOffsetMs += value), deltaMs);
  await page.waitForFunction(
    timeMs => (window.preview.stores.location.getState().fix?.timeMs ?? 0) >= timeMs,
    nowMs + deltaMs,
  );
}

export async function expectText({ page }: Phone, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function fillField({ page }: Phone, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function selectOption({ page }: Phone, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTool(phone: Phone, name: string | RegExp) {
  await phone.pressButton('Tools');
  await phone.pressButton(name);
}

export async function importFile(phone: Phone, name: string, buffer: Buffer) {
  await openTool(phone, 'Import a file');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await phone.pressButton(/^Import \d+ items?$/);
}

export async function holdSosButton({ page }: Phone) {
  await page.getByRole('button', { name: 'Hold for SOS' }).hover();
  await page.mouse.down();
  await page
    .getByText(/Not sent yet|Reached the server/)
    .first()
    .waitFor();
  await page.mouse.up();
}

/** Accepts the two questions that follow the first activity: background location, notifications. */
export async function allowBackgroundUse(phone: Phone) {
  for (const title of ['Keep going in your pocket?', 'Allow notifications?']) {
    await expectText(phone, title);
    await phone.pressButton('Continue');
  }
}

export async function markParking(phone: Phone, name: string) {
  await phone.pressButton('Mark here');
  await fillField(phone, 'Name', name);
  await selectOption(phone, 'Parking');
  await phone.pressButton('Save');
  await expectText(phone, /^Parking · /);
}
