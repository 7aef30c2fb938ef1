import { defineTexts } from '@/lib/translations/define-texts';

export const install = defineTexts({
  de: {
    title: 'App installieren',
    offer: 'Mit Kannwas als App bist du schneller wieder hier.',
    hint: 'Ohne App-Store, direkt aus dem Browser',
    action: 'Installieren',
    notNow: 'Nicht jetzt',
    steps: {
      share: 'Tippe im Browser auf „Teilen“. Manchmal steht es im Menü „…“.',
      add: 'Wähle „Zum Home-Bildschirm“ und dann „Hinzufügen“.',
      open: 'Öffne Kannwas dort und melde dich noch einmal an.',
    },
    understood: 'Verstanden',
  },
  en: {
    title: 'Install the app',
    offer: 'With Kannwas as an app, you get back here faster.',
    hint: 'Straight from the browser, with no app store',
    action: 'Install',
    notNow: 'Not now',
    steps: {
      share: 'Tap “Share” in your browser. It may be in the “…” menu.',
      add: 'Choose “Add to Home Screen”, then “Add”.',
      open: 'Open Kannwas from there and sign in once more.',
    },
    understood: 'Got it',
  },
});
