import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatJoinCode, type Group } from '../../domain/buddies/group';
import { useBuddies, useMembers } from '../../hooks/useBuddies';
import { useListOrigin } from '../../hooks/useListOrigin';
import { useNowMs } from '../../hooks/useNowMs';
import { HOUR_MS, SECOND_MS } from '../../utils/formatTime';
import { Banner } from '../common/Banner';
import { Section } from '../common/Section';
import { RollCallSummary } from '../rollCall/RollCallSummary';
import { BuddyRow } from './BuddyRow';

/** In order of joining, so that no row moves under a finger. */
export function BuddyList({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const buddies = useBuddies();
  const isAlone = useMembers().length === 1;
  const origin = useListOrigin();
  const nowMs = useNowMs(useIsFocused() ? SECOND_MS : HOUR_MS);
  if (isAlone) {
    return (
      <Banner
        icon="account-plus-outline"
        tone="neutral"
        message={t('buddies.alone', { code: formatJoinCode(group.joinCode) })}
      />
    );
  }
  return buddies.length === 0 ? null : (
    <Section>
      <RollCallSummary />
      {buddies.map(buddy => (
        <BuddyRow key={buddy.userId} buddy={buddy} origin={origin} nowMs={nowMs} />
      ))}
    </Section>
  );
}
