import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Text } from '../../../shared/components/Text';
import type { License } from '../hooks/licenseQueries';

interface LicenseSheetProps {
  license: License;
  onClose(): void;
}

export function LicenseSheet({ license, onClose }: LicenseSheetProps) {
  return (
    <BottomSheet isVisible title={license.name} onClose={onClose}>
      {/* iOS draws nothing for a very tall text view, so each paragraph has its own. */}
      {license.text.split('\n').map((paragraph, index) => (
        <Text key={index} variant="caption" color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </BottomSheet>
  );
}
