import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmergencyLinks } from '../../hooks/useEmergencyLinks';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { useEmergencyPosition } from './useEmergencyPosition';

export function EmergencyButtons(): ReactElement {
  const { t } = useTranslation();
  const { call911, sendText } = useEmergencyLinks();
  const position = useEmergencyPosition();
  return (
    <Row isWrapping>
      <Button isFlexible variant="danger" icon="phone" label={t('sos.call911')} onPress={call911} />
      <Button
        isFlexible
        variant="outlined"
        icon="message-text-outline"
        label={t('sos.sendText')}
        onPress={() => sendText(position)}
      />
    </Row>
  );
}
