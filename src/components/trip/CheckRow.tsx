import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type CheckResult, type CheckStatus, getFix, getStatus } from '../../domain/trip/outcomes';
import { useServerAction } from '../../hooks/useServerAction';
import { SPACING } from '../../styles/theme';
import { ErrorBanner } from '../account/ErrorBanner';
import { StartSharingButton } from '../buddies/StartSharingButton';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Column } from '../common/Stack';
import type { Fixes } from './useFixes';

const BADGES: Record<CheckStatus, ComponentProps<typeof IconBadge>> = {
  failed: { icon: 'alert', color: 'error', fill: 'errorContainer' },
  pending: { icon: 'timer-sand', color: 'onSurfaceVariant', fill: 'surfaceVariant' },
  passed: { icon: 'check-bold' },
  notApplicable: { icon: 'minus', color: 'onSurfaceVariant', fill: 'surfaceVariant' },
};

interface Props {
  result: CheckResult;
  fixes: Fixes;
  /** The first failure, whose fix is the screen's main action. */
  isPrimary: boolean;
}

export function CheckRow({ result, fixes, isPrimary }: Props): ReactElement {
  const { t } = useTranslation();
  const { isRunning, errorMessage, runAction } = useServerAction();
  const { check, outcome, values } = result;
  const status = getStatus(outcome);
  const fix = getFix(outcome);
  const variant = isPrimary ? 'primary' : 'outlined';
  return (
    <View testID={`check-${check}`}>
      <ListRow
        title={t(`trip.checks.${check}`)}
        subtitle={t(`trip.outcomes.${outcome}`, { ...values })}
        leading={
          <View accessible role="img" aria-label={t(`trip.statuses.${status}`)}>
            <IconBadge {...BADGES[status]} />
          </View>
        }
      />
      {fix && (
        <Column gap="sm" style={styles.fix}>
          <ErrorBanner message={errorMessage} />
          {fix === 'startSharing' ? (
            <StartSharingButton variant={variant} />
          ) : (
            <Button
              variant={variant}
              label={t(`trip.fixes.${fix}`)}
              isLoading={isRunning}
              onPress={() => runAction(async () => fixes[fix]())}
            />
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fix: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
