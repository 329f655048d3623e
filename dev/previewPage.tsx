import {useEffect, useRef, useState, type ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import type {SignIn} from '../src/services/api/generated';
import {API_URL} from './apiUrl';
import {readDeviceSettings, updateDeviceSettings} from './deviceSettings';
import {tokenStore} from './standIns/system';

interface Login {
  name: string;
  email: string;
}

const PERMISSION_NAMES = ['location', 'camera', 'notifications'] as const;
const SERVER_POLL_INTERVAL_MS = 1000;

/** Polls until the dev server, which starts alongside this page, answers. */
function useLogins(): Login[] {
  const [logins, setLogins] = useState<Login[]>([]);
  useEffect(() => {
    async function loadLogins(): Promise<void> {
      try {
        setLogins(await (await fetch(`${API_URL}/dev/logins`)).json());
      } catch {
        setTimeout(loadLogins, SERVER_POLL_INTERVAL_MS);
      }
    }
    loadLogins();
  }, []);
  return logins;
}

function PreviewPage(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const logins = useLogins();

  async function signIn(email: string): Promise<void> {
    const response = await fetch(`${API_URL}/dev/sessions`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({email}),
    });
    const {token, photoToken, user}: SignIn = await response.json();
    await tokenStore.save({token, photoToken, userId: user.id});
    frame.current?.contentWindow?.location.reload();
  }

  function setPermissionBlocked(name: string, isBlocked: boolean): void {
    updateDeviceSettings({[name]: isBlocked ? 'blocked' : 'denied'});
    frame.current?.contentWindow?.location.reload();
  }

  return (
    <>
      <iframe
        ref={frame}
        title="Nightjar"
        src="./app.html"
        allow="geolocation; clipboard-write"
      />
      <aside>
        <h1>Nightjar preview</h1>
        <p>
          Each browser window has its own session, so two windows can play host
          and guest.
        </p>
        <h2>Sign in as</h2>
        {logins.length === 0 && <p>Waiting for {API_URL}…</p>}
        {logins.map(({name, email}) => (
          <button key={email} onClick={() => signIn(email)}>
            {name}
          </button>
        ))}
        <h2>Block a permission</h2>
        {PERMISSION_NAMES.map(name => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={readDeviceSettings()[name] === 'blocked'}
              onChange={event =>
                setPermissionBlocked(name, event.target.checked)
              }
            />{' '}
            {name}
          </label>
        ))}
        <h2>Open a link in the app</h2>
        <input
          type="text"
          aria-label="Link"
          placeholder="Paste it and press Enter"
          onKeyDown={event =>
            event.key === 'Enter' &&
            frame.current?.contentWindow?.postMessage({
              link: event.currentTarget.value,
            })
          }
        />
        <p>Sign-in codes and links are printed in the terminal.</p>
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewPage />);
