import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuard {
  /** Render it in the screen. */
  discardDialog: ReactNode;
  /** Call it after saving, before leaving. */
  allowLeaving(): void;
}

/** Asks before a screen with unsaved changes closes. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) =>
    isLeavingAllowed.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    discardDialog: blockedAction && (
      <ConfirmDialog
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
