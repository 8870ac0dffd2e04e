import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PointFormValues } from '../../domain/pointForm';
import { ChipField } from '../common/ChipField';
import { FormTextField } from '../common/FormTextField';
import { GoodWindsField } from '../wind/GoodWindsField';
import { CategoryChips } from './CategoryChips';

export function PointFields({ control }: { control: Control<PointFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field: category } = useController({ control, name: 'category' });
  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} selectTextOnFocus />
      <ChipField role="radiogroup" label={t('points.form.category')}>
        <CategoryChips columnCount={3} value={category.value} onChange={category.onChange} />
      </ChipField>
      {category.value === 'stand' && <GoodWindsField control={control} />}
      <FormTextField
        control={control}
        name="coordinates"
        label={t('points.form.coordinates')}
        hint={t('coordinates.hint')}
        autoCorrect={false}
        autoCapitalize="characters"
      />
      <FormTextField control={control} name="notes" label={t('points.form.notes')} multiline />
    </>
  );
}
