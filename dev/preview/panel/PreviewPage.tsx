import { type ReactElement, useEffect, useState } from 'react';
import type { Preview } from '../createPreview';
import { type FrameName, FRAMES } from '../frames';
import { formatAppPath } from '../launchOptions';
import { AppSection } from './AppSection';
import { BillingSection } from './BillingSection';
import { Choice, Section } from './controls';
import { GpsSection } from './GpsSection';
import { PermissionSection } from './PermissionSection';
import { PhoneSection } from './PhoneSection';
import { SystemOutputSection } from './SystemOutputSection';

const POLL_INTERVAL_MS = 200;

/** The fakes report no changes, so the panel reads them again at each poll. */
function usePolledPreview(iframe: HTMLIFrameElement | null): Preview | undefined {
  const [poll, setPoll] = useState<{ preview?: Preview }>({});
  useEffect(() => {
    const interval = setInterval(
      () => setPoll({ preview: iframe?.contentWindow?.preview }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [iframe]);
  return poll.preview;
}

export function PreviewPage(): ReactElement {
  const [iframe, setIframe] = useState<HTMLIFrameElement | null>(null);
  const [frameName, setFrameName] = useState<FrameName>('phone');
  const [fontScale, setFontScale] = useState(1);
  const [colorScheme, setColorScheme] = useState('light');
  const preview = usePolledPreview(iframe);
  const { width, height, insetTopPx, insetBottomPx } = FRAMES[frameName];

  return (
    <>
      <main>
        <div className={`frame ${frameName}`} style={{ width, height }}>
          <iframe
            ref={setIframe}
            title="Ridgetine"
            src={formatAppPath({ fontScale, insetTopPx, insetBottomPx })}
            style={{ colorScheme }}
          />
          {preview?.services.appState.isForeground() === false && (
            <button className="cover" onClick={() => preview.services.appState.setForeground(true)}>
              Ridgetine is in the background. Click to return.
            </button>
          )}
        </div>
      </main>
      <aside aria-label="Dev panel">
        <h1>Ridgetine preview</h1>
        {preview && (
          <>
            <AppSection
              preview={preview}
              reloadApp={() => iframe?.contentWindow?.location.reload()}
            />
            <GpsSection preview={preview} />
            <PermissionSection preview={preview} />
            <PhoneSection preview={preview} />
            <BillingSection preview={preview} />
            <SystemOutputSection preview={preview} />
          </>
        )}
        <Section title="Display">
          <Choice<FrameName>
            label="Frame"
            options={{ Phone: 'phone', 'Small phone': 'smallPhone', Tablet: 'tablet' }}
            value={frameName}
            onChange={setFrameName}
          />
          <Choice
            label="Text size"
            options={{ '100%': 1, '130%': 1.3 }}
            value={fontScale}
            onChange={setFontScale}
          />
          <Choice
            label="System theme"
            options={{ Light: 'light', Dark: 'dark' }}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </Section>
      </aside>
    </>
  );
}
