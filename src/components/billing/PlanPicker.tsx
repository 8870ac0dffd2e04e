import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, PlanId } from '../../domain/entitlement';
import { useHasSideFooter } from '../../hooks/useHasSideFooter';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Column } from '../common/Stack';

interface Props {
  plans: Plan[];
  selectedId: PlanId | undefined;
  onChange(id: PlanId): void;
}

export function PlanPicker({ plans, selectedId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHorizontal = useHasSideFooter();
  return (
    <Column
      gap="sm"
      role="radiogroup"
      aria-label={t('paywall.title')}
      style={isHorizontal && styles.row}
    >
      {plans.map(({ id, formattedPrice }) => (
        <Card
          key={id}
          style={[styles.plan, isHorizontal && styles.cell, id === selectedId && styles.selected]}
        >
          <ListRow
            role="radio"
            aria-checked={id === selectedId}
            title={t(`paywall.planNames.${id}`)}
            subtitle={t(`paywall.planPrices.${id}`, { price: formattedPrice })}
            leading={
              <Icon
                name={id === selectedId ? 'radiobox-marked' : 'radiobox-blank'}
                color={id === selectedId ? 'primaryStrong' : 'outline'}
              />
            }
            onPress={() => onChange(id)}
          />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  plan: { borderWidth: 2 },
  selected: { borderColor: colors.primaryStrong, backgroundColor: colors.primaryContainer },
}));
