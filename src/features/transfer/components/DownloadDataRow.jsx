import { useTranslation } from 'react-i18next';
import { ExportRow } from './ExportRow.jsx';

export function DownloadDataRow() {
  const { t } = useTranslation('transfer');
  return (
    <ExportRow
      action="exportMyData"
      icon="download-outline"
      title={t('export.myData')}
      subtitle={t('export.myDataText')}
    />
  );
}
