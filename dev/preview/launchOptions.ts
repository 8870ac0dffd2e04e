export type Scenario = 'demo' | 'fresh' | 'subscriber';

/** The query parameters of `app.html`. */
export interface LaunchOptions {
  /** How a phone with no saved state is set up. The default is `demo`. */
  scenario?: Scenario;
  /** The test account that the scenario signs in to. */
  email?: string;
  apiUrl?: string;
  fontScale?: number;
  insetTopPx?: number;
  insetBottomPx?: number;
}

export function formatAppPath(options: LaunchOptions): string {
  const entries = Object.entries(options).filter(([, value]) => value !== undefined);
  return `/app.html?${new URLSearchParams(entries)}`;
}

export function parseLaunchOptions(search: string): LaunchOptions {
  const parameters = Object.fromEntries(new URLSearchParams(search));
  return {
    ...parameters,
    fontScale: Number(parameters.fontScale ?? 1),
    insetTopPx: Number(parameters.insetTopPx ?? 0),
    insetBottomPx: Number(parameters.insetBottomPx ?? 0),
  };
}
