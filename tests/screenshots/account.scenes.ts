import { TEST_PASSWORD } from '../../dev/demo/demoAccounts';
import { expect, test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import {
  blockRequests,
  fillField,
  LONG_NAME,
  openTab,
  openTool,
  press,
  setOnline,
  showText,
  unblockRequests,
} from './support/steps';

test('account and settings', async ({ getMail, openPhone }) =>
  captureScenes(await openPhone(), [
    { name: 'signIn-empty', variants: 'all', steps: [openTab('Buddies'), press('Sign in')] },
    {
      name: 'signIn-error',
      steps: [
        fillField('Email', 'ann@example.com'),
        fillField('Password', 'not the password'),
        press('Sign in'),
        showText(/^Wrong email/),
      ],
    },
    {
      name: 'signIn-unreachable',
      steps: [blockRequests(/\/auth\/login/), press('Sign in'), showText(/^Can’t reach/)],
    },
    {
      name: 'verification-content',
      steps: [unblockRequests, press('Email me a sign-in link'), showText('6-digit code')],
    },
    {
      name: 'register-error',
      variants: 'portrait',
      steps: [press('Back'), press(/Create an account/), press('Create account')],
    },
    {
      name: 'buddies-empty',
      steps: [
        fillField('Your name', 'Ann Lee'),
        fillField('Email', 'ann@example.com'),
        fillField('Password', TEST_PASSWORD),
        press('Create account'),
        showText('No group yet'),
      ],
    },
    {
      name: 'joinGroup-error',
      variants: 'all',
      steps: [
        press('Join with a code'),
        fillField('Join code', 'K7M4QP'),
        press('Join'),
        showText(/^No group has/),
      ],
    },
    {
      name: 'buddies-alone',
      variants: 'portrait',
      steps: [
        press('Cancel'),
        press('Create a group'),
        fillField('Group name', LONG_NAME),
        press('Create'),
        showText(/^No one else/),
      ],
    },
    { name: 'buddies-safetyNotice', variants: 'all', steps: [press('Start sharing')] },
    { name: 'standCheckIn-empty', steps: [press('I understand'), press(/^Check in to a stand/)] },
    { name: 'buddies-confirmSos', variants: 'all', steps: [press('Close'), press('Hold for SOS')] },
    {
      name: 'sharePlan-empty',
      steps: [press('Cancel'), press(/^Shared plans/), press('Share a plan')],
    },
    {
      name: 'settings-content',
      variants: 'all',
      steps: [press('Back'), press('Back'), openTab('Settings')],
    },
    { name: 'settings-display', variants: 'portrait', steps: [showText('Bearings are from')] },
    { name: 'account-content', steps: [press(/^Ann Lee/)] },
    { name: 'account-delete', variants: 'portrait', steps: [press(/^Delete account/)] },
    {
      name: 'verification-error',
      steps: [
        press('Cancel'),
        press(/^Set a new password/),
        fillField('6-digit code', '12'),
        press('Continue'),
      ],
    },
    {
      name: 'newPassword-content',
      variants: 'portrait',
      steps: [
        async phone => {
          // The first email confirms the registration.
          await expect.poll(() => getMail('ann@example.com').length).toBe(2);
          const [code] = getMail('ann@example.com')[1]!.text.match(/\b\d{6}\b/)!;
          await fillField('6-digit code', code)(phone);
        },
        press('Continue'),
        showText(/^Saving a new password/),
      ],
    },
    { name: 'gpsSource-content', steps: [press('Close'), press('Back'), press(/^GPS source/)] },
    { name: 'about-content', steps: [press('Back'), press(/^About/)] },
    { name: 'licenses-content', steps: [press(/^Open-source licenses/)] },
    {
      name: 'sunAndMoon-content',
      variants: 'portrait',
      steps: [press('Back'), press('Back'), openTab('Map'), openTool('Sun and moon')],
    },
    {
      name: 'search-loading',
      steps: [
        press('Back'),
        press('Search the map'),
        blockRequests(/\/places/, 'neverAnswer'),
        fillField('Place, point or coordinates', 'schultz'),
        showText('Places'),
      ],
    },
    { name: 'search-offline', steps: [setOnline(false), showText(/^You’re offline/)] },
  ]));
