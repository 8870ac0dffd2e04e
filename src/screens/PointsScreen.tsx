import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { TabScreen } from '../components/common/TabScreen';
import { PointList } from '../components/points/PointList';
import { useMarkHere } from '../hooks/useMarkHere';

export function PointsScreen(): ReactElement {
  const { t } = useTranslation();
  const { canMarkHere, markHere } = useMarkHere();
  return (
    <TabScreen
      title={t('points.title')}
      action={
        <Button
          icon="plus"
          label={t('points.markHere')}
          isDisabled={!canMarkHere}
          onPress={markHere}
        />
      }
    >
      <PointList />
    </TabScreen>
  );
}
