import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SkippedFeature } from '../../domain/gpsFile/fileFeature';
import { formatInteger } from '../../utils/formatDistance';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const MAX_LISTED_NAME_COUNT = 5;

/** One row for each reason. */
export function SkippedFeatureSection({ features }: { features: SkippedFeature[] }): ReactElement {
  const { t } = useTranslation();
  const reasons = [...new Set(features.map(feature => feature.reason))];
  return (
    <Section title={t('files.import.skippedTitle')}>
      {reasons.map(reason => {
        const group = features.filter(feature => feature.reason === reason);
        const names = group
          .map(feature => feature.name)
          .filter(Boolean)
          .slice(0, MAX_LISTED_NAME_COUNT);
        const unlistedCount = names.length > 0 ? group.length - names.length : 0;
        const suffix =
          unlistedCount > 0
            ? ` ${t('files.import.moreNames', { number: formatInteger(unlistedCount) })}`
            : '';
        return (
          <ListRow
            key={reason}
            title={t(`files.import.skipReasons.${reason}`)}
            subtitle={names.join(', ') + suffix}
            subtitleLineCount={4}
            trailing={<AppText variant="figureSmall">{formatInteger(group.length)}</AppText>}
          />
        );
      })}
    </Section>
  );
}
