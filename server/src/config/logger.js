import winston from 'winston';

/** Returns a logger that writes one JSON object per line to `stream`. */
export function createLogger({ level, stream = process.stdout }) {
  return winston.createLogger({
    level,
    format: winston.format.combine(
      winston.format.timestamp(),
      winston.format.json(),
    ),
    transports: [new winston.transports.Stream({ stream })],
  });
}

/** Sends `console.warn`, which Sequelize calls directly, to `logger`. Quoted error text is omitted. */
export function redirectConsoleWarnings(logger) {
  console.warn = message => logger.warn(String(message).replace(/ ".*"/s, ''));
}

/**
 * Returns the loggable properties of `error`. The message is omitted, because database and SMTP
 * errors quote values and addresses.
 */
export function describeError(error) {
  const stackWithoutMessage = String(error.stack).replace(error.message, '');
  return {
    errorName: error.name,
    errorCode: error.original?.code ?? error.code,
    smtpStatus: error.responseCode,
    stackFrames: stackWithoutMessage.match(/(?<=^ +at ).+$/gm),
  };
}
