import escape from "escape-html";
import theme from "../../styles/theme.js";

const { color, shadow } = theme;

const STYLE = `
  body { margin: 0; background: ${color.page}; color: ${color.ink}; font: 15px/1.5 system-ui, sans-serif; }
  header { background: ${color.ink}; color: ${color.card}; }
  h1, main { max-width: 640px; margin: 0 auto; padding: 16px; }
  h1 { font-size: 20px; }
  article { margin-bottom: 16px; padding: 16px; border-radius: 16px; background: ${color.card}; box-shadow: ${shadow.card}; overflow-wrap: anywhere; }
  h2 { margin: 0; color: ${color.action}; font-size: 16px; }
  small { color: ${color.muted}; }
  p { margin: 12px 0 0; white-space: pre-wrap; }
  summary { padding-top: 12px; color: ${color.link}; cursor: pointer; }
  iframe { width: 100%; height: 420px; margin-top: 12px; border: 0; }`;

const htmlPart = (html) => `
  <details>
    <summary>HTML version</summary>
    <iframe sandbox title="HTML version" srcdoc="${escape(html)}"></iframe>
  </details>`;

const card = ({ to, subject, text, html, sentAt }) => `
  <article>
    <h2>${escape(subject)}</h2>
    <small>To ${escape(to)} · ${new Date(sentAt).toLocaleString("en-US")}</small>
    <p>${escape(text.trim())}</p>
    ${html ? htmlPart(html) : ""}
  </article>`;

export const mailboxPage = (messages) => `<!doctype html>
  <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>Gablemark mailbox</title>
    <style>${STYLE}</style>
    <header><h1>Gablemark mailbox</h1></header>
    <main>${messages.map(card).join("") || "No mail yet. Ask for a sign-in code, then reload this page."}</main>
  </html>`;
