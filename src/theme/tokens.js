export const colors = {
  primary: '#C2410C',
  primaryPressed: '#9A3412',
  primaryTint: '#FFF3EA',
  accent: '#FF6B00',
  accentTint: '#FFC9A3',
  text: '#1F1B17',
  textMuted: '#625C56',
  textInverse: '#FFFFFF',
  background: '#F6F5F3',
  card: '#FFFFFF',
  cardMuted: '#FAF9F7',
  fill: '#EDEBE8',
  border: '#E7E4E0',
  inputBorder: '#8F8881',
  success: '#1B6B2F',
  successPressed: '#144F23',
  danger: '#B42318',
  dangerPressed: '#8A1B12',
  scrim: 'rgba(31, 27, 23, 0.5)',
};

/** Pairs of a text colour and the fill behind it. */
export const tones = {
  primary: { text: colors.primary, fill: colors.primaryTint },
  neutral: { text: '#514C47', fill: colors.fill },
  info: { text: '#1559B7', fill: '#E6F0FD' },
  warning: { text: '#8A4B00', fill: '#FFF2D1' },
  success: { text: colors.success, fill: '#E4F5E7' },
  danger: { text: colors.danger, fill: '#FDEBE9' },
  complete: { text: '#0B6660', fill: '#DDF3F0' },
};

/** The tone of each request, timesheet, user and candidate status. */
export const statusTones = {
  notStarted: 'neutral',
  draft: 'neutral',
  submitted: 'info',
  returned: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  processed: 'complete',
  cancelled: 'neutral',
  invited: 'info',
  active: 'success',
  disabled: 'neutral',
  applied: 'info',
  screening: 'warning',
  offered: 'complete',
  hired: 'success',
  dropped: 'neutral',
};

export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 };

export const radii = { small: 8, card: 12, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, header: 56, row: 68, icon: 22, smallIcon: 18 };

export const shadows = { floating: '0 4px 12px rgba(31, 27, 23, 0.22)' };
