import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapControlButton } from './MapControlButton';
import { ToolsSheet } from './ToolsSheet';

export function ToolsControl(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MapControlButton
        icon="toolbox-outline"
        label={t('map.tools')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ToolsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
