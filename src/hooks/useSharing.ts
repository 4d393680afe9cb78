import { useToast } from '../components/common';
import { useServices, type SharedFile } from '../services';
import { buildHtmlDocument, type HtmlDocument } from '../utils';
import { useErrorMessage } from './useErrorMessage';

/** Opens the system share sheet. A failure shows as a toast. */
export function useSharing() {
  const { sharing } = useServices();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();

  function shareFile(file: SharedFile | Promise<SharedFile>): void {
    Promise.resolve(file)
      .then((content) => sharing.shareFile(content))
      .catch((error) => showToast(getErrorMessage(error), 'danger'));
  }

  function shareDocument(baseName: string, content: HtmlDocument): void {
    shareFile({
      fileName: `${baseName}.html`,
      mimeType: 'text/html',
      encoding: 'utf8',
      content: buildHtmlDocument(content),
    });
  }

  return { shareDocument, shareFile };
}
