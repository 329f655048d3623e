import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import supertest from 'supertest';
import {startMailbox} from '../../dev/mailbox';

/** The production entry point in a child process. It keeps its port and data across restarts. */
export class ServerProcess {
  port = 0;
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'nightjar-durability-'));
  private mailbox;
  private childProcess;
  private exit;

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** `fileSizeLimit` is the argument of `ulimit -f`, in 512-byte blocks. */
  async start({fileSizeLimit = 'unlimited'} = {}) {
    this.mailbox ??= await startMailbox();
    this.childProcess = spawn(
      '/bin/sh',
      [
        '-c',
        `ulimit -f ${fileSizeLimit} && exec "$0" --import tsx src/main.ts`,
        process.execPath,
      ],
      {
        cwd: path.join(__dirname, '../..'),
        env: {
          HOST: '127.0.0.1',
          PORT: String(this.port),
          PUBLIC_URL: 'https://nightjar.example',
          SMTP_URL: this.mailbox.url,
          MAIL_FROM: 'hello@nightjar.example',
          DATA_DIRECTORY: this.dataDirectory,
          RATE_LIMIT_PER_MINUTE: '1000000',
        },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    this.exit = once(this.childProcess, 'exit');
    this.port = await new Promise((resolve, reject) => {
      createInterface(this.childProcess.stdout).on('line', line => {
        if (line.includes('"msg":"listening"')) {
          resolve(JSON.parse(line).port);
        }
      });
      this.exit.then(([exitCode]) =>
        reject(new Error(`server exited with code ${exitCode}`)),
      );
    });
  }

  /** Resolves with the exit code. */
  async stop(signal) {
    this.childProcess.kill(signal);
    const [exitCode] = await this.exit;
    return exitCode;
  }

  async restart(signal, options?) {
    await this.stop(signal);
    await this.start(options);
  }

  async dispose() {
    await this.stop('SIGKILL');
    await this.mailbox.close();
    rmSync(this.dataDirectory, {recursive: true});
  }

  /** Resolves with the response of `POST /auth/verify`. */
  async signUp(displayName) {
    const api = supertest(this.url);
    const email = `${randomUUID()}@example.com`;
    await api
      .post('/auth/magic')
      .send({email, birthDate: '1995-05-05'})
      .expect(200);
    const {code} = this.mailbox.mails.find(mail => mail.to === email);
    const {body} = await api
      .post('/auth/verify')
      .send({email, code})
      .expect(200);
    await api
      .patch('/me')
      .auth(body.token, {type: 'bearer'})
      .send({displayName, homeCity: 'london'})
      .expect(200);
    return body;
  }
}
