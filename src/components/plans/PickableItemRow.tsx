import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AREA_ICON } from '../areas/areaIcon';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { CATEGORY_ICONS } from '../points/categoryIcons';
import type { PickableItem } from './usePickableItems';

interface Props {
  item: PickableItem;
  isPicked: boolean;
  onPress(): void;
}

export function PickableItemRow({ item, isPicked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, name, notes, category } = item;
  const shapeIcon = kind === 'area' ? AREA_ICON : 'map-marker-path';
  const label = category ? t(`points.categories.${category}`) : t(`files.kinds.${kind}`);
  return (
    <Card>
      <ListRow
        role="checkbox"
        aria-checked={isPicked}
        title={name}
        subtitle={[label, notes].filter(Boolean).join(' · ')}
        subtitleLineCount={2}
        leading={<IconBadge icon={category ? CATEGORY_ICONS[category] : shapeIcon} />}
        trailing={
          <Icon
            name={isPicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={28}
            color={isPicked ? 'primaryStrong' : 'outline'}
          />
        }
        onPress={onPress}
      />
    </Card>
  );
}
