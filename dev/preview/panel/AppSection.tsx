import { type ReactElement, useState } from 'react';
import { DEMO_BUDDIES, DEMO_HUNTER } from '../../demo/demoAccounts';
import type { Preview } from '../createPreview';
import { Choice, Row, Section } from './controls';

interface AppSectionProps {
  preview: Preview;
  reloadApp(): void;
}

export function AppSection({ preview, reloadApp }: AppSectionProps): ReactElement {
  const { appState, billing, links } = preview.services;
  const [signInError, setSignInError] = useState('');

  function signIn(email: string): void {
    setSignInError('');
    preview.signIn(email).catch(error => setSignInError(`Sign-in failed: ${error}`));
  }

  return (
    <Section title="App">
      <Row label="Reset to">
        <button onClick={() => preview.erasePhone('demo').then(reloadApp)}>Demo hunter</button>
        <button onClick={() => preview.erasePhone('fresh').then(reloadApp)}>Fresh install</button>
        <button onClick={billing.expireSubscription}>Free plan</button>
      </Row>
      <Choice
        label="State"
        options={{ Foreground: true, Background: false }}
        value={appState.isForeground()}
        onChange={appState.setForeground}
      />
      <Row label="Process">
        <button onClick={() => preview.killApp().then(reloadApp)}>Kill and restart</button>
      </Row>
      <Row label="Sign in as">
        {[DEMO_HUNTER, ...DEMO_BUDDIES].map(({ email, displayName }) => (
          <button key={email} title={email} onClick={() => signIn(email)}>
            {displayName.split(' ')[0]}
          </button>
        ))}
      </Row>
      {signInError && <p role="alert">{signInError}</p>}
      <form action={form => links.emitIncomingUrl(String(form.get('url')).trim())}>
        <Row label="Incoming link">
          <input name="url" aria-label="Incoming link" placeholder="ridgetine://…" required />
          <button>Open</button>
        </Row>
      </form>
    </Section>
  );
}
