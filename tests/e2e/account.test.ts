import { randomUUID } from 'node:crypto';
import { signInUser } from '../../dev/demo/apiUsers';
import { TEST_PASSWORD } from '../../dev/demo/demoAccounts';
import type { Mail } from '../../dev/stack/mailSink';
import { expect, test } from './support/fixtures';
import { fillField } from './support/huntSteps';
import type { Phone } from './support/Phone';

const CODE_PATTERN = /^\d{6}/m;
const LINK_PATTERN = /ridgetine:\S+/;

async function readSecondMail(getMail: () => Mail[], pattern: RegExp) {
  // The first one came with the registration.
  await expect.poll(getMail).toHaveLength(2);
  return getMail()[1]!.text.match(pattern)![0];
}

async function openSignIn(phone: Phone) {
  await phone.openTab('Buddies');
  await phone.pressButton('Sign in');
}

test('a magic link from the email signs in', async ({ createAccount, getMail, openPhone }) => {
  const { email } = await createAccount('Ann Lee');
  const phone = await openPhone();
  await openSignIn(phone);
  await fillField(phone, 'Email', email);
  await phone.pressButton('Email me a sign-in link');
  await expect(phone.page.getByText('Check your email')).toBeVisible();

  await phone.openLink(await readSecondMail(() => getMail(email), LINK_PATTERN));

  await expect(phone.page.getByText('No group yet')).toBeVisible();
});

test('a forgotten password is replaced with the typed code', async ({
  createAccount,
  getMail,
  openPhone,
  stack,
}) => {
  const { email } = await createAccount('Ann Lee');
  const phone = await openPhone();
  await openSignIn(phone);
  await fillField(phone, 'Email', email);
  await phone.pressButton('Forgot password?');

  await fillField(phone, '6-digit code', await readSecondMail(() => getMail(email), CODE_PATTERN));
  await phone.pressButton('Continue');
  await fillField(phone, 'New password', 'a new password');
  await phone.pressButton('Save');

  await expect(phone.page.getByText('No group yet')).toBeVisible();
  await expect(signInUser(stack.apiUrls[0], email)).rejects.toMatchObject({
    errorCode: 'invalid_credentials',
  });
});

test('a newcomer registers, confirms the address and creates a group', async ({
  getMail,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone();
  await openSignIn(phone);
  await phone.pressButton(/Create an account/);
  await fillField(phone, 'Your name', 'Ann Lee');
  await fillField(phone, 'Email', email);
  await fillField(phone, 'Password', TEST_PASSWORD);
  await phone.pressButton('Create account');

  await phone.pressButton('Confirm');
  await fillField(phone, '6-digit code', await readSecondMail(() => getMail(email), CODE_PATTERN));
  await phone.pressButton('Continue');
  await phone.pressButton('Create a group');
  await fillField(phone, 'Group name', 'Elk camp');
  await phone.pressButton('Create');

  await expect(phone.page.getByText('Live · 1 of 25 members')).toBeVisible();
  await expect(phone.page.getByText('Confirm your email')).toBeHidden();
});

test('a deleted account cannot sign in again', async ({ createAccount, openPhone, stack }) => {
  const { email } = await createAccount('Ann Lee');
  const phone = await openPhone();
  await openSignIn(phone);
  await fillField(phone, 'Email', email);
  await fillField(phone, 'Password', TEST_PASSWORD);
  await phone.page.keyboard.press('Enter');
  await phone.openTab('Settings');
  await phone.pressButton(/Ann Lee/);

  await phone.pressButton(/Delete account/);
  await phone.pressButton('Delete');

  await expect(phone.page.getByText(/Not signed in/)).toBeVisible();
  await expect(signInUser(stack.apiUrls[0], email)).rejects.toMatchObject({
    errorCode: 'invalid_credentials',
  });
});
