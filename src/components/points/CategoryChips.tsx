import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { POINT_CATEGORIES, type PointCategory } from '../../domain/point';
import { Chip } from '../common/Chip';
import { CATEGORY_ICONS } from './categoryIcons';

interface Props {
  value: PointCategory | null;
  columnCount?: number;
  onChange(category: PointCategory): void;
}

export function CategoryChips({ value, columnCount, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {POINT_CATEGORIES.map(category => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`points.categories.${category}`)}
          columnCount={columnCount}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </>
  );
}
