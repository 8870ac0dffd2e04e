import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatJoinCode, type Group } from '../../domain/buddies/group';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  group: Group;
  /** Shows the share icon without the code. */
  isCompact?: boolean;
}

export function JoinCodeButton({ group, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { crashReporter, links } = useServices();
  const code = formatJoinCode(group.joinCode);
  return (
    <Touchable
      aria-label={t('groups.shareCode', { code })}
      onPress={() =>
        links
          .shareText(t('groups.invitation', { name: group.name, code }))
          .catch(crashReporter.reportError)
      }
      style={styles.button}
    >
      {!isCompact && (
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.15} style={styles.code}>
          {code}
        </AppText>
      )}
      <Icon name="share-variant-outline" size={isCompact ? 22 : 18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  code: { letterSpacing: 0.8 },
}));
