import type { PageName } from '../../../../common/api';
import { getApiLanguage } from '../../../services/api/apiMessages';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServerUrl, useServices } from '../../../shared/hooks/useServices';

/** Returns a function that opens one of the server's web pages in the app's language. */
export function usePageOpener() {
  const { webBrowser } = useServices();
  const baseUrl = useServerUrl();
  return useAsyncAction((name: PageName, fragment: string = '') =>
    webBrowser.openUrl(
      `${baseUrl}/${name}?language=${getApiLanguage()}${fragment}`,
    ),
  ).run;
}
