import type { AdWords } from '../../ads/ad-words';

export const AD_WORDS: AdWords = {
  tasks: `*aufgabe*, taetigkeit*, stellenbeschreibung, dein job, ihr job, verantwortung*, bewegst, bewegen, machst,
    wirkungs*, herausforderung, arbeitsalltag`,
  demands: `*profil, anforderung*, *voraussetzung*, qualifikation*, *kenntnisse, kompetenzen, faehigkeiten, mitbring*,
    bringst, bringen sie, sie bringen, wir erwarten, erwarten wir, erwartungen, wuenschen wir, wir wuenschen,
    zeichnet dich, zeichnet sie, auszeichnet, talente, staerken`,
  otherMatters: `biete*, *angebot, benefit*, vorteile, leistungen, ueber uns, wir sind, wer wir, warum, *bewerbung*,
    bewirb*, bewerben, kontakt*, *unterlagen, ansprechp*, arbeitgeber, arbeitsort, *entgelt, *gehalt, entlohnung,
    freuen, freu, zuschuss, rabatt*, kostenlos*, gratis, unterkunft`,
  demanded: `*erfahrung*, *kenntnis*, erforderlich*, voraussetzung*, vorausgesetzt, voraus, notwendig, zwingend, abgeschlossen*,
    verfuegen, verfuegst, besitzen, besitzt, beherrsch*, sprichst, sprechen, *fuehrerschein*, *praxis`,
  plus: `von vorteil, vorteilhaft, wuenschenswert*, erwuenscht, ein plus, pluspunkt*, waere, waeren, kein muss,
    nicht zwingend, keine bedingung, nicht bedingung, hilfreich, gern gesehen, gerne gesehen, grossem vorteil`,
  ideally: 'idealerweise, im idealfall, vorzugsweise, bevorzugt, optimalerweise, bestenfalls, gerne auch',
  apprenticeship: `azubi*, auszubildende*, lehrling*, lehrstelle*, lernende*, ausbildungsplatz, ausbildung, *lehre,
    *praktikum, *praktikant*, zivildienst*, fsj, bundesfreiwillig*`,
  training: 'mit ausbildung, mit lehre, ohne ausbildung, abgeschlossen*',
  beginnersWelcome: `quereinst*, berufseinsteig*, berufsanfaeng*, ungelernt*, keine vorkenntnisse, ohne vorkenntnisse,
    keine *erfahrung, ohne *erfahrung, angelernt, lernen dich an, lernen sie an`,
  noBeginners: 'kein* quereinst*, kein* berufs*er, nicht fuer quereinst*, nicht fuer berufs*er',
};
