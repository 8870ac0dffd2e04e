import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { IconButton } from '../common/IconButton';

interface Expansion {
  isExpanded: boolean;
  setIsExpanded(isExpanded: boolean): void;
}

export const CardExpansionContext = createContext<Expansion>({
  isExpanded: true,
  setIsExpanded() {},
});

/** True in a short layout, until the user expands the enclosing `MapCard`. */
export function useIsCardCollapsed(): boolean {
  const { isExpanded } = useContext(CardExpansionContext);
  return useIsShortLayout() && !isExpanded;
}

/** A card's secondary content. The card must also render a `MapCardDetailsToggle`. */
export function MapCardDetails({ children }: { children: ReactNode }): ReactNode {
  return useIsCardCollapsed() ? null : children;
}

export function MapCardDetailsToggle(): ReactElement | null {
  const { t } = useTranslation();
  const { isExpanded, setIsExpanded } = useContext(CardExpansionContext);
  return useIsShortLayout() ? (
    <IconButton
      icon={isExpanded ? 'chevron-down' : 'chevron-up'}
      label={t(isExpanded ? 'map.hideDetails' : 'map.showDetails')}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  ) : null;
}
