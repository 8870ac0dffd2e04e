import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSharedLocation } from '../../domain/coordinateText/formatSharedLocation';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../styles/theme';
import type { Coordinate } from '../../utils/geodesy';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';

interface Props {
  coordinate: Coordinate;
  name?: string;
  elevationM?: number | null;
}

/** A map card's coordinates, with the button that shares them as text. */
export function CoordinatesRow({ coordinate, name, elevationM = null }: Props): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const showNotice = useAppStore('notices', state => state.showNotice);
  const { formatCoordinates, formatHeight } = useFormatters();
  const text = formatCoordinates(coordinate);

  function shareLocation(): void {
    links
      .shareText(formatSharedLocation(name, text, coordinate))
      .catch(() => showNotice(t('coordinates.shareFailed')));
  }

  return (
    <Row style={styles.row}>
      <AppText variant="label" color="onSurfaceVariant" selectable style={styles.text}>
        {elevationM === null ? text : `${text} · ${formatHeight(elevationM)}`}
      </AppText>
      <IconButton
        icon="share-variant-outline"
        color="primaryStrong"
        label={t('coordinates.share')}
        onPress={shareLocation}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  text: { flex: 1 },
});
