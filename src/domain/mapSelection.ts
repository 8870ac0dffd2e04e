/** What the map's one bottom card shows. */
export type MapSelection =
  | { kind: 'point'; id: string }
  | { kind: 'area'; id: string }
  | { kind: 'route'; id: string }
  | { kind: 'recording' }
  /** `id` is the hunter's user id. */
  | { kind: 'buddy' | 'sos'; id: string }
  | { kind: 'ruler' }
  | { kind: 'wind' };
