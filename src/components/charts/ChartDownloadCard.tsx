import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { estimateBytes, findFittingMaxZoom, type ChartRefusal } from '../../domain/chartPlan';
import { CHART_LAYERS, type ChartPlan } from '../../domain/chartRegion';
import { useStores } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { measureBytes } from '../../utils/formatBytes';
import { formatInteger } from '../../utils/formatDistance';
import { countTiles } from '../../utils/tileMath';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Figure, FigureRow } from '../common/Figure';
import { IconButton } from '../common/IconButton';
import { NameDialog } from '../common/NameDialog';
import { Column, Row } from '../common/Stack';
import { MapCard } from '../map/MapCard';
import { describeRefusal } from './describeRefusal';
import { ZoomRangeSlider } from './ZoomRangeSlider';

interface Props {
  plan: ChartPlan;
  initialName?: string;
  freeBytes: number | null;
  refusal: ChartRefusal | null;
  onChange(changes: Partial<Omit<ChartPlan, 'bbox'>>): void;
}

export function ChartDownloadCard({
  plan,
  initialName,
  freeBytes,
  refusal,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useFormatters();
  const { charts, notices } = useStores();
  const [name, setName] = useState(
    initialName ??
      t('charts.download.defaultName', { number: charts.getState().regions.length + 1 }),
  );
  const [isRenaming, setIsRenaming] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const { minZoom, maxZoom } = plan;
  const fittingZoom = refusal === 'tooManyTiles' ? findFittingMaxZoom(plan) : undefined;

  async function startDownload(): Promise<void> {
    setIsStarting(true);
    const outcome = await charts.getState().startDownload(name, plan);
    setIsStarting(false);
    if (outcome === 'started') {
      navigation.dispatch(StackActions.popTo('Charts'));
    } else if (outcome !== 'saveFailed') {
      notices.getState().showNotice(describeRefusal(outcome, plan, units));
    }
  }

  return (
    <MapCard>
      <Column>
        <Row>
          <AppText role="heading" variant="subheading" numberOfLines={1} style={styles.fill}>
            {name}
          </AppText>
          <IconButton
            icon="pencil-outline"
            label={t('common.rename')}
            onPress={() => setIsRenaming(true)}
          />
        </Row>
        <Row style={styles.options}>
          <Row role="radiogroup" aria-label={t('charts.download.layer')}>
            {CHART_LAYERS.map(layer => (
              <Chip
                key={layer}
                label={t(`map.layerNames.${layer}`)}
                icon={layer === plan.layer ? 'check' : undefined}
                isSelected={layer === plan.layer}
                onPress={() => onChange({ layer })}
              />
            ))}
          </Row>
          <AppText variant="label" color="onSurfaceVariant" style={styles.zoomRange}>
            {t('charts.download.zoomRange', { minZoom, maxZoom })}
          </AppText>
        </Row>
        <ZoomRangeSlider minZoom={minZoom} maxZoom={maxZoom} onChange={onChange} />
        <FigureRow>
          <Figure value={formatTileCount(countTiles(plan))} caption={t('charts.download.tiles')} />
          <Figure {...measureBytes(estimateBytes(plan))} caption={t('charts.download.estimated')} />
          <Figure
            {...(freeBytes === null ? { value: '–' } : measureBytes(freeBytes))}
            caption={t('charts.download.free')}
          />
        </FigureRow>
      </Column>
      <Row>
        {fittingZoom !== undefined && (
          <Button
            isFlexible
            label={t('charts.refusals.useZoom', { maxZoom: fittingZoom })}
            onPress={() => onChange({ maxZoom: fittingZoom })}
          />
        )}
        <Button
          isFlexible
          icon={fittingZoom === undefined ? 'download' : undefined}
          label={t('charts.download.start')}
          isDisabled={refusal !== null}
          isLoading={isStarting}
          onPress={startDownload}
        />
      </Row>
      {isRenaming && (
        <NameDialog
          title={t('charts.download.nameTitle')}
          initialName={name}
          onSave={newName => {
            setName(newName);
            return true;
          }}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </MapCard>
  );
}

/** At most six characters, so that the card keeps its height. */
function formatTileCount(tileCount: number): string {
  if (tileCount < 1e5) {
    return formatInteger(tileCount);
  }
  return tileCount < 1e6 ? `${Math.floor(tileCount / 1e3)}K` : `${Math.floor(tileCount / 1e6)}M`;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  options: { flexWrap: 'wrap', rowGap: 0 },
  zoomRange: { flexGrow: 1, textAlign: 'right' },
});
