import { object, string } from 'yup';

const MAX_RANGE = 5000;

/** Reads "1,200", "87.5" and "312°". Other text gives NaN. */
export function parseTypedNumber(text: string): number {
  const digits = text.trim().replace(/°$/, '');
  return /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(digits) ? Number(digits.replaceAll(',', '')) : NaN;
}

/** The range is in yards or meters, by the units setting. Messages are i18n keys. */
export const projectionFormSchema = object({
  bearing: string()
    .defined()
    .test('bearing', 'compass.projection.bearingInvalid', text => parseTypedNumber(text) <= 360),
  range: string()
    .defined()
    .test(
      'range',
      'compass.projection.rangeInvalid',
      text => parseTypedNumber(text) > 0 && parseTypedNumber(text) <= MAX_RANGE,
    ),
});
