import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {randomInt, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Below the ephemeral range, where another connection could take the port while the server starts. */
function findFreePort() {
  return getPort({host: '127.0.0.1', port: randomInt(20_000, 30_000)});
}

/** The real server, started through its dev entry point on a temporary database. */
export class TestServer {
  url = '';
  now = '';
  private dataDirectory = mkdtempSync(path.join(tmpdir(), 'nightjar-e2e-'));
  private childProcess;

  async start(startTime) {
    const port = await findFreePort();
    this.url = `http://127.0.0.1:${port}`;
    this.now = startTime;
    this.childProcess = spawn(
      process.execPath,
      ['--import', 'tsx', 'dev/main.ts'],
      {
        cwd: path.join(__dirname, '../../server'),
        env: {
          PATH: process.env.PATH,
          PORT: String(port),
          PUBLIC_URL: this.url,
          DATA_DIRECTORY: this.dataDirectory,
          DEV_START_TIME: startTime,
        },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    await new Promise((resolve, reject) => {
      this.childProcess.stdout.on(
        'data',
        chunk => String(chunk).includes(this.url) && resolve(undefined),
      );
      this.childProcess.once('exit', code =>
        reject(new Error(`server exited with code ${code}`)),
      );
    });
  }

  async stop() {
    this.childProcess.kill('SIGKILL');
    await once(this.childProcess, 'exit');
    rmSync(this.dataDirectory, {recursive: true});
  }

  /** `endpoint` is a method and a path, as in `'GET /me'`. */
  async request(endpoint, body?, token?) {
    const [method, pathname] = endpoint.split(' ');
    const response = await fetch(this.url + pathname, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${endpoint} answered ${response.status}: ${await response.text()}`,
      );
    }
    return response.json();
  }

  async setTime(now) {
    this.now = now;
    await this.request('PUT /dev/clock', {now});
  }

  async findLatestMail(email) {
    const mails = await this.request('GET /dev/mails');
    return mails.findLast(mail => mail.to === email);
  }

  async createUser(displayName, homeCity = 'london') {
    const email = `${randomUUID()}@example.com`;
    await this.request('POST /auth/magic', {email, birthDate: '1995-05-05'});
    const {code} = await this.findLatestMail(email);
    const user = this.buildUser(
      await this.request('POST /auth/verify', {email, code}),
    );
    await user.request('PATCH /me', {displayName, homeCity});
    return user;
  }

  async signInSeededUser(name) {
    return this.buildUser(
      await this.request('POST /dev/sessions', {email: `${name}@example.com`}),
    );
  }

  private buildUser({token, photoToken, user}) {
    return {
      id: user.id,
      email: user.email,
      credentials: {token, photoToken, userId: user.id},
      request: (endpoint, body?) => this.request(endpoint, body, token),
    };
  }
}
