import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Area } from '../../domain/area';
import { useFormatters } from '../../hooks/useFormatters';
import { measureArea } from '../../utils/formatArea';
import { Figure, FigureRow } from '../common/Figure';

interface Props extends Pick<Area, 'perimeterM'> {
  /** Null when the outline has no meaningful size. */
  areaM2: number | null;
  children?: ReactNode;
}

export function AreaFigures({ areaM2, perimeterM, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { measureDistance, units } = useFormatters();
  const size = areaM2 === null ? { value: '–' } : measureArea(areaM2, units);
  return (
    <FigureRow>
      <Figure {...size} caption={t('areas.size')} />
      <Figure {...measureDistance(perimeterM)} caption={t('areas.perimeter')} />
      {children}
    </FigureRow>
  );
}
