/** What the map's one bottom card shows. */
export type MapSelection =
  | { kind: 'point'; id: string }
  | { kind: 'area'; id: string }
  | { kind: 'route'; id: string }
  | { kind: 'recording' }
  | { kind: 'ruler' }
  | { kind: 'wind' };
