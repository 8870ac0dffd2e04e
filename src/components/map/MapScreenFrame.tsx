import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import type { EdgePadding } from '../../interfaces/MapRenderer';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { MapChrome } from './MapChrome';
import { ScaleSubjectContext, type ScaleSubject } from './ScaleSubjectContext';

interface Props {
  title: string;
  /** Shown below the title bar. */
  banner?: ReactNode;
  /** Covers the title and takes no room, so that it changes no padding. */
  error?: string;
  controls?: ReactNode;
  card: ReactNode;
  onPaddingChange?(padding: EdgePadding): void;
  /** The screen's BaseMap. */
  children: ReactNode;
}

/** The frame of a screen above the tabs that has a map of its own. */
export function MapScreenFrame({
  title,
  banner,
  error,
  children,
  ...chromeProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [scaleSubject, setScaleSubject] = useState<ScaleSubject>();
  useAnnouncement(error);
  return (
    <View style={styles.screen}>
      <ScaleSubjectContext value={setScaleSubject}>{children}</ScaleSubjectContext>
      <MapChrome
        {...chromeProps}
        isMainMap={false}
        scaleSubject={scaleSubject}
        insets={useSafeAreaInsets()}
        status={banner}
        header={
          <Row gap="xs" style={styles.titleBar}>
            {error && (
              <View role="alert" accessible style={styles.error}>
                <AppText variant="labelStrong" color="error" maxFontSizeMultiplier={1.15}>
                  {error}
                </AppText>
              </View>
            )}
            <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
            <AppText
              role="heading"
              variant="subheading"
              numberOfLines={1}
              style={[styles.title, !!error && styles.coveredTitle]}
            >
              {title}
            </AppText>
          </Row>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  titleBar: {
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  title: { flex: 1 },
  coveredTitle: { opacity: 0 },
  error: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    minHeight: '100%',
    justifyContent: 'center',
    paddingLeft: TOUCH_TARGET_SIZE + SPACING.sm,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.errorContainer,
  },
}));
