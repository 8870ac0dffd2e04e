import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { FormTextField } from '../components/common/FormTextField';
import { StackScreen } from '../components/common/StackScreen';
import { CompassReadingButton } from '../components/compass/CompassReadingButton';
import { parseTypedNumber, projectionFormSchema } from '../domain/projectionForm';
import { useAppStore } from '../hooks/useAppStore';
import { useGpsFix } from '../hooks/useGpsFix';
import { useLocationStatus } from '../hooks/useLocationStatus';
import { useNorthOffsetDeg } from '../hooks/useNorthOffsetDeg';
import { roundBearing } from '../utils/formatBearing';
import { toMeters } from '../utils/formatDistance';
import { formatClockTime } from '../utils/formatTime';
import { projectCoordinate } from '../utils/geodesy';

export function ProjectPointScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readGpsFix = useGpsFix();
  const { northReference, units } = useAppStore('settings', state => state.settings);
  const northOffsetDeg = useNorthOffsetDeg();
  const hasPosition = useLocationStatus() === 'ready';
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(projectionFormSchema),
    defaultValues: { bearing: '', range: '' },
  });

  const submitForm = handleSubmit(({ bearing, range }) => {
    const fix = readGpsFix();
    if (fix) {
      navigation.navigate('PointForm', {
        coordinate: projectCoordinate(
          fix,
          parseTypedNumber(bearing) + northOffsetDeg,
          toMeters(parseTypedNumber(range), units),
        ),
        name: t('compass.projection.pointName', { time: formatClockTime(fix.timeMs) }),
      });
    }
  });

  return (
    <StackScreen
      title={t('compass.projection.title')}
      footer={
        <Button
          icon="map-marker-plus-outline"
          label={t('compass.projection.submit')}
          isDisabled={!hasPosition}
          onPress={submitForm}
        />
      }
    >
      {!hasPosition && (
        <Banner icon="crosshairs-question" message={t('compass.projection.needsPosition')} />
      )}
      <AppText color="onSurfaceVariant">{t('compass.projection.introduction')}</AppText>
      <FormTextField
        control={control}
        name="bearing"
        inputMode="numeric"
        label={t(`compass.projection.bearing.${northReference}`)}
      />
      <CompassReadingButton
        onRead={bearingDeg =>
          setValue('bearing', String(roundBearing(bearingDeg - northOffsetDeg)), {
            shouldValidate: true,
          })
        }
      />
      <FormTextField
        control={control}
        name="range"
        inputMode="numeric"
        label={t(`compass.projection.range.${units}`)}
      />
    </StackScreen>
  );
}
