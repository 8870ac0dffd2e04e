import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTravelTimeMs } from '../../domain/guidance/speed';
import { useFormatters } from '../../hooks/useFormatters';
import { measureDuration } from '../../utils/formatTime';
import { Figure, FigureRow } from '../common/Figure';

/** A route's length and walking time, followed by `children`. */
export function RouteFigures({
  distanceM,
  children,
}: {
  distanceM: number;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { measureDistance } = useFormatters();
  return (
    <FigureRow>
      <Figure isSmall {...measureDistance(distanceM)} caption={t('routes.length')} />
      <Figure
        isSmall
        {...measureDuration(getTravelTimeMs(distanceM))}
        caption={t('routes.walkingTime')}
      />
      {children}
    </FigureRow>
  );
}
