import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { useVisibleBaseLayer } from '../../hooks/useVisibleBaseLayer';
import { FLOATING_SHADOW, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { getMetersPerPixel } from '../../utils/mercator';
import { getScaleBar } from '../../utils/scaleBar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Touchable } from '../common/Touchable';
import type { ScaleSubject } from './ScaleSubjectContext';

const MAX_BAR_WIDTH_PX = 64;

/** Without props it describes the main map. */
export function MapScale({ camera, baseLayer }: Partial<ScaleSubject>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useFormatters();
  const { credit } = useServices().config.tileSources;
  const visibleLayer = useVisibleBaseLayer();
  const metersPerPixel = useAppStore('map', state => getMetersPerPixel(camera ?? state.camera));
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  const provider = (baseLayer ?? visibleLayer) === 'road' ? 'road' : 'usgs';
  const { label, widthPx } = getScaleBar(metersPerPixel, MAX_BAR_WIDTH_PX, units);
  const text = `${label} · ${credit ?? t(`mapCredits.short.${provider}`)}`;
  const closeCredits = (): void => setAreCreditsOpen(false);

  return (
    <>
      <Touchable
        aria-label={t('mapCredits.scaleLabel', { text })}
        onPress={() => setAreCreditsOpen(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <View style={[styles.bar, { width: widthPx }]} />
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {text}
          </AppText>
        </View>
      </Touchable>
      {areCreditsOpen && (
        <Dialog
          title={t('mapCredits.title')}
          message={credit ?? t(`mapCredits.full.${provider}`)}
          buttons={<Button isFlexible label={t('common.done')} onPress={closeCredits} />}
          onClose={closeCredits}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET_SIZE, justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    // Opaque, so that a map label below it cannot mix with its text.
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  bar: { height: 7, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.onSurface },
}));
