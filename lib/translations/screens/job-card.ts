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
    skillCount_one: '{{matched, number}} von {{count}} Fähigkeit',
    skillCount_other: '{{matched, number}} von {{count}} Fähigkeiten',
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
    skillCount_one: '{{matched, number}} of {{count}} skill',
    skillCount_other: '{{matched, number}} of {{count}} skills',
    noPay: 'Pay not stated',
  },
});
