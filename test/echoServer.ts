import {once} from 'node:events';
import {createServer} from 'node:http';
import {Server} from 'socket.io';

/**
 * A Socket.IO server on a free loopback port. It echoes each event to every client and
 * acknowledges it with the next revision. A test can replace `handleEvent` and `refuseHandshake`.
 */
export async function startEchoServer() {
  const httpServer = createServer();
  const socketServer = new Server(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  let revision = 0;

  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    socketServer,
    /** The `auth` of each handshake. */
    handshakes: [],
    /** Returns an error code, or null to accept. */
    refuseHandshake: () => null,
    handleEvent(name, payload, acknowledge) {
      socketServer.emit(name, payload);
      acknowledge({id: payload.id, revision: ++revision});
    },
    /** Closes each transport without a DISCONNECT packet, as a network failure does. */
    dropConnections: () =>
      socketServer.sockets.sockets.forEach(socket => socket.conn.close()),
  };

  socketServer.use((socket, next) => {
    server.handshakes.push(socket.handshake.auth);
    const errorCode = server.refuseHandshake();
    next(errorCode ? new Error(errorCode) : undefined);
  });
  socketServer.on('connection', socket =>
    socket.onAny((...eventArguments) => server.handleEvent(...eventArguments)),
  );
  return server;
}
