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

module.exports = { colors };
