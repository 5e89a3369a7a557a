import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  isSelected: boolean;
  onPress(): void;
}

/** One option of a sheet that closes on selection. */
export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        {...rowProps}
        trailing={isSelected && <Icon name="check-circle" color="accent" />}
      />
    </Touchable>
  );
}
