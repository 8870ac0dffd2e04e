import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftLeg } from '../../../domain/draftLegs';
import { findLastDetour } from '../../../domain/routeLegs';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsShortLayout } from '../../../hooks/useIsShortLayout';
import { Banner } from '../../common/Banner';

interface Props {
  waypointCount: number;
  legs: DraftLeg[];
  onRetry(): void;
}

/** Says what to do first, and later why a leg is dashed or much longer than it looks. */
export function BuilderBanner({ waypointCount, legs, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isShortLayout = useIsShortLayout();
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
  const messages: string[] = reasons.map(reason => t(`routes.builder.fallbackReasons.${reason}`));
  const detour = findLastDetour(legs);
  if (detour) {
    messages.push(
      t(isShortLayout ? 'routes.builder.shortDetour' : 'routes.builder.detour', {
        number: detour.legIndex + 2,
        length: formatDistance(detour.lengthM),
        straight: formatDistance(detour.straightM),
      }),
    );
  }
  if (messages.length === 0) {
    return null;
  }
  return (
    <Banner
      isFloating
      tone="neutral"
      icon="vector-line"
      message={messages.slice(0, isShortLayout ? 1 : undefined).join('\n')}
      action={
        reasons.includes('unavailable') ? { label: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}
