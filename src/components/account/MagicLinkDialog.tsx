import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useServerAction } from '../../hooks/useServerAction';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

function LinkVerification({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { account, notices } = useStores();
  const { isRunning, errorMessage, runAction } = useServerAction();
  const { clearLinkToken, verifyMagicLink } = account.getState();

  async function verifyLink(): Promise<void> {
    const outcome = await verifyMagicLink({ token });
    const email = account.getState().user?.email ?? '';
    notices
      .getState()
      .showNotice(
        outcome === 'verified'
          ? t('account.link.signedIn', { email })
          : t('account.link.otherAccount'),
      );
    clearLinkToken();
  }

  const startVerification = useEffectEvent(() => runAction(verifyLink));
  useEffect(() => void startVerification(), []);

  return (
    <Dialog
      isInline
      title={t(errorMessage ? 'account.link.failed' : 'account.link.checking')}
      message={errorMessage ?? undefined}
      onClose={clearLinkToken}
      buttons={
        <>
          <Button
            isFlexible
            variant="outlined"
            label={t('common.close')}
            onPress={clearLinkToken}
          />
          <Button
            isFlexible
            label={t('common.retry')}
            isLoading={isRunning}
            onPress={() => runAction(verifyLink)}
          />
        </>
      }
    />
  );
}

/** Verifies a sign-in link. It waits for the keychain, because the request must carry the current token. */
export function MagicLinkDialog(): ReactElement | null {
  const token = useAppStore('account', state => (state.isLoading ? null : state.linkToken));
  return token === null ? null : <LinkVerification key={token} token={token} />;
}
