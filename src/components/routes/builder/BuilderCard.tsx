import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTravelTimeMs } from '../../../domain/guidance/speed';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsShortLayout } from '../../../hooks/useIsShortLayout';
import type { RouteBuilder } from '../../../hooks/useRouteBuilder';
import { useShowRoute } from '../../../hooks/useShowRoute';
import { useStartNavigation } from '../../../hooks/useStartNavigation';
import { formatDuration } from '../../../utils/formatTime';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { IconButton } from '../../common/IconButton';
import { NameDialog } from '../../common/NameDialog';
import { Column, Row } from '../../common/Stack';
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
  const { formatDistance } = useFormatters();
  const isShortLayout = useIsShortLayout();
  const showRoute = useShowRoute();
  const [isRenaming, setIsRenaming] = useState(false);
  const { distanceM, draft, legs, name } = builder;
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
  const status = draft.snapped ? snappingStatus : t('routes.builder.straightLegs');
  const summary = t('routes.builder.summary', {
    length: formatDistance(distanceM),
    duration: formatDuration(getTravelTimeMs(distanceM)),
  });
  const snapChip = (
    <Chip
      role="checkbox"
      icon={draft.snapped ? 'check' : 'vector-line'}
      label={t('routes.builder.snapToTrail')}
      isSelected={draft.snapped}
      onPress={() => builder.editDraft({ type: 'setSnapped', snapped: !draft.snapped })}
    />
  );
  return (
    <>
      <MapCard
        actions={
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
        }
      >
        <MapCardHeader
          title={name}
          subtitle={isShortLayout ? summary : status}
          trailing={
            <IconButton
              icon="pencil-outline"
              label={t('routes.renameTitle')}
              onPress={() => setIsRenaming(true)}
            />
          }
        />
        {isShortLayout ? (
          <Row gap="md">
            {snapChip}
            <Column isFlexible>
              <AppText variant="caption" color="onSurfaceVariant">
                {status}
              </AppText>
            </Column>
          </Row>
        ) : (
          <RouteFigures distanceM={distanceM}>{snapChip}</RouteFigures>
        )}
      </MapCard>
      {isRenaming && (
        <NameDialog
          title={t('routes.renameTitle')}
          initialName={name}
          onSave={renameDraft}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
