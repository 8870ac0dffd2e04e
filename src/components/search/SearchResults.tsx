import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isPartialCoordinate,
  parseCoordinates,
} from '../../domain/coordinateText/parseCoordinates';
import { useAppStore } from '../../hooks/useAppStore';
import { useListOrigin } from '../../hooks/useListOrigin';
import { useOwnItemSearch } from '../../hooks/useOwnItemSearch';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { formatInteger } from '../../utils/formatDistance';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { CoordinateResults } from './CoordinateResults';
import { OwnItemRow } from './OwnItemRow';
import { PlaceResults } from './PlaceResults';
import { ResultHeading } from './ResultHeading';

/** More of the user's own items than this would push the places out of view. */
const COLLAPSED_ITEM_COUNT = 4;

export function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const position = useListOrigin();
  const mapCenter = useAppStore('map', state => state.camera.center);
  const origin = position ?? mapCenter;
  const [expandedText, setExpandedText] = useState<string | null>(null);

  const coordinates = useMemo(() => parseCoordinates(text), [text]);
  const isUnrecognized = 'error' in coordinates && coordinates.error === 'unrecognized';
  const isName = isUnrecognized && !isPartialCoordinate(text);
  const placeSearch = usePlaceSearch(isName ? text : null, origin);
  const ownItems = useOwnItemSearch(text, origin);

  if (text === '') {
    return <EmptyState icon="magnify" title={t('search.introTitle')} message={t('search.intro')} />;
  }
  const hasOwnItems = ownItems.length > 0;
  const shownItems = expandedText === text ? ownItems : ownItems.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <CardList
      data={shownItems.map(item => ({ id: item.record.id, item }))}
      renderItem={({ item: { item } }) => <OwnItemRow item={item} position={position} />}
      ListHeaderComponent={
        <>
          {!isName && !(isUnrecognized && hasOwnItems) && (
            <CoordinateResults result={coordinates} position={position} />
          )}
          {hasOwnItems && <ResultHeading title={t('search.ownItems')} />}
        </>
      }
      ListFooterComponent={
        <>
          {shownItems.length < ownItems.length && (
            <Button
              variant="text"
              label={t('search.showAll', { number: formatInteger(ownItems.length) })}
              onPress={() => setExpandedText(text)}
            />
          )}
          {isName && (
            <PlaceResults
              search={placeSearch}
              origin={origin}
              isFromMapCenter={position === null}
              hasOtherResults={hasOwnItems}
            />
          )}
        </>
      }
    />
  );
}
