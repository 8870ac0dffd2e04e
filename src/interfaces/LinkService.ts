import type { Unsubscribe } from './Clock';

export interface LinkService {
  /** Hands an `https:`, `tel:` or `sms:` URL to the system. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Reports the URL that launched the app, then each later one: deep links and "Open with" files. */
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
}
