import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  name: string;
  /** Opens the confirmation. */
  onDeleteRequest(): void;
  children: ReactNode;
}

/** In a recycling list, give it the item's id as its `key`, so that an open row does not pass to another item. */
export function SwipeToDelete({ name, onDeleteRequest, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeable = useRef<Swipeable>(null);
  const [isOpen, setIsOpen] = useState(false);

  function requestDeletion(): void {
    swipeable.current?.close();
    onDeleteRequest();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={t('common.deleteNamed', { name })}
          aria-hidden={!isOpen}
          focusable={isOpen}
          onPress={requestDeletion}
          style={styles.action}
        >
          <Icon name="trash-can-outline" color="onError" />
          <AppText variant="captionStrong" color="onError">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    width: 88,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.error,
  },
}));
