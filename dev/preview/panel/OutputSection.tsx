import { useEffect, useMemo } from 'react';
import type { SharedFile } from '../../fakes/sharingFakes';
import type { PreviewPlatform } from '../createPreviewPlatform';

interface OutputSectionProps {
  platform: PreviewPlatform;
}

function FileLink({ fileName, mimeType, bytes }: SharedFile) {
  const url = useMemo(
    () => URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType })),
    [bytes, mimeType],
  );
  useEffect(() => () => URL.revokeObjectURL(url), [url]);

  return (
    <a href={url} download={fileName}>
      {mimeType === 'image/png' ? <img src={url} alt={fileName} /> : fileName}
    </a>
  );
}

function FileSection({ title, files }: { title: string; files: SharedFile[] }) {
  return (
    files.length > 0 && (
      <section>
        <h2>{title}</h2>
        <div className="files">
          {files.map((file, index) => (
            <FileLink key={index} {...file} />
          ))}
        </div>
      </section>
    )
  );
}

/** The text ends with its link. */
function InvitationSection({ platform }: OutputSectionProps) {
  const text = platform.shareSheet.sharedTexts.at(-1);
  const url = text?.split(' ').at(-1);
  return (
    url && (
      <section>
        <h2>Shared invitation</h2>
        <p>{text}</p>
        <a href={url} target="_blank">
          Open the web page
        </a>
        <button onClick={() => platform.appLinks.openUrl(url)}>
          Open in the app
        </button>
      </section>
    )
  );
}

/** Shows what the app has handed to the system: notifications, invitations, photos and shared files. */
export function OutputSection({ platform }: OutputSectionProps) {
  const { notifications } = platform;
  const notification =
    notifications.recordingNotification ??
    notifications.summaryNotification ??
    notifications.interruptionNotifications.at(-1);
  const savedImages = platform.photoLibrary.savedImages.map((bytes, index) => ({
    fileName: `saved-image-${index + 1}.png`,
    mimeType: 'image/png',
    bytes,
  }));

  return (
    <>
      {notification && (
        <section>
          <h2>Notification</h2>
          <strong>{notification.title}</strong>
          <p>{notification.body}</p>
          {notification.driveId && (
            <button
              onClick={() => notifications.pressNotification(notification)}
            >
              Open
            </button>
          )}
        </section>
      )}
      <InvitationSection platform={platform} />
      <FileSection title="Photo library" files={savedImages} />
      <FileSection
        title="Share sheet"
        files={platform.shareSheet.sharedFiles}
      />
    </>
  );
}
