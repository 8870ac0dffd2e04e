import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChartRegion } from '../../domain/chartRegion';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useShowChart } from '../../hooks/useShowChart';
import { SPACING } from '../../styles/theme';
import { formatBytes } from '../../utils/formatBytes';
import { joinDetails } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DeleteDialog } from '../common/DeleteDialog';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { NameDialog } from '../common/NameDialog';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { ChartRegionAction } from './ChartRegionAction';
import { describeRegionStatus } from './describeRegionStatus';

export function ChartRegionCard({ region }: { region: ChartRegion }): ReactElement {
  const { t } = useTranslation();
  const { renameRegion, deleteRegion, verifyRegion } = useStores().charts.getState();
  const showChart = useShowChart();
  const isOnline = useAppStore('device', state => state.isOnline);
  const isSubscriber = useAppStore('entitlement', state => state.isSubscriber);
  const [isChecking, setIsChecking] = useState(false);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const { id, name, layer, minZoom, maxZoom } = region;
  const status = describeRegionStatus(region, { isOnline, isSubscriber, isChecking });
  const hasProgress = region.state !== 'complete' && region.failure !== 'noCoverage';

  async function checkRegion(): Promise<void> {
    setIsChecking(true);
    await verifyRegion(id, { shouldReadFiles: true });
    setIsChecking(false);
  }

  return (
    <Card>
      <ListRow
        title={name}
        subtitle={joinDetails([
          t(`map.layerNames.${layer}`),
          t('charts.download.zoomRange', { minZoom, maxZoom }),
          region.bytes > 0 && formatBytes(region.bytes),
        ])}
        leading={<IconBadge icon={layer === 'topo' ? 'terrain' : 'satellite-variant'} />}
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
        onPress={() => showChart(region)}
      />
      <Column gap="md" style={styles.body}>
        {hasProgress && <ProgressBar label={name} progress={region.progress} />}
        <Row style={styles.status}>
          <Icon name={status.icon} size={20} color={status.color} />
          <AppText variant="labelStrong" color={status.color} style={styles.statusText}>
            {status.text}
          </AppText>
        </Row>
        <Row>
          <ChartRegionAction region={region} isChecking={isChecking} onCheck={checkRegion} />
          <IconButton
            isOutlined
            icon="pencil-outline"
            label={t('charts.actions.rename', { name })}
            onPress={() => setDialog('rename')}
          />
          <IconButton
            isOutlined
            icon="trash-can-outline"
            label={t('common.deleteNamed', { name })}
            onPress={() => setDialog('delete')}
          />
        </Row>
      </Column>
      {dialog === 'rename' && (
        <NameDialog
          title={t('charts.download.nameTitle')}
          initialName={name}
          onSave={newName => renameRegion(id, newName)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <DeleteDialog
          name={name}
          message={t('charts.deleteMessage')}
          onDelete={() => deleteRegion(id)}
          onClose={() => setDialog(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  status: { alignItems: 'flex-start' },
  statusText: { flex: 1 },
});
