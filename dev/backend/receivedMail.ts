export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in link. */
  link: string;
  /** The token in `link`. */
  token: string;
}
