import { array, mixed, object, string, type InferType } from 'yup';
import { parseCoordinates } from './coordinateText/parseCoordinates';
import { nameSchema } from './name';
import { POINT_CATEGORIES, type PointCategory, type WindDirection } from './point';

/** Messages are i18n keys. */
export const pointFormSchema = object({
  name: nameSchema,
  category: mixed<PointCategory>().oneOf(POINT_CATEGORIES).required(),
  coordinates: string()
    .defined()
    .test((text, context) => {
      const result = parseCoordinates(text);
      return 'error' in result
        ? context.createError({ message: `coordinates.errors.${result.error}` })
        : true;
    }),
  preferredWindDirections: array(mixed<WindDirection>().required()).required(),
  notes: string().trim().defined(),
});

export type PointFormValues = InferType<typeof pointFormSchema>;
