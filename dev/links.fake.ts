import type { LinkService } from '../src/interfaces/LinkService';
import { createListeners } from './listeners';

export interface FakeLinks extends LinkService {
  emitIncomingUrl(url: string): void;
  getOpenedUrls(): string[];
  getSharedTexts(): string[];
}

export function createFakeLinks(launchUrl?: string): FakeLinks {
  const listeners = createListeners<string>();
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];
  return {
    async openUrl(url) {
      openedUrls.push(url);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    watchIncomingUrls(listener) {
      if (launchUrl) {
        queueMicrotask(() => listener(launchUrl));
      }
      return listeners.add(listener);
    },
    emitIncomingUrl: listeners.emit,
    getOpenedUrls: () => [...openedUrls],
    getSharedTexts: () => [...sharedTexts],
  };
}
