import { useAnnouncement } from '../hooks/useAnnouncement';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  message: string | null | undefined;
}

/** Shows why the last attempt of a form or a sheet failed. Renders nothing without `message`. */
export function ErrorNotice({ message }: ErrorNoticeProps) {
  useAnnouncement(message);
  return message ? (
    <Notice color="error" icon="alert-circle" message={message} />
  ) : null;
}
