// The frame of the stand-ins' web pages.
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';

const STYLE = `
  body { font: 15px/1.5 system-ui, sans-serif; max-width: 40rem; margin: 0 auto; padding: 1rem; background: #f4f4f6; color: #16161d }
  article { background: #fff; border: 1px solid #d8d8de; border-radius: 12px; padding: 1rem; margin: 0.75rem 0 }
  h2 { font-size: 1.1rem; margin: 0.25rem 0 }
  p { white-space: pre-wrap; overflow-wrap: anywhere; margin: 0.25rem 0 }
  button { font: inherit; min-height: 44px; padding: 0 1.25rem; margin: 0.5rem 0.5rem 0 0 }`;

export function devPage(title: string, content: ComponentChildren): string {
  return `<!doctype html>${render(
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <h1>{title}</h1>
        {content}
      </body>
    </html>,
  )}`;
}
