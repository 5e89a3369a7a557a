const FILE_URL_PREFIX = 'file://';

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function convertToFileUrl(path: string): string {
  return FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns `pathOrUrl` unchanged unless it is a file URL. */
export function convertToFilePath(pathOrUrl: string): string {
  return pathOrUrl.startsWith(FILE_URL_PREFIX)
    ? decodeURIComponent(pathOrUrl.slice(FILE_URL_PREFIX.length))
    : pathOrUrl;
}
