import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ITEM_KINDS, type ItemKind } from '../../domain/item';
import { formatInteger } from '../../utils/formatDistance';
import { Figure, FigureRow } from '../common/Figure';

interface Props {
  items: { kind: ItemKind }[];
  kinds?: readonly ItemKind[];
}

export function ItemCounts({ items, kinds = ITEM_KINDS }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FigureRow>
      {kinds.map(kind => {
        const count = items.filter(item => item.kind === kind).length;
        return (
          <Figure
            key={kind}
            value={formatInteger(count)}
            caption={t(`files.counts.${kind}`, { count })}
            isDimmed={count === 0}
          />
        );
      })}
    </FigureRow>
  );
}
