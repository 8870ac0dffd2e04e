import { useEffect, useEffectEvent, useState } from 'react';
import { sortEqualNamesByDistance, type Place } from '../domain/place';
import { createApiClient } from '../lib/apiClient';
import { fetchPlaces } from '../lib/fetchPlaces';
import { searchRegionPlaces } from '../offline/placeRepository';
import type { Coordinate } from '../utils/geodesy';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

const DEBOUNCE_MS = 250;

/** With `offline` and `unreachable`, the places are those of the downloaded charts. */
export type PlaceSearchStatus = 'loading' | 'done' | 'offline' | 'unreachable';

export interface PlaceSearch {
  status: PlaceSearchStatus;
  /** While loading, the places of the previous text. */
  places: Place[];
  retrySearch(): void;
}

type Answer = Omit<PlaceSearch, 'retrySearch'>;

/** Searches as `text` changes. Null turns the search off. */
export function usePlaceSearch(text: string | null, origin: Coordinate): PlaceSearch {
  const services = useServices();
  const isOnline = useAppStore('device', state => state.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [answer, setAnswer] = useState<(Answer & { requestKey: string }) | null>(null);
  const requestKey = JSON.stringify([text, isOnline, attemptCount]);

  // An effect event, so that walking does not repeat the search or reorder its results.
  const findPlaces = useEffectEvent(async (query: string): Promise<Answer> => {
    if (!isOnline) {
      return { status: 'offline', places: searchRegionPlaces(services.database, query, origin) };
    }
    try {
      const places = await fetchPlaces(createApiClient(services), query, origin);
      return { status: 'done', places: sortEqualNamesByDistance(places, origin) };
    } catch {
      return {
        status: 'unreachable',
        places: searchRegionPlaces(services.database, query, origin),
      };
    }
  });

  useEffect(() => {
    if (text === null) {
      return;
    }
    let isCurrent = true;
    const cancelSearch = services.clock.startTimeout(() => {
      void findPlaces(text).then(result => isCurrent && setAnswer({ ...result, requestKey }));
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      cancelSearch();
    };
  }, [requestKey, services, text]);

  if (text === null && answer !== null) {
    setAnswer(null);
  }
  const pendingStatus = text === null ? 'done' : 'loading';
  return {
    status: answer?.requestKey === requestKey ? answer.status : pendingStatus,
    places: answer?.places ?? [],
    retrySearch: () => setAttemptCount(attemptCount + 1),
  };
}
