import { getLanguage, isRtl } from '@/services/i18n';
import { escapeMarkup } from '@/utils/html';

/** HTML whose interpolated text is already escaped. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | string | number | false | null | MarkupValue[];

// Margins are the body's padding, because only Android applies the margins of `@page`.
const BASE_STYLESHEET = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body { font-family: -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th { font-weight: inherit; text-align: start; }
  .number { font-variant-numeric: tabular-nums; text-align: end; white-space: nowrap; }
`;

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escapeMarkup(String(value));
}

/** A template tag that escapes every interpolated string, and omits `false` and `null`. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

interface PageContent {
  title: string;
  /** Not escaped, so it must contain no users' text. */
  stylesheet: string;
  body: Markup;
}

/** Returns a whole HTML page in the app's language and direction. */
export function renderPage({ title, stylesheet, body }: PageContent): string {
  const styleElement = { source: `<style>${BASE_STYLESHEET}${stylesheet}</style>` };
  return html`<!doctype html>
    <html lang="${getLanguage()}" dir="${isRtl() ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
