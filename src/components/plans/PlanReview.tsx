import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import type { LoadedPreview } from '../../stores/buddies/planPreviewStore';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardList } from '../common/CardList';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { Column } from '../common/Stack';
import { ItemCounts } from '../files/ItemCounts';
import { PlannedItemRow } from '../files/PlannedItemRow';
import { SkippedFeatureSection } from '../files/SkippedFeatureSection';
import { SummaryCard } from '../files/SummaryCard';
import { PLAN_ICON } from './PlanCard';
import { PLAN_ITEM_KINDS } from './usePickableItems';
import { usePlanDescription } from './usePlanDescription';

function RemovedItemRow({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        title={name}
        subtitle={t('plans.preview.removed')}
        leading={<IconBadge icon="minus" color="error" fill="errorContainer" />}
      />
    </Card>
  );
}

export function PlanReview({ preview }: { preview: LoadedPreview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, content, merge, removedNames } = preview;
  const isOwn = useAppStore('account', state => state.user?.id === plan.userId);
  const description = usePlanDescription(plan);
  const kinds = PLAN_ITEM_KINDS.filter(kind => content.items.some(item => item.kind === kind));
  const rows = useMemo(
    () =>
      [...removedNames, ...merge.plannedItems].map((change, index) => ({
        id: String(index),
        change,
      })),
    [merge, removedNames],
  );
  return (
    <CardList
      data={rows}
      renderItem={({ item: { change } }) =>
        typeof change === 'string' ? (
          <RemovedItemRow name={change} />
        ) : (
          <PlannedItemRow {...change} />
        )
      }
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <SummaryCard icon={PLAN_ICON} title={plan.name} subtitle={description}>
            <ItemCounts items={content.items} kinds={kinds} />
            {content.items.length > 0 && (
              <Button
                variant="outlined"
                icon="map-search-outline"
                label={t('plans.preview.showMap')}
                onPress={() => navigation.navigate('PlanMap')}
              />
            )}
            {isOwn && (
              <Button
                variant="outlined"
                icon="share-variant-outline"
                label={t('plans.preview.newVersion')}
                onPress={() =>
                  navigation.navigate('SharePlan', { groupId: plan.groupId, name: plan.name })
                }
              />
            )}
          </SummaryCard>
          {rows.length === 0 && (
            <Banner icon="check-circle-outline" message={t('plans.preview.upToDate')} />
          )}
          {merge.skippedFeatures.length > 0 && (
            <SkippedFeatureSection features={merge.skippedFeatures} />
          )}
          {rows.length > 0 && <SectionTitle>{t('plans.preview.changes')}</SectionTitle>}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
