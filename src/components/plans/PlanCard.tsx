import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPlanStatus, type SharedPlan } from '../../domain/sharedPlan';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { usePlanDescription } from './usePlanDescription';

export const PLAN_ICON = 'map-marker-multiple-outline';

export function PlanTag({
  label,
  isHighlighted,
}: {
  label: string;
  isHighlighted: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isHighlighted && styles.highlighted]}>
      <AppText variant="labelStrong" color={isHighlighted ? 'onPrimary' : 'onSurfaceVariant'}>
        {label}
      </AppText>
    </View>
  );
}

export function PlanCard({ plan }: { plan: SharedPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownId = useAppStore('account', state => state.user?.id);
  const status = useAppStore('plans', state => getPlanStatus(plan, state, ownId));
  return (
    <Card>
      <ListRow
        title={plan.name}
        subtitle={usePlanDescription(plan)}
        leading={<IconBadge icon={PLAN_ICON} />}
        trailing={
          <PlanTag
            label={t(`plans.statuses.${status}`)}
            isHighlighted={status === 'new' || status === 'updateAvailable'}
          />
        }
        onPress={() => navigation.navigate('Plan', { groupId: plan.groupId, planId: plan.id })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tag: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  highlighted: { backgroundColor: colors.primary },
}));
