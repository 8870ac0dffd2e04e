import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findFittingMaxZoom, type ChartRefusal } from '../../domain/chartPlan';
import type { ChartPlan } from '../../domain/chartRegion';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../common/Banner';
import { describeRefusal } from './describeRefusal';

interface Props {
  refusal: ChartRefusal | null;
  plan: ChartPlan;
  onChange(changes: { maxZoom: number }): void;
}

/** It takes no room in the layout: otherwise it would resize the very rectangle that it describes. */
export function ChartRefusalBanner({ refusal, plan, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const maxZoom = refusal === 'tooManyTiles' ? findFittingMaxZoom(plan) : undefined;
  return (
    <View>
      {refusal && (
        <View style={styles.banner}>
          <Banner
            isFloating
            tone="error"
            icon={refusal === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
            message={describeRefusal(refusal, plan, units)}
            action={
              maxZoom === undefined
                ? undefined
                : {
                    label: t('charts.refusals.useZoom', { maxZoom }),
                    onPress: () => onChange({ maxZoom }),
                  }
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { position: 'absolute', top: 0, left: 0, right: 0 } });
