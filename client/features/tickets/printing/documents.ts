import { formatWindow, type Clinic } from '@turnwell/domain';
import escapeHtml from 'escape-html';
import { formatLocalizedDate, formatRoom } from '@/shared/i18n/format';
import { getLocale } from '@/shared/i18n/locale';
import { createQrSymbol } from '../qrSymbol';
import { getTicketUrl, type TicketDetails } from '../ticketMessage';

// A zero page margin also removes the browser's header and footer.
const BASE_CSS = `
  @page { margin: 0 }
  body { margin: 0 auto; font-family: system-ui, sans-serif; color: #000; background: #fff;
    text-align: center; overflow-wrap: anywhere }
  p { margin: 0.3em 0 }
  svg { display: block; width: 100%; margin: 0 auto }
  .strong, .title { font-weight: 700 }
  .url { font-size: 0.7em }`;

// The padding leaves 48 mm of 58 mm paper and 70 mm of 80 mm paper, within each printable width.
const SLIP_CSS = `
  body { max-width: 70mm; padding: 4mm 5mm; font-size: 10pt }
  .title { margin: 0; font-size: 48pt; line-height: 1 }
  svg { max-width: 48mm }`;

const POSTER_CSS = `
  body { max-width: 180mm; padding: 15mm; font-size: 18pt }
  .title { font-size: 38pt; line-height: 1.2 }
  svg { max-width: 130mm }`;

function renderParagraph(text: string, className: '' | 'strong' | 'title' | 'url' = ''): string {
  return `<p dir="auto" class="${className}">${escapeHtml(text)}</p>`;
}

function renderQrCode(url: string): string {
  const { viewBox, path } = createQrSymbol(url);
  return `<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

function renderDocument({ name, language }: Clinic, css: string, elements: string[]): string {
  return `<!DOCTYPE html><html lang="${language}" dir="${getLocale(language).direction}">
    <head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${escapeHtml(name)}</title><style>${BASE_CSS}${css}</style></head>
    <body>${renderParagraph(name, 'strong')}${elements.join('')}</body></html>`;
}

/** A slip holds no patient field, so a lost one reveals nothing. */
export function renderSlip(details: TicketDetails, room: string | null | undefined): string {
  const { clinic, schedule, appointment } = details;
  const { t, language } = getLocale(clinic.language);
  return renderDocument(clinic, SLIP_CSS, [
    renderParagraph(t('token')),
    renderParagraph(String(appointment.token), 'title'),
    renderParagraph(schedule.doctorName, 'strong'),
    room ? renderParagraph(formatRoom(room, language)) : '',
    renderParagraph(formatLocalizedDate(schedule.date, language)),
    renderParagraph(formatWindow(schedule)),
    renderQrCode(getTicketUrl(details)),
    renderParagraph(t('print.slipHint'), 'strong'),
    renderParagraph(t('board.orderNote')),
  ]);
}

export function renderPoster(clinic: Clinic, lobbyUrl: string): string {
  const { t } = getLocale(clinic.language);
  return renderDocument(clinic, POSTER_CSS, [
    renderParagraph(t('print.posterTitle'), 'title'),
    renderQrCode(lobbyUrl),
    renderParagraph(t('print.posterHint')),
    renderParagraph(lobbyUrl, 'url'),
  ]);
}
