import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Group } from '../../domain/buddies/group';
import { useAppStore } from '../../hooks/useAppStore';
import { useBuddies } from '../../hooks/useBuddies';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useServerNowMs } from '../../hooks/useServerNowMs';
import { createThemedStyles } from '../../hooks/useTheme';
import { SPACING } from '../../styles/theme';
import { SECOND_MS } from '../../utils/formatTime';
import { AccountBanner } from '../account/AccountBanner';
import { AppText } from '../common/AppText';
import { NoticeSlot } from '../common/NoticeSlot';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { ReturnRow } from '../rollCall/ReturnRow';
import { StandRow } from '../rollCall/StandRow';
import { SosHoldButton } from '../sos/SosHoldButton';
import { useSosTrigger } from '../sos/useSosTrigger';
import { BuddyList } from './BuddyList';
import { ConnectionBanner } from './ConnectionBanner';
import { GroupLinks } from './GroupLinks';
import { HideCard } from './HideCard';
import { StartSharingButton } from './StartSharingButton';

/** With more buddies than this, their rows would push the hunter's own roll call out of view. */
const MAX_LEADING_BUDDY_COUNT = 3;

export function GroupView({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLandscapePhone = useIsLandscapePhone();
  const isWideLayout = useIsWideLayout();
  const hasSharingGroup = useAppStore('sharing', state => state.sharingGroupId !== null);
  const { sosHandlers, sosDialog } = useSosTrigger(() => navigation.navigate('Sos'));
  const deadlineMs = useAppStore('ownReturn', state => state.deadlineMs);
  const nowMs = useServerNowMs(15 * SECOND_MS);
  const isOverdue = deadlineMs !== null && deadlineMs <= nowMs;
  const isListLeading = useBuddies().length <= MAX_LEADING_BUDDY_COUNT && !isOverdue;

  const sosButton = (
    <Column gap="xs">
      <SosHoldButton label={t('sos.hold')} {...sosHandlers} />
      <AppText variant="caption" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.15}>
        {t('sos.disclaimer')}
      </AppText>
    </Column>
  );
  const hasTwoColumns = isLandscapePhone && !isWideLayout;
  // Beside the map, which has an SOS button of its own, a short panel needs its height for the list.
  const isSosScrolled = isLandscapePhone && isWideLayout;
  return (
    <View style={[styles.fill, hasTwoColumns && styles.columns]}>
      {hasTwoColumns && (
        <View style={styles.fill}>
          <ScrollView contentContainerStyle={styles.content}>
            <HideCard />
          </ScrollView>
          <View style={styles.footer}>{sosButton}</View>
        </View>
      )}
      <View style={hasTwoColumns ? styles.secondColumn : styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, hasTwoColumns && styles.secondColumnContent]}
        >
          {!hasTwoColumns && <HideCard />}
          {!hasSharingGroup && <StartSharingButton />}
          <ConnectionBanner />
          <AccountBanner />
          {isListLeading && <BuddyList group={group} />}
          <Section>
            <ReturnRow />
            <StandRow />
          </Section>
          {!isListLeading && <BuddyList group={group} />}
          {isSosScrolled && sosButton}
          <GroupLinks groupId={group.id} />
        </ScrollView>
        <NoticeSlot style={hasTwoColumns && styles.secondColumnContent} />
      </View>
      {!isLandscapePhone && <View style={[styles.footer, styles.divider]}>{sosButton}</View>}
      {sosDialog}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  secondColumn: { width: '54%' },
  secondColumnContent: { paddingLeft: 0 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  divider: { borderTopWidth: 1, borderColor: colors.divider },
}));
