import { formatInteger, formatMeasurement, type Measurement } from './formatDistance';

/** Decimal units, as the phones' storage settings show them. */
export function measureBytes(bytes: number): Measurement {
  const [amount, unit] = bytes < 999.5e6 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return { value: amount < 9.95 ? amount.toFixed(1) : formatInteger(amount), unit };
}

export function formatBytes(bytes: number): string {
  return formatMeasurement(measureBytes(bytes));
}
