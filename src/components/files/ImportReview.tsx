import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportPlan } from '../../domain/importPlan';
import { SPACING } from '../../styles/theme';
import { CardList } from '../common/CardList';
import { SectionTitle } from '../common/SectionTitle';
import { Column } from '../common/Stack';
import { ItemCounts } from './ItemCounts';
import { PlannedItemRow } from './PlannedItemRow';
import { SkippedFeatureSection } from './SkippedFeatureSection';
import { SummaryCard } from './SummaryCard';

export function ImportReview({
  fileName,
  plan,
}: {
  fileName: string;
  plan: ImportPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { plannedItems, skippedFeatures } = plan;
  const rows = useMemo(
    () => plannedItems.map((planned, index) => ({ id: String(index), planned })),
    [plannedItems],
  );
  const hasItems = plannedItems.length > 0;
  const emptySummary = skippedFeatures.length > 0 ? 'nothingNew' : 'nothingFound';
  return (
    <CardList
      tabIndex={0}
      data={rows}
      renderItem={({ item }) => <PlannedItemRow {...item.planned} />}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <SummaryCard
            icon="file-marker-outline"
            title={fileName}
            subtitle={t(`files.import.${hasItems ? 'found' : emptySummary}`)}
          >
            {hasItems && <ItemCounts items={plannedItems.map(({ item }) => item)} />}
          </SummaryCard>
          {skippedFeatures.length > 0 && <SkippedFeatureSection features={skippedFeatures} />}
          {hasItems && <SectionTitle>{t('files.import.itemsTitle')}</SectionTitle>}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
