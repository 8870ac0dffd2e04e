import { AppState, Linking, Share } from 'react-native';
import { links } from './links';

const listener = jest.fn();

async function activateWithLaunchUrl(url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await new Promise(setImmediate);
}

beforeEach(async () => {
  listener.mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue('ridgetine://launch');
  links.watchIncomingUrls(listener);
  await new Promise(setImmediate);
});

test('the launch URL is reported, then each later URL', () => {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: 'content://files/1' });

  expect(listener.mock.calls).toEqual([['ridgetine://launch'], ['content://files/1']]);
});

test('a return to the foreground does not repeat the launch URL', async () => {
  await activateWithLaunchUrl('ridgetine://launch');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the URL that launches a new Android activity is reported', async () => {
  await activateWithLaunchUrl('ridgetine://second');

  expect(listener).toHaveBeenLastCalledWith('ridgetine://second');
});

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await links.shareText('K7M4QP');

  expect(share).toHaveBeenCalledWith({ message: 'K7M4QP' });
});
