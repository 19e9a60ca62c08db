import { fillField, pressButton } from './screenActions';

/** Goes from the Servers screen to the Connect screen. */
export async function addServerManually(address: string): Promise<void> {
  await pressButton('Add a server manually');
  await fillField('Name or IP address', address);
  await pressButton('Continue');
}

export async function submitLogin({
  username,
  password,
}: {
  username: string;
  password: string;
}): Promise<void> {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Connect');
}
