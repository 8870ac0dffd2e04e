import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Area } from '../../domain/area';
import { createPresenceCheck } from '../../domain/areaPresence';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails, preventOrphanWord } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const STATUS_ICONS = {
  inside: 'check-circle',
  outside: 'map-marker-distance',
  uncertain: 'help-circle-outline',
  unknown: 'crosshairs-off',
} as const;

export function AreaPresenceLine({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const fix = useAppStore('location', state => (state.isFixStale ? null : state.fix));
  const checkPresence = useMemo(() => createPresenceCheck(area), [area]);
  const presence = fix && checkPresence(fix);
  const status = presence?.status ?? 'unknown';
  const color = status === 'inside' ? 'success' : 'onSurfaceVariant';
  const text = t(`areas.presence.${status}`, {
    distance: formatDistance(presence?.boundaryDistanceM ?? 0),
  });
  const phrases = text.split(' · ');
  return (
    <Row>
      <Icon name={STATUS_ICONS[status]} size={20} color={color} />
      <AppText variant="labelStrong" color={color} style={styles.text}>
        {phrases.length > 1 ? joinDetails(phrases) : preventOrphanWord(text)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
