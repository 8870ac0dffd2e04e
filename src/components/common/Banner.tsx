import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/theme';
import { preventOrphanWord } from '../../utils/lineBreaks';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

type BannerTone = 'neutral' | 'info' | 'safety' | 'error';

const TONE_COLORS: Record<BannerTone, { fill: ColorToken; accent: ColorToken }> = {
  neutral: { fill: 'surface', accent: 'primaryStrong' },
  info: { fill: 'primaryContainer', accent: 'primaryStrong' },
  safety: { fill: 'safetyContainer', accent: 'safetyStrong' },
  error: { fill: 'errorContainer', accent: 'error' },
};

/** The action wraps below a message that it would leave narrower than this. */
const MIN_MESSAGE_WIDTH = 160;
/** Spans any map that is too narrow for a side panel. */
const MAX_FLOATING_WIDTH = 616;

interface Props {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: BannerTone;
  action?: { label: string; onPress(): void };
  /** Adds the shadow that it needs over the map. */
  isFloating?: boolean;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'info',
  action,
  isFloating,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, accent } = TONE_COLORS[tone];
  // The other banners are a screen's own content, which is read in its order.
  useAnnouncement(tone === 'error' || isFloating ? (title ?? message) : null);
  return (
    <Row
      gap="md"
      style={[
        styles.banner,
        { backgroundColor: colors[fill] },
        isFloating && styles.floating,
        !isFloating && tone === 'neutral' && { borderWidth: 1, borderColor: colors.divider },
      ]}
    >
      <Icon name={icon} color={accent} />
      <View style={[styles.body, !!message && styles.wrappingBody]}>
        <Column
          style={[
            isFloating && !(title && message) ? styles.floatingText : styles.text,
            message ? styles.wrappingText : styles.fill,
          ]}
        >
          {title && <AppText variant="labelStrong">{preventOrphanWord(title)}</AppText>}
          {message && (
            <AppText variant="label" color={title ? 'onSurfaceVariant' : 'onSurface'}>
              {preventOrphanWord(message)}
            </AppText>
          )}
        </Column>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, !message && styles.narrowAction]}
          >
            <AppText variant="labelStrong" color={accent} isCentered>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
  floating: { maxWidth: MAX_FLOATING_WIDTH, boxShadow: FLOATING_SHADOW },
  floatingText: { paddingVertical: SPACING.sm },
  text: { paddingVertical: SPACING.md },
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  wrappingBody: { flexWrap: 'wrap' },
  wrappingText: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_MESSAGE_WIDTH },
  action: { minHeight: 48, minWidth: 48, justifyContent: 'center' },
  narrowAction: { maxWidth: 96 },
});
