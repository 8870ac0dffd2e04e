import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { MIN_DIRECTION_DISTANCE_M } from '../../hooks/useDirectionText';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useNowMs } from '../../hooks/useNowMs';
import { SECOND_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { AfterDarkNote } from '../light/AfterDarkNote';
import { MapCard } from '../map/MapCard';
import { describeSession } from './describeSession';
import { DestinationRow } from './DestinationRow';
import { FixWarning } from './FixWarning';
import { GuidanceFigures } from './GuidanceFigures';
import { SteeringArrow } from './SteeringArrow';

export function NavigationPanel(): ReactElement | null {
  const { t } = useTranslation();
  const { endNavigation } = useStores().navigation.getState();
  const session = useAppStore('navigation', state => state.session);
  const guidance = useAppStore('navigation', state => state.guidance);
  const isFixStale = useAppStore('location', state => state.isFixStale);
  const isShortLayout = useIsShortLayout();
  const nowMs = useNowMs(SECOND_MS);
  const description = session && describeSession(t, session, nowMs);
  useAnnouncement(description?.title);
  if (!session || !description) {
    return null;
  }
  const { name, plan, progress } = session;
  const { status, title } = description;
  const statusVariant = isShortLayout ? 'caption' : 'label';
  const isOnTarget = guidance !== null && guidance.distanceM < MIN_DIRECTION_DISTANCE_M;

  return (
    <MapCard>
      <Row gap="md">
        {guidance && !isOnTarget && (
          <SteeringArrow bearingDeg={guidance.steeringBearingDeg} isDimmed={isFixStale} />
        )}
        {isOnTarget && <IconBadge icon="map-marker-check" />}
        {!guidance && (
          <IconBadge
            icon={plan ? 'crosshairs-question' : 'eye-off-outline'}
            color="onSurfaceVariant"
            fill="surfaceVariant"
          />
        )}
        <Column isFlexible>
          <AppText
            variant={progress.hasArrived ? 'labelStrong' : statusVariant}
            color={progress.hasArrived ? 'success' : 'onSurfaceVariant'}
          >
            {status}
          </AppText>
          <AppText role="heading" variant="subheading" numberOfLines={isShortLayout ? 1 : 2}>
            {title}
          </AppText>
        </Column>
        <Button variant="outlined" label={t('navigation.end')} onPress={endNavigation} />
      </Row>
      {plan && guidance ? (
        <>
          <FixWarning nowMs={nowMs} />
          <GuidanceFigures
            guidance={guidance}
            isFinalLeg={progress.waypointIndex === plan.waypoints.length - 1}
            isDimmed={isFixStale}
          />
          <AfterDarkNote nowMs={nowMs} travelTimeMs={guidance.destinationTravelTimeMs} />
          {plan.kind === 'route' && (
            <DestinationRow routeName={name} plan={plan} progress={progress} guidance={guidance} />
          )}
          {plan.kind === 'track' && (
            <ProgressBar
              label={t('navigation.progress')}
              progress={progress.alongM / Math.max(plan.lengthM, 1)}
            />
          )}
        </>
      ) : (
        <AppText variant="label" color="onSurfaceVariant">
          {plan ? t('navigation.waitingForGps') : t('navigation.noTargetPosition')}
        </AppText>
      )}
    </MapCard>
  );
}
