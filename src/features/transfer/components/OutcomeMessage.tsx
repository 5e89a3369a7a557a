import {
  MessageState,
  type MessageStateProps,
} from '../../../shared/components/MessageState';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

/** Announces `title`, because it replaces the progress without any action by the user. */
export function OutcomeMessage({ title, ...messageProps }: MessageStateProps) {
  useAnnouncement(title);
  return <MessageState title={title} {...messageProps} />;
}
