import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NavigationTarget } from '../../domain/navigationSession';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import { Button } from '../common/Button';

export function NavigateButton({ target }: { target: NavigationTarget }): ReactElement {
  const { t } = useTranslation();
  const { canNavigate, startNavigation } = useStartNavigation();
  return (
    <Button
      isFlexible
      icon="near-me"
      label={t('common.navigate')}
      isDisabled={!canNavigate}
      onPress={() => startNavigation(target)}
    />
  );
}
