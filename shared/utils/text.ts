const LEFT_TO_RIGHT_MARK = '\u200e';
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const encoder = new TextEncoder();

export function encodeUtf8(text: string): Uint8Array<ArrayBuffer> {
  return encoder.encode(text);
}

/** Removes what XML and PostgreSQL cannot store, and trims. Tab and line feed are kept. */
export function cleanText(text: string): string {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\0-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]/gu, '').trim();
}

/** Escapes the content of an XML or HTML element, exactly as canonical XML does. Not for attribute values. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>]/g, character => ENTITIES[character] ?? character);
}

/** Keeps text such as "1.250 × 8.50" or a phone number in order inside an Arabic paragraph. */
export function forceLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Replaces a leading hyphen with a minus sign that stays on the left in Arabic. */
export function formatSign(numberText: string): string {
  return numberText.replace(/^-/, `${LEFT_TO_RIGHT_MARK}−`);
}

/** Keeps user text in either script from reordering the text and numbers around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
