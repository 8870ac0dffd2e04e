import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { parseCoordinates } from '../domain/coordinateText/parseCoordinates';
import type { Point, PointDraft } from '../domain/point';
import { pointFormSchema, type PointFormValues } from '../domain/pointForm';
import { useStores } from './useAppStore';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

type PointFormParameters = ReactNavigation.RootParamList['PointForm'];

interface PointForm {
  control: Control<PointFormValues>;
  hasChanges: boolean;
  /** Validates and saves. `onSaved` is not called when either fails. */
  submitForm(onSaved: (point: Point) => void): void;
}

function createInitialDraft(parameters: PointFormParameters): PointDraft {
  if ('point' in parameters) {
    return parameters.point;
  }
  const { coordinate, name = '', elevationM = null } = parameters;
  return {
    lat: coordinate.lat,
    lon: coordinate.lon,
    name,
    elevationM,
    category: 'other',
    notes: null,
    preferredWindDirections: [],
  };
}

export function usePointForm(parameters: PointFormParameters): PointForm {
  const { device, generateId } = useServices();
  const { points } = useStores();
  const { formatCoordinates } = useFormatters();
  // A fixed id makes a double tap on Save harmless.
  const [pointId] = useState(() => ('point' in parameters ? parameters.point.id : generateId()));
  const [initialDraft] = useState(() => createInitialDraft(parameters));
  const [initialCoordinates] = useState(() => formatCoordinates(initialDraft));
  const { control, formState, handleSubmit } = useForm<PointFormValues>({
    resolver: yupResolver(pointFormSchema),
    defaultValues: {
      name: initialDraft.name,
      category: initialDraft.category,
      coordinates: initialCoordinates,
      preferredWindDirections: initialDraft.preferredWindDirections,
      notes: initialDraft.notes ?? '',
    },
  });

  function submitForm(onSaved: (point: Point) => void): void {
    void handleSubmit(({ coordinates, notes, ...values }) => {
      // Untouched text is rounded, so it does not replace the exact position.
      const movedPosition =
        coordinates === initialCoordinates
          ? null
          : { ...parseCoordinates(coordinates), elevationM: null };
      const point = points
        .getState()
        .savePoint({ ...initialDraft, ...values, ...movedPosition, notes: notes || null }, pointId);
      if (point) {
        device.vibrate();
        onSaved(point);
      }
    })();
  }

  return { control, hasChanges: formState.isDirty, submitForm };
}
