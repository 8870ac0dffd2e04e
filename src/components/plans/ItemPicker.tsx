import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { formatInteger } from '../../utils/formatDistance';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column, Row } from '../common/Stack';
import { PickableItemRow } from './PickableItemRow';
import { type PickableItem, PLAN_ITEM_KINDS } from './usePickableItems';

const FILTERS = ['all', ...PLAN_ITEM_KINDS] as const;

interface Props {
  items: PickableItem[];
  pickedIds: ReadonlySet<string>;
  onChange(pickedIds: ReadonlySet<string>): void;
  /** Scrolls with the list, above its filters. */
  header: ReactNode;
}

export function ItemPicker({ items, pickedIds, onChange, header }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const shownItems = useMemo(() => {
    const searchText = normalizeSearchText(query);
    return items.filter(
      item => (filter === 'all' || item.kind === filter) && item.searchText.includes(searchText),
    );
  }, [filter, items, query]);

  function toggleItem({ id }: PickableItem): void {
    const ids = new Set(pickedIds);
    onChange(ids.delete(id) ? ids : ids.add(id));
  }

  return (
    <CardList
      data={shownItems}
      extraData={pickedIds}
      renderItem={({ item }) => (
        <PickableItemRow
          item={item}
          isPicked={pickedIds.has(item.id)}
          onPress={() => toggleItem(item)}
        />
      )}
      ListEmptyComponent={
        <AppText color="onSurfaceVariant" isCentered style={styles.noMatches}>
          {t('plans.share.noMatches')}
        </AppText>
      }
      ListHeaderComponent={
        <Column gap="sm">
          {header}
          <SearchField label={t('plans.share.search')} value={query} onChangeText={setQuery} />
          <SegmentedControl
            label={t('plans.share.filter')}
            options={FILTERS}
            value={filter}
            getOptionLabel={option => t(`plans.share.filters.${option}`)}
            onChange={option => setFilter(option)}
          />
          <Row style={styles.actions}>
            <Button
              variant="text"
              label={
                shownItems.length > 0
                  ? t('plans.share.pickShown', { number: formatInteger(shownItems.length) })
                  : t('plans.share.pickAll')
              }
              isDisabled={shownItems.length === 0}
              onPress={() => onChange(new Set([...pickedIds, ...shownItems.map(({ id }) => id)]))}
            />
            <Button
              variant="text"
              label={t('plans.share.clear')}
              isDisabled={pickedIds.size === 0}
              onPress={() => onChange(new Set())}
            />
          </Row>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  noMatches: { paddingVertical: SPACING.xl },
  actions: { justifyContent: 'space-between', marginTop: -SPACING.sm },
});
