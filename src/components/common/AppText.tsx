import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { TYPOGRAPHY, type TextVariant } from '../../styles/theme';
import { preventSentenceOrphan } from '../../utils/lineBreaks';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {typeof children === 'string' ? preventSentenceOrphan(children) : children}
    </Text>
  );
}
