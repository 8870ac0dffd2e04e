import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '../../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, name: themeName } = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primaryStrong}
        keyboardAppearance={themeName === 'light' ? 'light' : 'dark'}
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.onSurface,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
