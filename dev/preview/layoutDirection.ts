/** Gives react-native-web the phone's I18nManager behaviour: a stored direction that applies from the next load. */
import { I18nManager } from 'react-native';

const STORAGE_KEY = 'preview:isRightToLeft';

export const isRightToLeft = localStorage.getItem(STORAGE_KEY) === 'true';

export function saveRightToLeft(value: boolean): void {
  localStorage.setItem(STORAGE_KEY, String(value));
}

Object.assign(I18nManager, { isRTL: isRightToLeft, getConstants: () => ({ isRTL: isRightToLeft }) });
document.documentElement.dir = isRightToLeft ? 'rtl' : 'ltr';

// A phone swaps `left` and `right` in Arabic, and FlashList's columns rely on that. Mirroring the list and then each
// of its cells gives the same order.
const LIST_CELL = '[style*="position: absolute"][style*="flex-direction"][style*="left"]';
document.head.append(
  Object.assign(document.createElement('style'), {
    textContent: `[dir="rtl"] ${LIST_CELL}, [dir="rtl"] :has(> ${LIST_CELL}) { scale: -1 1; } input { outline: none; }`,
  })
);
