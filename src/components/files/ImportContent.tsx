import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FILE_SIZE_MB } from '../../domain/gpsFile/GpsFileError';
import type { ImportSession } from '../../stores/importStore';
import { EmptyState } from '../common/EmptyState';
import { ImportProgressBar } from './ImportProgressBar';
import { ImportReview } from './ImportReview';
import { SummaryCard } from './SummaryCard';

export function ImportContent({ session }: { session: ImportSession | null }): ReactElement {
  const { t } = useTranslation();
  if (!session) {
    return (
      <EmptyState
        icon="file-import-outline"
        title={t('files.import.introTitle')}
        message={t('files.import.intro')}
      />
    );
  }
  const fileName = session.fileName ?? t('files.import.unnamedFile');
  switch (session.status) {
    case 'reading':
      return (
        <SummaryCard
          icon="file-marker-outline"
          title={fileName}
          subtitle={t('files.import.reading')}
        >
          <ImportProgressBar label={t('files.import.reading')} />
        </SummaryCard>
      );
    case 'refused': {
      const cause = t(`files.import.errors.${session.errorCode}`, { limitMb: MAX_FILE_SIZE_MB });
      return (
        <EmptyState
          icon="file-alert-outline"
          title={t('files.import.refusedTitle')}
          message={`${cause} ${t('files.import.unchanged')}`}
        />
      );
    }
    default:
      return <ImportReview fileName={fileName} plan={session.plan} />;
  }
}
