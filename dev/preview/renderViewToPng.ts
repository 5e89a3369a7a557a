import html2canvas from 'html2canvas-pro';
import type { View } from 'react-native';
import type { ImageSize } from '../../src/shared/types/sharing';

/** Detaches the cloned element from the transforms and clipping of its ancestors, as view-shot does. */
function isolateElement(
  clonedDocument: Document,
  clonedElement: HTMLElement,
): void {
  Object.assign(clonedElement.style, {
    position: 'fixed',
    top: '0',
    left: '0',
  });
  clonedDocument.documentElement.append(clonedElement);
}

export async function renderViewToPng(
  view: View,
  size: ImageSize,
): Promise<Uint8Array> {
  // In react-native-web, a view's ref is its DOM element.
  const element = view as unknown as HTMLElement;
  const source = await html2canvas(element, {
    scale: size.widthPx / element.offsetWidth,
    logging: false,
    // Cloning the WebGL canvas of a covered screen's map would log a warning.
    ignoreElements: candidate => candidate instanceof HTMLCanvasElement,
    onclone: isolateElement,
  });
  const canvas = new OffscreenCanvas(size.widthPx, size.heightPx);
  canvas.getContext('2d')!.drawImage(source, 0, 0, size.widthPx, size.heightPx);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
