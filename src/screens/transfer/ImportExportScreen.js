import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ExportCard } from './ExportCard';
import { ImportPanel } from './ImportPanel';
import { ImportReview } from './ImportReview';
import { ImportSources } from './ImportSources';

export function ImportExportScreen() {
  const { t } = useTranslation();
  const [review, setReview] = useState(null);

  if (review) {
    return <ImportReview {...review} onClose={() => setReview(null)} />;
  }
  return (
    <Screen title={t('transfer.title')}>
      <OfflineBanner message={t('errors.offline')} />
      <ImportPanel onPreview={(file, initialReport) => setReview({ file, initialReport })} />
      <ImportSources />
      <ExportCard />
    </Screen>
  );
}
