import { array, mixed, object, string, type InferType } from 'yup';
import type { Coordinate } from '../utils/geodesy';
import { nameSchema } from './name';
import { POINT_CATEGORIES, type PointCategory, type WindDirection } from './point';

export function parseDecimalCoordinates(text: string): Coordinate {
  const [lat = NaN, lon = NaN] = text.split(',').map(parseFloat);
  return { lat, lon };
}

/** Messages are i18n keys. */
export const pointFormSchema = object({
  name: nameSchema,
  category: mixed<PointCategory>().oneOf(POINT_CATEGORIES).required(),
  coordinates: string()
    .required('validation.coordinatesInvalid')
    .test(
      'latitude',
      'validation.latitudeOutOfRange',
      text => Math.abs(parseDecimalCoordinates(text).lat) <= 90,
    )
    .test(
      'longitude',
      'validation.longitudeOutOfRange',
      text => Math.abs(parseDecimalCoordinates(text).lon) <= 180,
    ),
  preferredWindDirections: array(mixed<WindDirection>().required()).required(),
  notes: string().trim().defined(),
});

export type PointFormValues = InferType<typeof pointFormSchema>;
