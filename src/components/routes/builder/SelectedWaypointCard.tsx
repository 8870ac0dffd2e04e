import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Row } from '../../common/Stack';
import { MapCard, MapCardHeader } from '../../map/MapCard';

interface Props {
  title: string;
  /** Appends the waypoint again, which closes a loop. */
  onAppend(): void;
  onRemove(): void;
  onClose(): void;
}

export function SelectedWaypointCard({ title, onAppend, onRemove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <MapCard>
      <MapCardHeader title={title} subtitle={t('routes.builder.moveHint')} onClose={onClose} />
      <Row isWrapping>
        <Button
          isFlexible
          variant="outlined"
          icon="trash-can-outline"
          label={t('routes.builder.remove')}
          onPress={onRemove}
        />
        <Button
          isFlexible
          variant="outlined"
          icon="arrow-u-left-top"
          label={t('routes.builder.appendAgain')}
          onPress={onAppend}
        />
      </Row>
    </MapCard>
  );
}
