import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TabScreen } from '../components/common/TabScreen';
import { RouteList } from '../components/routes/RouteList';
import { TrackList } from '../components/tracks/TrackList';
import { useOpenRouteBuilder } from '../hooks/useOpenRouteBuilder';
import { SPACING } from '../styles/theme';

const SEGMENTS = ['routes', 'tracks'] as const;

export function RoutesAndTracksScreen(): ReactElement {
  const { t } = useTranslation();
  const openRouteBuilder = useOpenRouteBuilder();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('routes');
  const title = t('common.tabs.RoutesAndTracks');
  return (
    <TabScreen
      title={title}
      action={
        segment === 'routes' && (
          <IconButton
            isOutlined
            icon="plus"
            label={t('routes.newRoute')}
            onPress={() => openRouteBuilder()}
          />
        )
      }
    >
      <View style={styles.segments}>
        <SegmentedControl
          label={title}
          options={SEGMENTS}
          value={segment}
          getOptionLabel={option => t(`routes.segments.${option}`)}
          onChange={option => setSegment(option)}
        />
      </View>
      {segment === 'routes' ? <RouteList /> : <TrackList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
