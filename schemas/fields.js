import { z } from 'zod/v3';

const INVALID_DATE_MESSAGE = 'Choose a date.';

export const dateSchema = z.string({ message: INVALID_DATE_MESSAGE }).date(INVALID_DATE_MESSAGE);

// expo-sqlite on iOS truncates bound text at the first U+0000.
function normalizeText(text) {
  return text.replaceAll('\u0000', '').trim();
}

/** `maxLength` counts the UTF-16 code units of the raw input, as the field's counter does. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .max(maxLength, `That’s too long. Keep it to ${maxLength} characters.`)
    .transform(normalizeText);
}

export function createRequiredTextSchema(maxLength, blankMessage) {
  return createTextSchema(maxLength).refine((text) => text.length > 0, blankMessage);
}
