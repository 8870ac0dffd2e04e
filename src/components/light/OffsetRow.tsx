import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShootingLightOffsets } from '../../domain/daylight';
import { useAppStore } from '../../hooks/useAppStore';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';

const STEP_MIN = 5;
const MAX_OFFSET_MIN = 90;

export function OffsetRow({
  offsetName,
}: {
  offsetName: keyof ShootingLightOffsets;
}): ReactElement {
  const { t } = useTranslation();
  const offsets = useAppStore('settings', state => state.settings.shootingLightOffsets);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const offsetMin = offsets[offsetName];
  const title = t(`light.offsets.${offsetName}.title`);

  function changeOffset(deltaMin: number): void {
    updateSettings({ shootingLightOffsets: { ...offsets, [offsetName]: offsetMin + deltaMin } });
  }

  return (
    <ListRow
      title={title}
      subtitle={t(`light.offsets.${offsetName}.${offsetMin === 0 ? 'zero' : 'offset'}`, {
        count: offsetMin,
      })}
      trailing={
        <Row>
          <IconButton
            isOutlined
            icon="minus"
            label={t('light.decrease', { title })}
            isDisabled={offsetMin === 0}
            onPress={() => changeOffset(-STEP_MIN)}
          />
          <IconButton
            isOutlined
            icon="plus"
            label={t('light.increase', { title })}
            isDisabled={offsetMin === MAX_OFFSET_MIN}
            onPress={() => changeOffset(STEP_MIN)}
          />
        </Row>
      }
    />
  );
}
