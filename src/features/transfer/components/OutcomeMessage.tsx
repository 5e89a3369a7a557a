import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  MessageState,
  type MessageStateProps,
} from '../../../shared/components/MessageState';

/** Announces `title`, because it replaces the progress without any action by the user. */
export function OutcomeMessage({ title, ...messageProps }: MessageStateProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return <MessageState title={title} {...messageProps} />;
}
