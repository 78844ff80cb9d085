import { isolateText } from '@/shared/utils/text';

/** `translatedLabel` comes first, and so sets the direction of the line. */
export function joinLabels(translatedLabel: string, ...names: string[]): string {
  return [translatedLabel, ...names.map(isolateText)].join(' · ');
}
