import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Guidance } from '../../domain/guidance/guidance';
import type { GuidancePlan } from '../../domain/guidance/plan';
import type { GuidanceProgress } from '../../domain/guidance/progress';
import { useStores } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { SPACING } from '../../styles/theme';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';

interface Props {
  routeName: string;
  plan: GuidancePlan;
  progress: GuidanceProgress;
  guidance: Guidance;
}

/** The way to a route's last waypoint, between Previous and Skip. */
export function DestinationRow({ routeName, plan, progress, guidance }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { stepWaypoint } = useStores().navigation.getState();
  const textVariant = useIsShortLayout() ? 'caption' : 'label';
  const lastIndex = plan.waypoints.length - 1;
  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        icon="skip-previous"
        label={t('navigation.previous')}
        isDisabled={progress.waypointIndex === 0}
        onPress={() => stepWaypoint(-1)}
      />
      <Column isFlexible gap="xs">
        <ProgressBar
          label={t('navigation.progress')}
          progress={progress.alongM / Math.max(plan.lengthM, 1)}
        />
        <Row>
          <AppText
            variant={textVariant}
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.name}
          >
            {plan.waypoints[lastIndex]?.name ?? routeName}
          </AppText>
          <AppText variant={textVariant} color="onSurfaceVariant">
            {`${formatDistance(guidance.destinationDistanceM)} · ${formatDuration(guidance.destinationTravelTimeMs)}`}
          </AppText>
        </Row>
      </Column>
      <IconButton
        icon="skip-next"
        label={t('navigation.skip')}
        isDisabled={progress.waypointIndex === lastIndex}
        onPress={() => stepWaypoint(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  name: { flex: 1 },
});
