import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftLeg } from '../../../domain/draftLegs';
import { Banner } from '../../common/Banner';

interface Props {
  waypointCount: number;
  legs: DraftLeg[];
  onRetry(): void;
}

/** Says what to do first, and later why a leg is dashed. */
export function BuilderBanner({ waypointCount, legs, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (waypointCount < 2) {
    return (
      <Banner
        isFloating
        tone="neutral"
        icon="gesture-tap"
        message={t(waypointCount === 0 ? 'routes.builder.firstHint' : 'routes.builder.secondHint')}
      />
    );
  }
  const reasons = [...new Set(legs.flatMap(leg => leg.fallbackReason ?? []))];
  if (reasons.length === 0) {
    return null;
  }
  return (
    <Banner
      isFloating
      tone="neutral"
      icon="vector-line"
      message={reasons.map(reason => t(`routes.builder.fallbackReasons.${reason}`)).join('\n')}
      action={
        reasons.includes('unavailable') ? { label: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}
