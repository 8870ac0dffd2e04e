import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { SOS_TARGET_SIZE } from './SosHoldButton';

const APPEARANCES = {
  sos: { icon: 'alarm-light', color: 'onSos', fill: 'sos' },
  overdue: { icon: 'timer-alert-outline', color: 'onSafety', fill: 'safety' },
} as const;

interface Props {
  kind: keyof typeof APPEARANCES;
  title: string;
  details: string;
  onPress(): void;
  /** Adds a button that collapses the banner. */
  onCollapse?(): void;
}

export function AlertBanner({ kind, title, details, onPress, onCollapse }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(title);
  const isShortLayout = useIsShortLayout();
  const { icon, color, fill } = APPEARANCES[kind];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Touchable
        onPress={onPress}
        style={[
          styles.content,
          isShortLayout && styles.compactContent,
          onCollapse && styles.collapsibleContent,
        ]}
      >
        {!(isShortLayout && onCollapse) && <Icon name={icon} size={28} color={color} />}
        <Column isFlexible>
          <AppText
            variant={isShortLayout ? 'button' : 'subheading'}
            color={color}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          <AppText
            variant={isShortLayout ? 'captionStrong' : 'label'}
            color={color}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {details}
          </AppText>
        </Column>
        {!isShortLayout && !onCollapse && <Icon name="chevron-right" color={color} />}
      </Touchable>
      {onCollapse && (
        <IconButton
          icon="chevron-up"
          color={color}
          label={t('map.collapseAlert')}
          onPress={onCollapse}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card },
  content: {
    flex: 1,
    minHeight: SOS_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compactContent: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  collapsibleContent: { paddingRight: 0 },
});
