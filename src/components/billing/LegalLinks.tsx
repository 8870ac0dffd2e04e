import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

/** Both stores require these two links beside a subscription offer. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { config, crashReporter, links } = useServices();
  return (
    <Row>
      {(['termsUrl', 'privacyUrl'] as const).map(name => {
        const url = config[name];
        return url ? (
          <Button
            key={name}
            isFlexible
            variant="text"
            label={t(`paywall.links.${name}`)}
            onPress={() => links.openUrl(url).catch(crashReporter.reportError)}
          />
        ) : null;
      })}
    </Row>
  );
}
