import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';

export function ResultHeading({
  title,
  isBusy,
}: {
  title: string;
  isBusy?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={styles.heading}>
      <AppText role="heading" variant="labelStrong" color="onSurfaceVariant">
        {title}
      </AppText>
      {isBusy && (
        <ActivityIndicator aria-label={t('search.searching')} color={colors.primaryStrong} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 44, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
