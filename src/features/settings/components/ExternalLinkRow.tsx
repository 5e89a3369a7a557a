import { Icon } from '../../../shared/components/Icon';
import { ListRow, type ListRowProps } from '../../../shared/components/ListRow';

/** A row that leaves the app. */
export function ExternalLinkRow(rowProps: Omit<ListRowProps, 'trailing'>) {
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
    />
  );
}
