import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteBuilder } from '../../../hooks/useRouteBuilder';
import { useShowRoute } from '../../../hooks/useShowRoute';
import { useStartNavigation } from '../../../hooks/useStartNavigation';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { IconButton } from '../../common/IconButton';
import { NameDialog } from '../../common/NameDialog';
import { Row } from '../../common/Stack';
import { MapCard, MapCardHeader } from '../../map/MapCard';
import { RouteFigures } from '../RouteFigures';

export function BuilderCard({
  builder,
  onSaved,
}: {
  builder: RouteBuilder;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { canNavigate, startNavigation } = useStartNavigation();
  const showRoute = useShowRoute();
  const [isRenaming, setIsRenaming] = useState(false);
  const { draft, legs, name } = builder;
  const isSnapping = legs.some(leg => leg.isPending);
  const canSave = legs.length > 0 && !isSnapping;

  function saveRoute(continueWith: (routeId: string) => void): void {
    const routeId = builder.saveRoute();
    if (routeId) {
      onSaved();
      continueWith(routeId);
    }
  }

  function renameDraft(newName: string): boolean {
    builder.setName(newName);
    return true;
  }

  const snappingStatus = t(isSnapping ? 'routes.builder.snapping' : 'routes.trailCredit');
  return (
    <MapCard>
      <MapCardHeader
        title={name}
        subtitle={draft.snapped ? snappingStatus : t('routes.builder.straightLegs')}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={t('routes.renameTitle')}
            onPress={() => setIsRenaming(true)}
          />
        }
      />
      <RouteFigures distanceM={builder.distanceM}>
        <Chip
          role="checkbox"
          icon={draft.snapped ? 'check' : 'vector-line'}
          label={t('routes.builder.snapToTrail')}
          isSelected={draft.snapped}
          onPress={() => builder.editDraft({ type: 'setSnapped', snapped: !draft.snapped })}
        />
      </RouteFigures>
      <Row>
        <Button
          isFlexible
          variant="outlined"
          icon="check"
          label={t('common.save')}
          isDisabled={!canSave}
          onPress={() => saveRoute(showRoute)}
        />
        <Button
          isFlexible
          icon="near-me"
          label={t('routes.builder.start')}
          isDisabled={!canSave || !canNavigate}
          onPress={() => saveRoute(id => startNavigation({ type: 'route', id }))}
        />
      </Row>
      {isRenaming && (
        <NameDialog
          title={t('routes.renameTitle')}
          initialName={name}
          onSave={renameDraft}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </MapCard>
  );
}
