import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

/** Starts an SMTP server on loopback that keeps messages in memory. `start()` reuses its port. */
export async function startMailCatcher({ clock }) {
  const messages = [];
  let server = null;
  let port = 0;

  async function storeMessage(stream, { envelope }) {
    const { subject, text, html } = await simpleParser(stream);
    messages.push({
      to: envelope.rcptTo[0].address,
      subject,
      text,
      html,
      receivedAt: clock.getNow(),
    });
  }

  async function start() {
    if (server) {
      return;
    }
    server = new SMTPServer({
      // The library's built-in certificate has expired, so clients would refuse STARTTLS.
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData(stream, session, callback) {
        storeMessage(stream, session).then(() => callback(), callback);
      },
    });
    // A client that disconnects mid-message raises this event, which would end the process.
    server.on('error', () => {});
    const listener = server.listen(port, HOST);
    await once(listener, 'listening');
    port = listener.address().port;
  }

  async function stop() {
    const runningServer = server;
    server = null;
    if (runningServer) {
      await new Promise(resolve => runningServer.close(resolve));
    }
  }

  await start();
  return {
    url: `smtp://${HOST}:${port}`,
    /** Returns the received messages, oldest first. */
    getMessages: () => [...messages],
    start,
    stop,
  };
}
