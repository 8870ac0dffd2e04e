import { TEST_PASSWORD } from '../../dev/demo/demoAccounts';
import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import { fillField, LONG_NAME, openTab, openTool, press, showText } from './support/steps';

test('account and settings', async ({ openPhone }) =>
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
      name: 'verification-content',
      steps: [press('Email me a sign-in link'), showText('6-digit code')],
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
    { name: 'settings-content', variants: 'all', steps: [openTab('Settings')] },
    { name: 'settings-display', variants: 'portrait', steps: [showText('Bearings are from')] },
    { name: 'account-content', steps: [press(/^Ann Lee/)] },
    { name: 'gpsSource-content', steps: [press('Back'), press(/^GPS source/)] },
    { name: 'about-content', steps: [press('Back'), press(/^About/)] },
    { name: 'licenses-content', steps: [press(/^Open-source licenses/)] },
    {
      name: 'sunAndMoon-content',
      variants: 'portrait',
      steps: [press('Back'), press('Back'), openTab('Map'), openTool('Sun and moon')],
    },
  ]));
