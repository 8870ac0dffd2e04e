import type { Coordinate } from '../utils/geodesy';
import type { Place } from './place';

/** What the map's one bottom card shows. */
export type MapSelection =
  | { kind: 'point'; id: string }
  | { kind: 'area'; id: string }
  | { kind: 'route'; id: string }
  | { kind: 'place'; coordinate: Coordinate; place?: Place }
  | { kind: 'recording' }
  /** `id` is the hunter's user id. */
  | { kind: 'buddy' | 'sos'; id: string }
  | { kind: 'buddyCluster'; userIds: string[] }
  | { kind: 'ruler' }
  | { kind: 'wind' };
