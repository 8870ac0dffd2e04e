import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedItem } from '../../domain/importPlan';
import { useFormatters } from '../../hooks/useFormatters';
import { AREA_ICON } from '../areas/areaIcon';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { CATEGORY_ICONS } from '../points/categoryIcons';
import { measureArea } from '../../utils/formatArea';
import { formatMeasurement } from '../../utils/formatDistance';

export function PlannedItemRow({ item, isUpdate }: PlannedItem): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, units } = useFormatters();

  function describeItem(): { icon: IconName; detail: string } {
    const { kind, record } = item;
    switch (kind) {
      case 'point':
        return {
          icon: CATEGORY_ICONS[record.category],
          detail: t(`points.categories.${record.category}`),
        };
      case 'area':
        return { icon: AREA_ICON, detail: formatMeasurement(measureArea(record.areaM2, units)) };
      case 'route':
        return { icon: 'map-marker-path', detail: formatDistance(record.distanceM) };
      case 'track':
        return { icon: 'shoe-print', detail: formatDistance(record.distanceM) };
    }
  }

  const { icon, detail } = describeItem();
  const details = [t(`files.kinds.${item.kind}`), detail, isUpdate && t('files.import.update')];
  return (
    <Card>
      <ListRow
        title={item.record.name}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<IconBadge icon={icon} />}
      />
    </Card>
  );
}
