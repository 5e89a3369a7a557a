import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../../shared/components/ListRow';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useExportStatus } from '../hooks/exportStatusQueries';

/** A row whose subtitle says when the drives were last exported. */
export function LastExportRow(props: Omit<ListRowProps, 'subtitle'>) {
  const { t } = useTranslation('transfer');
  const { formatDate } = useFormatters();
  const { data: status } = useExportStatus();

  if (!status) {
    return <ListRow {...props} />;
  }
  const { exportedAtMs, unexportedDriveCount } = status;
  const subtitle =
    exportedAtMs === null
      ? t('lastExport.never')
      : t(
          unexportedDriveCount > 0
            ? 'lastExport.outdated'
            : 'lastExport.current',
          {
            date: formatDate(exportedAtMs, 'short'),
            count: unexportedDriveCount,
          },
        );
  return <ListRow {...props} subtitle={subtitle} />;
}
