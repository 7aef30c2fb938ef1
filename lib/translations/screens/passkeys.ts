import { defineTexts } from '@/lib/translations/define-texts';

export const passkeys = defineTexts({
  de: {
    title: 'Passkeys',
    offer: 'Nächstes Mal ohne Code?',
    notNow: 'Nicht jetzt',
    add: 'Passkey anlegen',
    added: 'Passkey angelegt',
    none: 'Noch kein Passkey',
    why: 'Mit einem Passkey meldest du dich per Fingerabdruck, Gesicht oder PIN an. Der Code per E-Mail funktioniert weiterhin.',
    unsupported: 'Dieses Gerät kann keine Passkeys anlegen.',
    obstacle: {
      duplicate: 'Dieses Gerät hat schon einen Passkey für dein Konto.',
      missing: 'Auf diesem Gerät gibt es keinen Passkey für Kannwas. Melde dich mit einem Code an.',
      cancelled: 'Kein Passkey auf diesem Gerät? Dann melde dich mit einem Code an.',
      noBiometrics:
        'Für Passkeys braucht die App Face ID oder Touch ID. Schalte das ein oder nutze den Code per E-Mail.',
    },
    created: 'Angelegt am {{date}}',
    lastUsed: 'Zuletzt benutzt am {{date}}',
    remove: 'Entfernen',
    removeNamed: 'Passkey {{name}} entfernen',
    removeQuestion: 'Passkey entfernen?',
    removeEffect:
      'Du kannst dich dann nicht mehr damit anmelden. Der Code per E-Mail funktioniert weiterhin.',
  },
  en: {
    title: 'Passkeys',
    offer: 'Skip the code next time?',
    notNow: 'Not now',
    add: 'Add a passkey',
    added: 'Passkey added',
    none: 'No passkey yet',
    why: 'A passkey signs you in with your fingerprint, face or PIN. The e-mailed code keeps working.',
    unsupported: 'This device cannot create passkeys.',
    obstacle: {
      duplicate: 'This device already has a passkey for your account.',
      missing: 'There is no passkey for Kannwas on this device. Sign in with a code.',
      cancelled: 'No passkey on this device? Then sign in with a code.',
      noBiometrics: 'For passkeys, the app needs Face ID or Touch ID. Turn it on, or use the e-mailed code.',
    },
    created: 'Added on {{date}}',
    lastUsed: 'Last used on {{date}}',
    remove: 'Remove',
    removeNamed: 'Remove passkey {{name}}',
    removeQuestion: 'Remove this passkey?',
    removeEffect: 'You will no longer be able to sign in with it. The e-mailed code keeps working.',
  },
});
