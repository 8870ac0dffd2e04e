import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PointFormValues } from '../../domain/pointForm';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';
import { Column, Row } from '../common/Stack';
import { CategoryChips } from './CategoryChips';

export function PointFields({ control }: { control: Control<PointFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field: category } = useController({ control, name: 'category' });
  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} selectTextOnFocus />
      <Column gap="xs">
        <AppText variant="labelStrong" color="onSurfaceVariant">
          {t('points.form.category')}
        </AppText>
        <Row role="radiogroup" aria-label={t('points.form.category')} style={styles.categories}>
          <CategoryChips value={category.value} onChange={category.onChange} />
        </Row>
      </Column>
      <FormTextField
        control={control}
        name="coordinates"
        label={t('points.form.coordinates')}
        autoCorrect={false}
        autoCapitalize="characters"
      />
      <FormTextField control={control} name="notes" label={t('points.form.notes')} multiline />
    </>
  );
}

const styles = StyleSheet.create({ categories: { flexWrap: 'wrap', rowGap: 0 } });
