import { SaxesParser } from 'saxes';
import { ImportError } from './ImportError';
import { MAX_ELEMENT_DEPTH, MAX_TEXT_LENGTH } from './transferLimits';

export interface XmlElement {
  qualifiedName: string;
  /** `qualifiedName` without its prefix. */
  localName: string;
  attributes: Record<string, string>;
  /** Null for the root, whose `depth` is 1. */
  parent: XmlElement | null;
  depth: number;
  lineNumber: number;
}

interface XmlHandlers {
  onOpen(element: XmlElement): void;
  /** `text` is the character data after the last child element, including CDATA. */
  onClose(element: XmlElement, text: string): void;
}

/** `write` and `close` throw an ImportError for an invalid document. */
export interface XmlParser {
  write(chunk: string): void;
  close(): void;
}

/** Enough of the document's end to hold the root's end tag. */
const TAIL_LENGTH = 64;

export function findNamespace(element: XmlElement): string | undefined {
  const prefix = element.qualifiedName.slice(0, -element.localName.length - 1);
  const attributeName = prefix ? `xmlns:${prefix}` : 'xmlns';
  let scope: XmlElement | null = element;
  while (scope && scope.attributes[attributeName] === undefined) {
    scope = scope.parent;
  }
  return scope?.attributes[attributeName];
}

/** Returns a streaming parser whose memory use does not depend on the document's size. */
export function createXmlParser({ onOpen, onClose }: XmlHandlers): XmlParser {
  // Namespace processing stays off: it is slower, and rejects the undeclared prefixes of real files.
  const parser = new SaxesParser({ xmlns: false });
  let rootName: string | null = null;
  let openElement: XmlElement | null = null;
  let text = '';
  let tail = '';
  let writtenLength = 0;
  let lastEndTagPosition = 0;
  /** Errors name this line, because the parser may detect a fault many lines after its cause. */
  let lastTagLineNumber = 1;

  const appendText = (data: string) => {
    text += data;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('opentag', ({ name, attributes }) => {
    const depth = (openElement?.depth ?? 0) + 1;
    if (depth > MAX_ELEMENT_DEPTH) {
      throw new ImportError(
        'tooDeep',
        `Element depth exceeds ${MAX_ELEMENT_DEPTH}`,
        parser.line,
      );
    }
    rootName ??= name;
    lastTagLineNumber = parser.line;
    openElement = {
      qualifiedName: name,
      localName: name.slice(name.indexOf(':') + 1),
      attributes,
      parent: openElement,
      depth,
      lineNumber: parser.line,
    };
    text = '';
    onOpen(openElement);
  });

  parser.on('closetag', () => {
    onClose(openElement!, text);
    openElement = openElement!.parent;
    lastEndTagPosition = parser.position;
    lastTagLineNumber = parser.line;
    text = '';
  });

  parser.on('error', ({ message }) => {
    throw new ImportError(
      rootName ? 'malformed' : 'notGpx',
      message,
      lastTagLineNumber,
    );
  });

  /** XML forbids whitespace before the declaration, but templates and editors add it. */
  function skipLeadingWhitespace(chunk: string): string {
    const content = chunk.trimStart();
    const whitespace = chunk.slice(0, chunk.length - content.length);
    parser.line += whitespace.match(/\r\n?|\n/g)?.length ?? 0;
    return content;
  }

  return {
    write(chunk) {
      const content = tail ? chunk : skipLeadingWhitespace(chunk);
      if (!content) {
        return;
      }
      tail = (tail + content.trimEnd().slice(-TAIL_LENGTH)).slice(-TAIL_LENGTH);
      writtenLength += content.length;
      parser.write(content);
      if (writtenLength - lastEndTagPosition > MAX_TEXT_LENGTH) {
        throw new ImportError(
          'textTooLong',
          `Text length exceeds ${MAX_TEXT_LENGTH}`,
          lastTagLineNumber,
        );
      }
    },

    close() {
      if (!tail) {
        throw new ImportError('empty', 'The document has no content');
      }
      if (openElement) {
        // An unescaped ampersand or an unclosed quote consumes the rest of a complete document.
        throw new ImportError(
          tail.endsWith(`</${rootName}>`) ? 'malformed' : 'truncated',
          `Element ${openElement.qualifiedName} is not closed`,
          lastTagLineNumber,
        );
      }
      parser.close();
    },
  };
}
