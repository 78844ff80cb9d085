import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '@/app/App';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { createTranslator } from '@/shared/locales/i18n';
import type { Language } from '@/shared/locales/resources';

/** Mounts the whole app on a device that the test has prepared through services. */
export async function renderApp(context: ServiceContext, language: Language = 'en'): Promise<void> {
  await render(<AppRoot context={context} translator={createTranslator(language)} />);
}

/** Presses the last match, which is the topmost one when a sheet or dialog is open. */
export async function pressControl(label: string | RegExp): Promise<void> {
  await fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressKeys(text: string): Promise<void> {
  for (const key of text) await pressControl(key === '.' ? 'Decimal point' : key);
}
