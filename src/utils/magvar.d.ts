declare module 'magvar' {
  /** Declination in degrees, east positive. `when` is a date or a decimal year. */
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date | number): number;
}
