/** Keeps a name in either script from reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** `translatedLabel` comes first, and so sets the direction of the line. */
export function joinLabels(translatedLabel: string, ...names: string[]): string {
  return [translatedLabel, ...names.map(isolateText)].join(' · ');
}
