import { z } from 'zod';
import {
  collapseWhitespace,
  removeInvisibleCharacters,
} from '../../../common/text';

/** In code points. */
export const MAX_DRIVE_NAME_LENGTH = 60;

/** A name without a visible character becomes null, which restores the default title. */
export const driveNameSchema = z
  .string()
  .normalize('NFC')
  .overwrite(collapseWhitespace)
  .refine(name => Array.from(name).length <= MAX_DRIVE_NAME_LENGTH)
  .transform(name => (removeInvisibleCharacters(name).trim() ? name : null));
