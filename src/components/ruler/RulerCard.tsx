import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { getBearingDeg, getPathLengthM } from '../../utils/geodesy';
import { Button } from '../common/Button';
import { Figure, FigureRow } from '../common/Figure';
import { IconBadge } from '../common/IconBadge';
import { Row } from '../common/Stack';
import { MapCard, MapCardHeader } from '../map/MapCard';

export function RulerCard(): ReactElement {
  const { t } = useTranslation();
  const { measureBearing, measureDistance } = useFormatters();
  const vertices = useAppStore('ruler', state => state.vertices);
  const { map, ruler } = useStores();
  const { clearVertices, undoVertex } = ruler.getState();
  const [lastStart, lastEnd] = vertices.slice(-2);
  return (
    <MapCard
      actions={
        <Row>
          <Button
            isFlexible
            variant="outlined"
            icon="undo"
            label={t('ruler.undo')}
            isDisabled={!lastStart}
            onPress={undoVertex}
          />
          <Button
            isFlexible
            variant="outlined"
            icon="eraser"
            label={t('ruler.clear')}
            isDisabled={!lastStart}
            onPress={clearVertices}
          />
        </Row>
      }
    >
      <MapCardHeader
        leading={<IconBadge icon="ruler" />}
        title={t('ruler.title')}
        subtitle={lastEnd ? undefined : t('ruler.hint')}
        onClose={() => map.getState().setSelection(null)}
      />
      {lastStart && lastEnd && (
        <FigureRow>
          <Figure {...measureDistance(getPathLengthM(vertices))} caption={t('ruler.total')} />
          <Figure
            {...measureBearing(getBearingDeg(lastStart, lastEnd))}
            caption={t('ruler.lastBearing')}
          />
        </FigureRow>
      )}
    </MapCard>
  );
}
