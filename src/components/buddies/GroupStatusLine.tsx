import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MEMBER_COUNT } from '../../domain/buddies/group';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLive, useMembers } from '../../hooks/useBuddies';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

export function GroupStatusLine(): ReactElement {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const isShortLayout = useIsShortLayout();
  const count = useMembers().length;
  const status = useAppStore('connection', state =>
    state.status === 'live' && !isLive ? 'unreachable' : state.status,
  );
  const statusText = t(`buddies.statuses.${status}`);
  return (
    <Row gap="xs">
      <Icon
        name={isLive ? 'circle' : 'circle-outline'}
        size={10}
        color={isLive ? 'success' : 'onSurfaceVariant'}
      />
      <Column isFlexible>
        <AppText
          variant={isShortLayout ? 'caption' : 'label'}
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {count === 0 || !isLive
            ? statusText
            : t('buddies.statusLine', { status: statusText, count, max: MAX_MEMBER_COUNT })}
        </AppText>
      </Column>
    </Row>
  );
}
