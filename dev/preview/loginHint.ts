import { navigationRef } from '../../src/navigation/navigationRef';
import { TEST_LOGIN } from '../testLogin';

const LOGIN_ROUTES = ['Servers', 'Connect', 'EditServer'];

/** Shows the fake server's login above the screens that ask for one. */
export function showLoginHint(): void {
  const hint = document.createElement('div');
  hint.textContent = `Preview login for Home NAS: ${TEST_LOGIN.username} / ${TEST_LOGIN.password}`;
  hint.style.cssText = `position: fixed; top: 0; left: 50%; translate: -50%; z-index: 1; padding: 2px 10px;
    border-radius: 0 0 8px 8px; background: #27272a; color: #fff; font: 12px system-ui; white-space: nowrap`;
  hint.hidden = true;
  document.body.append(hint);

  function updateVisibility(): void {
    hint.hidden = !LOGIN_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '');
  }
  navigationRef.addListener('ready', updateVisibility);
  navigationRef.addListener('state', updateVisibility);
}
