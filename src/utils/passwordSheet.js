import escapeHtml from 'escape-html';

import { i18n, t } from '../i18n';
import { convertFromLocalDate } from './calendar';
import { formatShortDate } from './dateFormat';
import { formatEmployeeNumber, joinParts } from './text';
import { passwordSheetCss } from '../theme/print';

function buildSlipHtml({ fullName, email, temporaryPassword, expiresAt, ...user }) {
  const expiryDate = formatShortDate(convertFromLocalDate(expiresAt));
  return `<section>
    <h2>${escapeHtml(joinParts(fullName, formatEmployeeNumber(user)))}</h2>
    <p>${t('fields.email')}: <bdi>${escapeHtml(email)}</bdi></p>
    <p>${t('users.temporaryPassword')}: <code dir="ltr">${escapeHtml(temporaryPassword)}</code></p>
    <p>${t('invitations.slipInstruction', { date: expiryDate })}</p>
  </section>`;
}

/** A printable page with one slip to cut out for each user. */
export function buildPasswordSheetHtml(rows) {
  return `<!doctype html>
  <html lang="${i18n.language}" dir="${i18n.dir()}">
    <head><meta charset="utf-8"><style>${passwordSheetCss}</style></head>
    <body>${rows.map(buildSlipHtml).join('')}</body>
  </html>`;
}
