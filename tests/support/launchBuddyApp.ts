import { createBuddyPhone } from './createBuddyPhone';
import { renderApp, runAndSettle } from './renderApp';

/** The screens over `createBuddyPhone`, open on the Map tab. */
export async function launchBuddyApp(options?: Parameters<typeof createBuddyPhone>[0]) {
  const { phone, server, advanceSeconds, broadcast, setOnline } = await createBuddyPhone(options);
  await renderApp(phone);
  return {
    phone,
    server,
    advanceSeconds: (...values: Parameters<typeof advanceSeconds>) =>
      runAndSettle(() => advanceSeconds(...values)),
    broadcast: (...values: Parameters<typeof broadcast>) =>
      runAndSettle(() => broadcast(...values)),
    setOnline: (isOnline: boolean) => runAndSettle(() => setOnline(isOnline)),
    getFeatures: (overlayId: string) => phone.mapRenderer.getMap().getFeatures(overlayId),
  };
}
