// CommonJS, because Node reads it for the Tailwind and Expo configs.
const colors = {
  page: '#f9fafb',
  surface: '#ffffff',
  fill: '#f3f4f6',
  hairline: '#e5e7eb',
  outline: '#878e9b',
  scrim: '#11182799',
  shadow: '#1118270f',
  'shadow-deep': '#11182733',

  ink: '#111827',
  muted: '#4b5563',
  placeholder: '#6b7280',
  faint: '#9ca3af',
  inverse: '#ffffff',

  action: '#2563eb',
  'action-tint': '#dbeafe',
  'action-ink': '#1d4ed8',
  selected: '#047857',
  'selected-tint': '#d1fae5',
  success: '#15803d',
  'success-tint': '#dcfce7',
  warning: '#c2410c',
  'warning-tint': '#ffedd5',
  danger: '#dc2626',
  'danger-tint': '#fee2e2',
  'danger-ink': '#b91c1c',
  highlight: '#facc15',

  bubble: '#e5e7eb',
  mist: '#f8fafc',
  'mist-deep': '#e2e8f0',
};

/** For pictures: a ground and three shades to draw with. */
const hues = {
  sky: { tint: '#e0f2fe', soft: '#bae6fd', mid: '#38bdf8', deep: '#0c4a6e' },
  indigo: { tint: '#e0e7ff', soft: '#c7d2fe', mid: '#818cf8', deep: '#312e81' },
  orange: { tint: '#ffedd5', soft: '#fed7aa', mid: '#fb923c', deep: '#7c2d12' },
  rose: { tint: '#ffe4e6', soft: '#fecdd3', mid: '#fb7185', deep: '#881337' },
  violet: { tint: '#ede9fe', soft: '#ddd6fe', mid: '#a78bfa', deep: '#4c1d95' },
  teal: { tint: '#d9f7f1', soft: '#aeece0', mid: '#2dd4bf', deep: '#134e4a' },
  lime: { tint: '#eef8d8', soft: '#d9efab', mid: '#84cc16', deep: '#365314' },
  slate: { tint: '#e9eef5', soft: '#d5dde8', mid: '#94a3b8', deep: '#1e293b' },
};

module.exports = { colors, hues };
