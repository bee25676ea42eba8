import { html } from 'hono/html';

/** Returns `{subject, text, html}`. The `html` template escapes every interpolated value. */
export function renderEmail({ subject, paragraphs }) {
  const document = html`<!doctype html>
    <html lang="en">
      <body
        style="margin: 0; padding: 24px; background: #f7f4ed; color: #1c2421; font: 16px/1.5 sans-serif"
      >
        <main
          style="max-width: 480px; margin: auto; padding: 24px; border-radius: 20px; background: #ffffff"
        >
          <p style="margin: 0; color: #0b5d4e; font-weight: bold">Goldcrest</p>
          <h1 style="font: bold 22px/1.3 Georgia, serif">${subject}</h1>
          ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
        </main>
      </body>
    </html>`;
  return {
    subject,
    text: `${paragraphs.join('\n\n')}\n`,
    html: String(document),
  };
}
