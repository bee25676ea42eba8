import { useEffect, useState } from 'react';

const POLL_MILLISECONDS = 1000;

function usePolledJson(url) {
  const [body, setBody] = useState(null);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch(url);
      setBody(response.ok ? await response.json() : null);
    }, POLL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [url]);
  return body;
}

/** The demo logins, and the e-mail that the development server's mail catcher received. */
export function MailSections() {
  const logins = usePolledJson('/api/dev/demo-logins')?.logins ?? [];
  const messages = usePolledJson('/api/dev/mail')?.messages ?? [];
  return (
    <>
      <section>
        <h2>Demo logins</h2>
        <p>Enter an address on the phone. Its code arrives under E-mail.</p>
        <ul>
          {logins.map(({ displayName, email }) => (
            <li key={email}>
              {email}{' '}
              <a
                href={`?device=${encodeURIComponent(displayName)}`}
                target="_blank"
                rel="noreferrer"
              >
                Open {displayName}’s phone
              </a>
            </li>
          ))}
        </ul>
      </section>
      <section>
        <h2>E-mail</h2>
        <ul>
          {messages.map(({ to, subject, text }, index) => (
            <li key={index}>
              {subject}
              <small>{`To ${to}\n${text}`}</small>
            </li>
          ))}
        </ul>
      </section>
    </>
  );
}
