export interface License {
  /** A package or typeface. It repeats if two installed versions have different texts. */
  name: string;
  spdxId: string;
  text: string;
}

/** Loads the list on demand, so that app startup does not evaluate it. */
export async function loadLicenses(): Promise<License[]> {
  return (await import('./licenses.generated.json')).default;
}
