import type { ReactElement } from 'react';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { FLOATING_SHADOW, FORM_MAX_WIDTH, RADII, SPACING } from '../../styles/theme';
import { preventOrphanWord } from '../../utils/lineBreaks';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideInView } from './SlideInView';

export function NoticeBar({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  // An inverted bar would be the brightest area of a dark screen.
  const contentColor = useTheme().name === 'light' ? 'surface' : 'onSurface';
  const isShortLayout = useIsShortLayout();
  return (
    <SlideInView role="alert" style={[styles.bar, isShortLayout && styles.compactBar]}>
      {!isShortLayout && <Icon name="information-outline" size={20} color={contentColor} />}
      <AppText
        variant="labelStrong"
        color={contentColor}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {preventOrphanWord(text)}
      </AppText>
    </SlideInView>
  );
}

const useStyles = createThemedStyles(({ colors, name }) => ({
  bar: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: name === 'light' ? colors.onSurface : colors.outline,
    backgroundColor: name === 'light' ? colors.onSurface : colors.surfaceVariant,
    boxShadow: FLOATING_SHADOW,
  },
  compactBar: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
}));
