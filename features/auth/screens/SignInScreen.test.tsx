import { screen } from '@testing-library/react-native';

import { createNodeServices } from '@/dev/standIns/createNodeServices';
import { createServiceContext, type ServiceContext } from '@/shared/context/ServiceContext';
import { fillField, pressControl, renderApp } from '@/tests/helpers/screens';
import { fetchSignInCode, generateEmailAddress, getServerConnection, setOnline } from '@/tests/helpers/server';

import { requestSignInCode } from '../services/signIn';

let context: ServiceContext;
let contact: string;

async function sendCode() {
  await renderApp(context);
  await fillField('Mobile number or e-mail', contact);
  await pressControl('Send code');
}

beforeEach(async () => {
  context = await createServiceContext(createNodeServices(getServerConnection()));
  contact = generateEmailAddress();
});

test('a wrong code shows an error', async () => {
  await sendCode();
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', (await fetchSignInCode(contact)) === '000000' ? '111111' : '000000');
  await pressControl('Sign in');
  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

test('a rate-limited request says how long to wait', async () => {
  for (let index = 0; index < 5; index++) await requestSignInCode(context, contact);
  await sendCode();
  expect(await screen.findByText(/Wait 15 min/)).toBeOnTheScreen();
});

test('a request to an unreachable server can be retried', async () => {
  setOnline(context.platform, false);
  await sendCode();
  await screen.findByText(/No connection/);
  setOnline(context.platform, true);
  await pressControl('Try again');
  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

test('a request that gets no answer times out', async () => {
  context.platform.fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  await sendCode();
  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});
