export type Units = 'km' | 'mi';

export interface Settings {
  deviceOnly: boolean;
  /** Mirrors the server's value; it is written only after the server has confirmed it. */
  hidePublic: boolean;
  /** If false, no place has a privacy zone and an upload includes every cell. */
  hideParking: boolean;
  autoDetect: boolean;
  /** Shows a notification after a drive that ends in the background. */
  notifyAfterDrive: boolean;
  units: Units;
}
