import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
  /** An IconButton inside the field's right end. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, name: themeName } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <AppText variant="labelStrong" color="onSurfaceVariant" aria-hidden>
        {label}
      </AppText>
      <View>
        <TextInput
          aria-label={label}
          keyboardAppearance={themeName === 'light' ? 'light' : 'dark'}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primaryStrong}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            !!error && styles.invalid,
            !!trailing && styles.beforeTrailing,
            style,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? (
        <Row gap="xs" role="alert" accessible>
          <Icon name="alert-circle" size={16} color="error" />
          <AppText variant="label" color="error" style={styles.message}>
            {error}
          </AppText>
        </Row>
      ) : (
        hint && (
          <AppText variant="caption" color="onSurfaceVariant">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  focused: { borderWidth: 2, paddingHorizontal: SPACING.md + 1, borderColor: colors.primaryStrong },
  invalid: { borderColor: colors.error },
  beforeTrailing: { paddingRight: TOUCH_TARGET_SIZE },
  trailing: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
  message: { flexShrink: 1 },
}));
