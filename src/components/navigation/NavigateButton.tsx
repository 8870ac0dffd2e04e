import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NavigationTarget } from '../../domain/navigationSession';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import { Button } from '../common/Button';

export function NavigateButton({ target }: { target: NavigationTarget }): ReactElement {
  const { t } = useTranslation();
  const { canNavigate, startNavigation } = useStartNavigation();
  // Without the icon, a label at 130% shares its line with three icon buttons on a small phone.
  const hasIcon = !useIsShortLayout();
  return (
    <Button
      isFlexible
      icon={hasIcon ? 'near-me' : undefined}
      label={t('common.navigate')}
      isDisabled={!canNavigate}
      onPress={() => startNavigation(target)}
    />
  );
}
