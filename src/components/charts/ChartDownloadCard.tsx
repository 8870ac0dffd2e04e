import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { estimateBytes, findFittingMaxZoom, type ChartRefusal } from '../../domain/chartPlan';
import { CHART_LAYERS, type ChartPlan } from '../../domain/chartRegion';
import { useStores } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { formatBytes, measureBytes } from '../../utils/formatBytes';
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
  const isShortLayout = useIsShortLayout();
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

  const tileCount = formatTileCount(countTiles(plan));
  const estimatedBytes = estimateBytes(plan);
  const summary = t('charts.download.summary', {
    tileCount,
    estimated: formatBytes(estimatedBytes),
    free: freeBytes === null ? '–' : formatBytes(freeBytes),
  });
  return (
    <>
      <MapCard
        actions={
          fittingZoom === undefined ? (
            <Button
              icon="download"
              label={t('charts.download.start')}
              isDisabled={refusal !== null}
              isLoading={isStarting}
              onPress={startDownload}
            />
          ) : (
            <Button
              icon="magnify-minus-outline"
              label={t('charts.refusals.useZoom', { maxZoom: fittingZoom })}
              onPress={() => onChange({ maxZoom: fittingZoom })}
            />
          )
        }
      >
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
          <Row gap="md">
            <AppText variant="label" color="onSurfaceVariant" style={styles.numerals}>
              {t('charts.download.zoomRange', { minZoom, maxZoom })}
            </AppText>
            <Column isFlexible>
              <ZoomRangeSlider minZoom={minZoom} maxZoom={maxZoom} onChange={onChange} />
            </Column>
          </Row>
          {isShortLayout ? (
            <AppText
              variant="labelStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.numerals}
            >
              {summary}
            </AppText>
          ) : (
            <FigureRow>
              <Figure value={tileCount} caption={t('charts.download.tiles')} />
              <Figure {...measureBytes(estimatedBytes)} caption={t('charts.download.estimated')} />
              <Figure
                {...(freeBytes === null ? { value: '–' } : measureBytes(freeBytes))}
                caption={t('charts.download.free')}
              />
            </FigureRow>
          )}
        </Column>
      </MapCard>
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
    </>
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
  numerals: { fontVariant: ['tabular-nums'] },
});
