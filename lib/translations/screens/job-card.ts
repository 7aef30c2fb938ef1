import { defineTexts } from '@/lib/translations/define-texts';

export const jobCard = defineTexts({
  de: {
    score: '{{score, number}}\u00a0%',
    scoreLabel: 'So gut passt der Job',
    verdict: {
      great: 'Passt sehr gut',
      good: 'Passt gut',
      fair: 'Passt zum Teil',
      slim: 'Einen Versuch wert',
    },
    hasAllRequired: 'Alles Nötige kannst du',
    lacksRequired_one: '{{count}} nötige Fähigkeit fehlt',
    lacksRequired_other: '{{count}} nötige Fähigkeiten fehlen',
    noPay: 'Keine Angabe zur Bezahlung',
  },
  en: {
    score: '{{score, number}}%',
    scoreLabel: 'Match score',
    verdict: {
      great: 'Great fit',
      good: 'Good fit',
      fair: 'Partial fit',
      slim: 'Worth a try',
    },
    hasAllRequired: 'You have all it needs',
    lacksRequired_one: '{{count}} required skill missing',
    lacksRequired_other: '{{count}} required skills missing',
    noPay: 'Pay not stated',
  },
});
