import { string } from 'yup';

export const MAX_NAME_LENGTH = 60;

/** The name of a point, route, track, area or chart. Messages are i18n keys. */
export const nameSchema = string()
  .trim()
  .required('validation.nameRequired')
  .max(MAX_NAME_LENGTH, 'validation.nameTooLong');
