import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { openTab, pressButton, runAndSettle } from '../support/renderApp';

const NOTICE = 'Chart paused';

describe.each([390, 1024])('in a window %d wide', width => {
  beforeAll(() => Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } }));

  test.each([
    ['the map', () => openTab('Map')],
    ['the Points tab', () => openTab('Points')],
    ['the Buddies tab', () => openTab('Buddies')],
    ['the search screen', () => pressButton('Search the map')],
    ['the SOS screen', () => pressButton('SOS')],
    ['the area editor', () => pressButton('Tools').then(() => pressButton('Draw an area'))],
  ])('%s shows a notice exactly once', async (_, openScreen) => {
    const { phone } = await launchBuddyApp();
    await openScreen();

    await runAndSettle(() => phone.stores.notices.getState().showNotice(NOTICE));

    expect(screen.getAllByText(NOTICE, { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });
});
