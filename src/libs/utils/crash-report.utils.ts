const REDACTED = '[redacted]';

const SENSITIVE_KEY_PATTERN =
  /e-?mail|postcode|token|authorization|cookie|password|receipt|latitude|longitude|^(lat|lng|coords|location)$|query/i;

const SENSITIVE_TEXT_PATTERNS = [
  // Email address, plain or URL-encoded.
  /[^\s"'<>@=/]{1,64}(@|%40)[\w-]+(\.[\w-]+)+/g,
  /\bBearer\s+[^\s"']+/gi,
  // A sensitive field inside JSON text or a query string.
  /\b(token|receipt|postcode|lat|lng|latitude|longitude)\\?"?\s*[:=]\s*(\\?"[^"]*"|[^\s,&}]+)/gi,
  // UK postcode.
  /\b[A-Z]{1,2}\d[A-Z\d]?(\s|\+|%20)?\d[A-Z]{2}\b/gi,
  // Coordinate. Amounts have at most two decimal places, so they are kept.
  /-?\b\d{1,3}\.\d{3,}\b/g,
];

/** Event fields that the SDK fills with build metadata and Sentry needs intact. */
const METADATA_KEYS = new Set([
  'debug_meta',
  'dist',
  'event_id',
  'release',
  'sdk',
  'stacktrace',
]);

const scrubText = (text: string): string =>
  SENSITIVE_TEXT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    text,
  );

const scrubValue = (value: unknown, ancestors: readonly object[]): unknown => {
  if (typeof value === 'string') {
    return scrubText(value);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (ancestors.includes(value)) {
    return '[circular]';
  }
  return Array.isArray(value)
    ? value.map(item => scrubValue(item, [...ancestors, value]))
    : scrubFields(value, ancestors);
};

const scrubFields = (
  fields: object,
  ancestors: readonly object[] = [],
): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => {
      if (METADATA_KEYS.has(key)) {
        return [key, value];
      }
      return SENSITIVE_KEY_PATTERN.test(key)
        ? [key, REDACTED]
        : [key, scrubValue(value, [...ancestors, fields])];
    }),
  );

/** Returns a copy of a Sentry breadcrumb without emails, postcodes, coordinates or tokens. */
export const scrubBreadcrumb = <Breadcrumb extends object>(
  breadcrumb: Breadcrumb,
): Breadcrumb => ({ ...breadcrumb, ...scrubFields(breadcrumb) });

/** Like `scrubBreadcrumb` for a Sentry event, which also loses its user and request. */
export const scrubEvent = <Event extends object>(event: Event): Event => ({
  ...event,
  ...scrubFields(event),
  user: undefined,
  request: undefined,
});
