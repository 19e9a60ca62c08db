import { navigationRef } from '../../src/navigation/navigationRef';
import { TEST_LOGIN } from '../testLogin';

const LOGIN_ROUTES = ['Servers', 'Connect', 'EditServer'];

/** Shows the fake server's login above the screens that ask for one. */
export function showLoginHint(): void {
  const hint = document.createElement('div');
  hint.textContent = `Preview login: username ${TEST_LOGIN.username}, password ${TEST_LOGIN.password}`;
  hint.style.cssText =
    'padding: 8px; background: #ffb454; color: #1a1204; font: 600 13px system-ui; text-align: center';
  hint.hidden = true;
  // The hint takes its own row, so that it covers nothing.
  document.body.style.cssText = 'display: flex; flex-direction: column';
  document.getElementById('root')?.style.setProperty('min-height', '0');
  document.body.prepend(hint);

  function updateVisibility(): void {
    hint.hidden = !LOGIN_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '');
  }
  navigationRef.addListener('ready', updateVisibility);
  navigationRef.addListener('state', updateVisibility);
}
