import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPending, type ChartRegion } from '../../domain/chartRegion';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubscriberGate } from '../../hooks/useSubscriberGate';
import { Button } from '../common/Button';
import { describeRefusal } from './describeRefusal';

interface Props {
  region: ChartRegion;
  isChecking: boolean;
  onCheck(): void;
}

/** The one next step that the region's state allows. */
export function ChartRegionAction({ region, isChecking, onCheck }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const { charts, notices } = useStores();
  const isSubscriber = useAppStore('entitlement', state => state.isSubscriber);
  const runAsSubscriber = useSubscriberGate();

  async function resumeDownload(): Promise<void> {
    const outcome = await charts.getState().resumeDownload(region.id);
    if (outcome !== 'started') {
      notices.getState().showNotice(describeRefusal(outcome, region, units));
    }
  }

  if (region.state === 'complete' && region.layer === 'topo' && !isSubscriber) {
    return (
      <Button
        isFlexible
        label={t('charts.actions.unlock')}
        onPress={() => runAsSubscriber(onCheck)}
      />
    );
  }
  if (region.state === 'complete') {
    return (
      <Button
        isFlexible
        variant="outlined"
        label={t('charts.actions.check')}
        isLoading={isChecking}
        onPress={onCheck}
      />
    );
  }
  if (isPending(region)) {
    return (
      <Button
        isFlexible
        variant="outlined"
        label={t('charts.actions.cancel')}
        onPress={() => charts.getState().cancelDownload(region.id)}
      />
    );
  }
  const resumeLabel =
    region.failure === 'noCoverage' ? t('common.retry') : t('charts.actions.resume');
  return (
    <Button
      isFlexible
      label={region.failure === 'missingFiles' ? t('charts.actions.repair') : resumeLabel}
      onPress={() => runAsSubscriber(resumeDownload)}
    />
  );
}
