import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LayerSheet } from './LayerSheet';
import { MapControlButton } from './MapControlButton';

export function LayerControl(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MapControlButton
        icon="layers-outline"
        label={t('map.layers')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LayerSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
