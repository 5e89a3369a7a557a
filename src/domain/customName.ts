import { z } from 'zod';
import {
  collapseWhitespace,
  removeInvisibleCharacters,
} from '../../common/text';

/** In code points. */
export const MAX_CUSTOM_NAME_LENGTH = 60;

/**
 * The name that a user gives to a drive or a place. One without a visible character becomes null,
 * which restores the default title.
 */
export const customNameSchema = z
  .string()
  .normalize('NFC')
  .overwrite(collapseWhitespace)
  .refine(name => Array.from(name).length <= MAX_CUSTOM_NAME_LENGTH)
  .transform(name => (removeInvisibleCharacters(name).trim() ? name : null));
