import { AppState, Linking, Share } from 'react-native';
import type { LinkService } from '../interfaces/LinkService';

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  async shareText(text) {
    await Share.share({ message: text });
  },
  watchIncomingUrls(listener) {
    let reportedLaunchUrl: string | null = null;
    async function reportLaunchUrl(): Promise<void> {
      const url = await Linking.getInitialURL();
      if (url && url !== reportedLaunchUrl) {
        reportedLaunchUrl = url;
        listener(url);
      }
    }
    void reportLaunchUrl();
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      // The foreground service keeps this code alive after Android destroys the activity. A link
      // then launches a new activity, and there is no `url` event.
      AppState.addEventListener('change', state => state === 'active' && void reportLaunchUrl()),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
