import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const REMOVED = '[removed]';

const SENSITIVE_KEY_PATTERN =
  /^(lat|lon|lng|latitude|longitude|bbox|bounds|center|pts)$|coord|position|token|password|authorization|cookie|email|query/i;

const SENSITIVE_TEXT_PATTERNS = [
  // A URL or path that holds a tile address.
  /[^\s"']*\b\d+\/\d+\/\d+[^\s"']*/g,
  // A deep link, or the query of any URL: sign-in tokens, join codes, searches and routes.
  /ridgetine:\/\/\S+|\?[^\s"'=]+=[^\s"']*/g,
  // A bearer token, or a JSON Web Token by itself.
  /Bearer\s+\S+|eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  // An email address.
  /[\w.+-]+@[a-z][\w-]*\.[\w.-]+/gi,
  // Degrees with minutes and seconds.
  /\d+\s*°[\d\s.'"′″]*/g,
  // A decimal number that can be a latitude or a longitude.
  /-?\b\d{1,3}\.\d{2,}/g,
];

function scrubText(text: string): string {
  return SENSITIVE_TEXT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REMOVED),
    text,
  );
}

function scrubJsonValue(key: string, value: unknown): unknown {
  const isPossibleCoordinate =
    typeof value === 'number' && !Number.isInteger(value) && Math.abs(value) <= 180;
  if (isPossibleCoordinate || SENSITIVE_KEY_PATTERN.test(key)) {
    return REMOVED;
  }
  return typeof value === 'string' ? scrubText(value) : value;
}

function scrubDeeply<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value, scrubJsonValue));
}

export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  // A console breadcrumb holds the raw arguments of any library's log call.
  return breadcrumb.category === 'console' ? null : scrubDeeply(breadcrumb);
}

/** Stack frames, versions and device facts stay as they are, because symbolication needs them. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { message, logentry, extra, tags, breadcrumbs, exception } = event;
  return {
    ...event,
    ...scrubDeeply({ message, logentry, extra, tags }),
    request: undefined,
    user: undefined,
    breadcrumbs: breadcrumbs?.flatMap(breadcrumb => scrubBreadcrumb(breadcrumb) ?? []),
    exception: exception && {
      values: exception.values?.map(error => ({ ...error, value: scrubDeeply(error.value) })),
    },
  };
}
