import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clampDeadline } from '../../domain/buddies/rollCall';
import { useAppStore } from '../../hooks/useAppStore';
import { useServerNowMs } from '../../hooks/useServerNowMs';
import { selectVisibleGroupId } from '../../stores/buddies/sharingStore';
import { HOUR_MS, SECOND_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { DeadlineStepper } from './DeadlineStepper';

const DEFAULT_DURATION_MS = 4 * HOUR_MS;

export function DeadlineSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { clearDeadline, deadlineMs, groupId, setDeadline } = useAppStore(
    'ownReturn',
    state => state,
  );
  const isVisible = useAppStore('sharing', state => selectVisibleGroupId(state) === groupId);
  const nowMs = useServerNowMs(SECOND_MS);
  const [draftMs, setDraftMs] = useState(deadlineMs ?? nowMs + DEFAULT_DURATION_MS);
  // Clamped at each render, because the sheet can stay open until the draft has passed.
  const valueMs = clampDeadline(draftMs, nowMs);

  function removeDeadline(): void {
    clearDeadline();
    onClose();
  }

  return (
    <Sheet isPadded title={t('rollCall.picker.title')} onClose={onClose}>
      <DeadlineStepper valueMs={valueMs} nowMs={nowMs} onChange={setDraftMs} />
      <AppText variant="label" color="onSurfaceVariant">
        {t('rollCall.picker.hint')}
      </AppText>
      {!isVisible && (
        <Banner icon="eye-off-outline" tone="safety" message={t('rollCall.picker.positionHint')} />
      )}
      <Column gap="sm">
        <Button
          icon="timer-outline"
          label={t('rollCall.picker.confirm')}
          onPress={() => setDeadline(valueMs) && onClose()}
        />
        {deadlineMs !== null && (
          <Button variant="text" label={t('rollCall.picker.clear')} onPress={removeDeadline} />
        )}
      </Column>
    </Sheet>
  );
}
