import { useTranslation } from 'react-i18next';
import type { RefusedFile } from '../../../domain/gpx/transferTypes';
import { ListRow } from '../../../shared/components/ListRow';
import { describeFailure } from '../utils/describeFailure';
import { ResultSection } from './ResultSection';

interface RefusedFilesCardProps {
  files: RefusedFile[];
}

export function RefusedFilesCard({ files }: RefusedFilesCardProps) {
  const { t } = useTranslation('transfer');
  return (
    <ResultSection title={t('result.refusedFiles', { count: files.length })}>
      {files.map((file, index) => {
        const { icon, title, message } = describeFailure(file);
        return (
          <ListRow
            key={index}
            icon={icon}
            title={file.fileName}
            subtitle={`${title}. ${message}`}
          />
        );
      })}
    </ResultSection>
  );
}
