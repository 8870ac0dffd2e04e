import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WIND_DIRECTIONS, type WindDirection } from '../../domain/point';
import type { PointFormValues } from '../../domain/pointForm';
import { Chip } from '../common/Chip';
import { ChipField } from '../common/ChipField';

export function GoodWindsField({ control }: { control: Control<PointFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'preferredWindDirections' });

  function toggleDirection(toggled: WindDirection): void {
    field.onChange(
      WIND_DIRECTIONS.filter(
        direction => field.value.includes(direction) !== (direction === toggled),
      ),
    );
  }

  return (
    <ChipField role="group" label={t('wind.goodWinds')}>
      {WIND_DIRECTIONS.map(direction => (
        <Chip
          key={direction}
          role="checkbox"
          label={direction}
          columnCount={4}
          isSelected={field.value.includes(direction)}
          onPress={() => toggleDirection(direction)}
        />
      ))}
    </ChipField>
  );
}
