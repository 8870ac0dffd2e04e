import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BASE_LAYERS, type BaseLayer } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppStore';
import { useSubscriberGate } from '../../hooks/useSubscriberGate';
import { useVisibleBaseLayer } from '../../hooks/useVisibleBaseLayer';
import { ChartsRow } from '../charts/ChartsRow';
import { Icon, type IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const LAYER_ICONS: Record<BaseLayer, IconName> = {
  topo: 'terrain',
  satellite: 'satellite-variant',
  hybrid: 'earth',
  road: 'road-variant',
};

export function LayerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const runAsSubscriber = useSubscriberGate();
  const visibleLayer = useVisibleBaseLayer();
  const isSubscriber = useAppStore('entitlement', state => state.isSubscriber);
  const updateSettings = useAppStore('settings', state => state.updateSettings);

  function selectLayer(baseLayer: BaseLayer): void {
    onClose();
    if (baseLayer === 'topo') {
      runAsSubscriber(() => updateSettings({ baseLayer }));
    } else {
      updateSettings({ baseLayer });
    }
  }

  return (
    <Sheet title={t('map.layers')} onClose={onClose}>
      {BASE_LAYERS.map(layer => {
        const isLocked = layer === 'topo' && !isSubscriber;
        const isSelected = layer === visibleLayer;
        const radioIcon = isSelected ? 'radiobox-marked' : 'radiobox-blank';
        return (
          <ListRow
            key={layer}
            role="radio"
            aria-checked={isSelected}
            title={t(`map.layerNames.${layer}`)}
            subtitle={isLocked ? t('common.subscriberOnly') : t(`map.layerDescriptions.${layer}`)}
            leading={<IconBadge icon={LAYER_ICONS[layer]} />}
            trailing={
              <Icon
                name={isLocked ? 'lock-outline' : radioIcon}
                color={isSelected ? 'primaryStrong' : 'outline'}
              />
            }
            onPress={() => selectLayer(layer)}
          />
        );
      })}
      <ChartsRow hasBadge onOpen={onClose} />
    </Sheet>
  );
}
