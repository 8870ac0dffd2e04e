import { test as baseTest, expect } from '@playwright/test';
import type { Mail } from '../../../dev/stack/mailSink';
import type { TileRequest } from '../../../dev/tiles/tileServer';
import { readJsonLines } from './jsonLines';
import { Phone, type PhoneOptions } from './Phone';
import type { StackAddresses } from './testStack';

interface Fixtures {
  stack: StackAddresses;
  /** The scenario defaults to `subscriber`. A test's phones alternate between the two API processes. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  getMail(recipient: string): Mail[];
  /** The tile server's requests since the test began. */
  getTileRequests(): TileRequest[];
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK!)),

  async openPhone({ browser, stack }, provide) {
    const phones: Phone[] = [];
    await provide(async options => {
      const apiUrl = stack.apiUrls[phones.length % stack.apiUrls.length];
      const phone = await Phone.open(browser, stack.previewUrl, {
        scenario: 'subscriber',
        apiUrl,
        ...options,
      });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },

  getMail: ({ stack }, provide) =>
    provide(recipient =>
      readJsonLines<Mail>(stack.mailLogPath).filter(mail => mail.recipients.includes(recipient)),
    ),

  getTileRequests({ stack }, provide) {
    const startIndex = readJsonLines(stack.tileLogPath).length;
    return provide(() => readJsonLines<TileRequest>(stack.tileLogPath).slice(startIndex));
  },
});

export { expect };
