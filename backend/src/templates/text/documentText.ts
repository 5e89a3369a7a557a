export interface DocumentText {
  headline: string;
  introduction: string;
  revision: string;
  /** Three cards that summarize the document. */
  highlights: { title: string; text: string }[];
  /** A block is a paragraph, or the items of a list. Both take the markup of `renderText`. */
  sections: { id: string; title: string; blocks: (string | string[])[] }[];
}
