import { MapPanel } from './MapPanel';
import { PanelCaption } from './PanelCaption';
import { PanelBadge, PanelHeading } from './PanelHeading';

interface UnclaimedCellPanelProps {
  title: string;
  message: string;
  onClose(): void;
}

export function UnclaimedCellPanel({
  title,
  message,
  onClose,
}: UnclaimedCellPanelProps) {
  return (
    <MapPanel footer={<PanelCaption>{message}</PanelCaption>}>
      <PanelHeading
        badge={<PanelBadge icon="flag-variant-outline" color="textSecondary" />}
        title={title}
        onClose={onClose}
      />
    </MapPanel>
  );
}
