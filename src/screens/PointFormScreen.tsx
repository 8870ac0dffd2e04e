import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Row } from '../components/common/Stack';
import { StackScreen } from '../components/common/StackScreen';
import { useDiscardGuard } from '../components/common/useDiscardGuard';
import { PointFields } from '../components/points/PointFields';
import type { Point } from '../domain/point';
import { useStores } from '../hooks/useAppStore';
import { useDraftPointMarker } from '../hooks/useDraftPointMarker';
import { useOpenMap } from '../hooks/useOpenMap';
import { usePointForm } from '../hooks/usePointForm';
import { useStartNavigation } from '../hooks/useStartNavigation';

export function PointFormScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['PointForm']>): ReactElement {
  const { t } = useTranslation();
  const { map } = useStores();
  const openMap = useOpenMap();
  const { canNavigate, startNavigation } = useStartNavigation();
  const { control, hasChanges, submitForm } = usePointForm(route.params);
  const { allowLeaving, discardDialog } = useDiscardGuard(hasChanges);
  useDraftPointMarker(control, 'coordinate' in route.params ? route.params.coordinate : null);

  function showSavedPoint(point: Point): void {
    allowLeaving();
    map.getState().setSelection({ kind: 'point', id: point.id });
    map.getState().revealCoordinate(point);
    openMap();
  }

  // The form closes first, so that a dismissed paywall leaves the saved point on the map.
  function navigateToSavedPoint(point: Point): void {
    showSavedPoint(point);
    startNavigation({ type: 'point', id: point.id });
  }

  return (
    <StackScreen
      isModal
      icon="map-marker-plus-outline"
      title={t('point' in route.params ? 'points.form.editTitle' : 'points.form.addTitle')}
      footer={
        <Row isWrapping>
          <Button
            isFlexible
            variant="outlined"
            icon="near-me"
            label={t('common.navigate')}
            isDisabled={!canNavigate}
            onPress={() => submitForm(navigateToSavedPoint)}
          />
          <Button
            isFlexible
            icon="check"
            label={t('common.save')}
            onPress={() => submitForm(showSavedPoint)}
          />
        </Row>
      }
    >
      <PointFields control={control} />
      {discardDialog}
    </StackScreen>
  );
}
