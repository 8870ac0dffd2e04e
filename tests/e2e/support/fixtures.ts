import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { type ApiUser, registerUser } from '../../../dev/demo/apiUsers';
import { type Mail, selectMail } from '../../../dev/stack/mailSink';
import type { TileRequest } from '../../../dev/tiles/tileServer';
import { readJsonLines } from './jsonLines';
import { Phone, type PhoneOptions } from './Phone';
import type { StackAddresses } from './testStack';

interface Fixtures {
  stack: StackAddresses;
  /** The scenario defaults to `subscriber`. A test's phones alternate between the two API processes. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Registers and confirms an account. `openPhone({ email })` signs in to it. */
  createAccount(displayName: string): Promise<ApiUser>;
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
    provide(recipient => selectMail(readJsonLines(stack.mailLogPath), recipient)),

  createAccount: ({ stack, getMail }, provide) =>
    provide(displayName =>
      registerUser(
        stack.apiUrls[0],
        { email: `${randomUUID()}@example.com`, displayName },
        getMail,
      ),
    ),

  getTileRequests({ stack }, provide) {
    const startIndex = readJsonLines(stack.tileLogPath).length;
    return provide(() => readJsonLines<TileRequest>(stack.tileLogPath).slice(startIndex));
  },
});

export { expect };
