import type { z } from 'zod';
import { findNamespace, type XmlElement } from './createXmlParser';
import {
  driveExtensionSchema,
  EXTENSION_NAMESPACE,
  EXTENSION_VERSION,
  type DriveExtension,
} from './extensionSchemas';
import { ImportError } from './ImportError';

export function isExtensionElement(
  element: XmlElement,
  localName: 'drive' | 'history',
): boolean {
  return (
    element.localName === localName &&
    findNamespace(element) === EXTENSION_NAMESPACE
  );
}

/** Parses `json`, the text of one of Hexmile's extension elements. */
export function parseExtension<Content>(
  schema: z.ZodType<Content>,
  { attributes, lineNumber }: XmlElement,
  json: string,
): Content {
  if (Number(attributes.version) > EXTENSION_VERSION) {
    throw new ImportError(
      'newerVersion',
      `version is ${attributes.version}; the maximum is ${EXTENSION_VERSION}`,
    );
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new ImportError('malformed', String(error), lineNumber);
  }
}

export function parseDriveExtension(
  element: XmlElement,
  json: string,
): DriveExtension {
  const extension = parseExtension(driveExtensionSchema, element, json);
  // Version 1 also has this reason for a car that had parked indoors, which was not cut short.
  if (
    element.attributes.version === '1' &&
    extension.drive.endReason === 'signal_lost'
  ) {
    extension.drive.endReason = null;
  }
  return extension;
}
