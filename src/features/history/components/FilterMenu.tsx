import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Chip } from '../../../shared/components/Chip';

interface FilterMenuProps {
  title: string;
  /** Replaces `title` on the chip. */
  valueLabel: string | undefined;
  isActive: boolean;
  renderOptions(closeMenu: () => void): ReactNode;
}

/** A chip that opens its options in a sheet. */
export function FilterMenu({
  title,
  valueLabel,
  isActive,
  renderOptions,
}: FilterMenuProps) {
  const [isVisible, setIsVisible] = useState(false);
  const closeMenu = () => setIsVisible(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return (
    <>
      <Chip
        hasMenu
        label={valueLabel ?? title}
        accessibilityLabel={valueLabel && `${title}, ${valueLabel}`}
        isHighlighted={isActive}
        onPress={openMenu}
      />
      <BottomSheet isVisible={isVisible} title={title} onClose={closeMenu}>
        {renderOptions(closeMenu)}
      </BottomSheet>
    </>
  );
}
