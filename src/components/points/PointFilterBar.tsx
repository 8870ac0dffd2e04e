import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PointFilter } from '../../domain/pointList';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { useIsTabletLayout } from '../../hooks/useIsTabletLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACING } from '../../styles/theme';
import { formatInteger } from '../../utils/formatDistance';
import { AREA_ICON } from '../areas/areaIcon';
import { Chip } from '../common/Chip';
import { SearchField } from '../common/SearchField';
import { CategoryChips } from './CategoryChips';

interface Props {
  filter: PointFilter;
  totalCount: number;
  onChange(filter: PointFilter): void;
}

export function PointFilterBar({ filter, totalCount, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const isTabletLayout = useIsTabletLayout();
  const isOneRow = isLandscapePhone && !isWideLayout;
  // Above the keyboard, a short side panel has room for the chips or for a result.
  const hasChips = !isLandscapePhone || isOneRow || filter.query === '' || filter.category !== null;
  return (
    <View style={isOneRow && styles.row}>
      <View style={isOneRow ? styles.rowSearch : styles.search}>
        <SearchField
          label={t('points.search')}
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
        />
      </View>
      {hasChips && (
        <ScrollView
          horizontal={!isTabletLayout}
          role="radiogroup"
          aria-label={t('points.categoryFilter')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.chips,
            isOneRow && styles.rowChips,
            isTabletLayout && styles.wrappedChips,
          ]}
        >
          <Chip
            label={t('points.all', { number: formatInteger(totalCount) })}
            isSelected={filter.category === null}
            onPress={() => onChange({ ...filter, category: null })}
          />
          <CategoryChips
            value={filter.category === 'area' ? null : filter.category}
            onChange={category => onChange({ ...filter, category })}
          />
          <Chip
            icon={AREA_ICON}
            label={t('areas.area')}
            isSelected={filter.category === 'area'}
            onPress={() => onChange({ ...filter, category: 'area' })}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  rowSearch: { width: '40%', paddingLeft: SPACING.lg },
  rowChips: { paddingLeft: 0, paddingVertical: 0 },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { columnGap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
