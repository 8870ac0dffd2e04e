import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type CheckResult, type CheckStatus, getStatus } from '../../domain/trip/outcomes';
import { Banner } from '../common/Banner';
import { Section } from '../common/Section';
import { CheckRow } from './CheckRow';
import type { Fixes } from './useFixes';

const STATUS_ORDER: CheckStatus[] = ['failed', 'pending', 'passed', 'notApplicable'];

export function CheckList({
  results,
  fixes,
}: {
  results: CheckResult[];
  fixes: Fixes;
}): ReactElement {
  const { t } = useTranslation();
  const sections = STATUS_ORDER.map(status => ({
    status,
    rows: results.filter(({ outcome }) => getStatus(outcome) === status),
  })).filter(({ rows }) => rows.length > 0);
  return (
    <>
      {sections[0]?.status === 'passed' && (
        <Banner icon="check-decagram" title={t('trip.readyTitle')} message={t('trip.ready')} />
      )}
      {sections.map(({ status, rows }) => (
        <Section key={status} title={`${t(`trip.statuses.${status}`)} · ${rows.length}`}>
          {rows.map((result, index) => (
            <CheckRow key={result.check} result={result} fixes={fixes} isPrimary={index === 0} />
          ))}
        </Section>
      ))}
    </>
  );
}
