import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { AlmanacCard } from '../components/light/AlmanacCard';
import { OffsetRow } from '../components/light/OffsetRow';
import { useCoarsePosition } from '../hooks/useCoarsePosition';
import { useShootingLight } from '../hooks/useShootingLight';
import { formatClockTime, formatDuration } from '../utils/formatTime';
import { preventLineBreaks } from '../utils/lineBreaks';

export function SunAndMoonScreen(): ReactElement {
  const { t } = useTranslation();
  const position = useCoarsePosition();
  const change = useShootingLight();
  return (
    <StackScreen title={t('light.title')}>
      {change && (
        <Banner
          icon="timer-sand"
          title={t(`light.chip.${change.kind}`, { duration: formatDuration(change.remainingMs) })}
          message={t(`light.countdown.${change.kind}`, {
            time: preventLineBreaks(formatClockTime(change.timeMs)),
          })}
        />
      )}
      {position ? (
        <AlmanacCard position={position} />
      ) : (
        <Banner icon="crosshairs-question" message={t('light.noPosition')} />
      )}
      <Section title={t('light.offsetsTitle')}>
        <OffsetRow offsetName="beforeSunriseMin" />
        <OffsetRow offsetName="afterSunsetMin" />
      </Section>
      <AppText variant="label" color="onSurfaceVariant">
        {t('light.disclaimer')}
      </AppText>
    </StackScreen>
  );
}
