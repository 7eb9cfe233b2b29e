import {once} from 'node:events';
import {onTestFinished} from 'vitest';

/** Listens on a free loopback port until the test ends. Returns the port. */
export async function listenOnLoopback(server) {
  const sockets = [];
  server.on('connection', socket => sockets.push(socket));
  server.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return server.address().port;
}
