import { splitSearchWords, type Place, type RegionPlace } from '../domain/place';
import type { Database } from '../interfaces/Database';
import { toRadians, type Coordinate } from '../utils/geodesy';
import { runInTransaction } from './runInTransaction';

const RESULT_LIMIT = 20;
const MAX_WORD_COUNT = 12;
const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 30;

export function listRegionIdsWithPlaces(database: Database): string[] {
  return database
    .selectRows<{ regionId: string }>('SELECT regionId FROM region_place_downloads')
    .map(({ regionId }) => regionId);
}

export function saveRegionPlaces(
  database: Database,
  regionId: string,
  places: RegionPlace[],
): void {
  runInTransaction(database, () => {
    database.runStatement('INSERT INTO region_place_downloads VALUES (?)', [regionId]);
    database.runStatement(
      `INSERT INTO region_places
       SELECT ?, value ->> 'name', value ->> 'searchTerms', value ->> 'featureClass',
         value ->> 'county', value ->> 'state', value ->> 'stateCode', value ->> 'lat', value ->> 'lon'
       FROM json_each(?)`,
      [regionId, JSON.stringify(places)],
    );
  });
}

/** GLOB patterns for `word` with one letter wrong, missing, added or transposed. */
function listTypoPatterns(word: string): string[] {
  if (word.length < MIN_CORRECTABLE_LENGTH || word.length > MAX_CORRECTABLE_LENGTH) {
    return [word];
  }
  return [...word].flatMap((letter, index) => {
    const [head, tail] = [word.slice(0, index), word.slice(index + 1)];
    const transposed = tail.slice(0, 1) + letter + tail.slice(1);
    return [`?${tail}`, `?${letter}${tail}`, tail, transposed].map(rest => head + rest);
  });
}

/** A place matches when, for each list in `wordPatterns`, one of its terms starts with one pattern. */
function selectMatches(
  database: Database,
  wordPatterns: string[][],
  state: string,
  { lat, lon }: Coordinate,
): Place[] {
  const conditions = wordPatterns.map(
    patterns => `(${patterns.map(() => `' ' || searchTerms GLOB ?`).join(' OR ')})`,
  );
  const lonScale = Math.cos(toRadians(lat)) ** 2;
  return database.selectRows<Place>(
    `SELECT DISTINCT name, featureClass, county, state, lat, lon FROM region_places
     WHERE ${conditions.join(' AND ')} AND (stateCode = upper(?) OR state LIKE ? || '%')
     ORDER BY (lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ? LIMIT ${RESULT_LIMIT}`,
    [
      ...wordPatterns.flat().map(pattern => `* ${pattern}*`),
      ...[state, state, lat, lat, lon, lon, lonScale],
    ],
  );
}

function searchInState(
  database: Database,
  name: string,
  state: string,
  origin: Coordinate,
): Place[] {
  const words = splitSearchWords(name);
  if (words.length === 0 || words.length > MAX_WORD_COUNT) {
    return [];
  }
  const stateName = splitSearchWords(state).join(' ');
  const wordPatterns = words.map(word => [word]);
  const matches = selectMatches(database, wordPatterns, stateName, origin);
  return matches.length > 0
    ? matches
    : selectMatches(database, words.map(listTypoPatterns), stateName, origin);
}

/** Searches the names of all chart regions, nearest first. */
export function searchRegionPlaces(database: Database, text: string, origin: Coordinate): Place[] {
  const [, name = '', state = ''] = /^(.*),([^,]*)$/.exec(text) ?? [];
  const matches = searchInState(database, name, state, origin);
  return matches.length > 0 ? matches : searchInState(database, text, '', origin);
}
