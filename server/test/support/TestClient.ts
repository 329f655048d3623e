import {io} from 'socket.io-client';
import supertest from 'supertest';
import {onTestFinished} from 'vitest';

/** Calls the API as one user, or signed out when `signIn` is omitted. */
export class TestClient {
  constructor(url, signIn?) {
    this.url = url;
    this.id = signIn?.user.id;
    this.email = signIn?.user.email;
    this.token = signIn?.token;
    this.photoToken = signIn?.photoToken;
  }

  request(method, path, body?) {
    const request = supertest(this.url)[method](path);
    return (
      this.token ? request.auth(this.token, {type: 'bearer'}) : request
    ).send(body);
  }

  get = path => this.request('get', path);
  post = (path, body?) => this.request('post', path, body);
  put = (path, body?) => this.request('put', path, body);
  patch = (path, body?) => this.request('patch', path, body);
  delete = path => this.request('delete', path);

  async getJson(path) {
    return (await this.get(path).expect(200)).body;
  }

  /** Resolves with a connected socket whose `events` lists everything that it received. */
  async connectSocket(auth = {}) {
    const socket = io(this.url, {
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      auth: {token: this.token, ...auth},
    });
    onTestFinished(() => void socket.disconnect());
    socket.events = [];
    socket.onAny((name, payload) => socket.events.push({name, ...payload}));
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return socket;
  }
}

export function waitForEvent(socket, name) {
  return new Promise(resolve => socket.once(name, resolve));
}
