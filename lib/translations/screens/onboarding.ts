import { defineTexts } from '@/lib/translations/define-texts';
import { errors } from './errors';
import { pickers } from './pickers';

export const onboarding = defineTexts({
  de: {
    title: 'Dein Profil',
    intro: {
      title: 'Sag einfach, was du kannst',
      text: 'Sechs kurze Fragen, kein Lebenslauf. Eine Firma sieht dein Profil erst, wenn du dich bei ihr bewirbst.',
    },
    question: {
      firstName: 'Hallo! Wie heißt du? Dein Vorname reicht.',
      skills:
        'Schön, dass du da bist, {{name}}! Was hast du schon gemacht, bezahlt oder nicht? Nenne einen Beruf oder sag, was du kannst.',
      areas: 'In welchen Bereichen möchtest du arbeiten? Was zu dir passt, habe ich schon gewählt.',
      jobType: 'Suchst du einen flexiblen Job, zum Beispiel einen Minijob, oder eine Festanstellung?',
      place: 'Wo suchst du Arbeit? Firmen sehen nie deinen Ort, nur die ungefähre Entfernung.',
      radiusKm: 'Letzte Frage: Wie weit darf ein Job von {{place}} entfernt sein?',
    },
    correction: {
      firstName: 'Wie soll ich dich nennen?',
      skills: 'Was möchtest du an deinen Fähigkeiten ändern?',
      areas: 'Welche Bereiche sollen es sein?',
      jobType: 'Was suchst du lieber: flexibel, fest oder beides?',
      place: 'Wo soll ich lieber suchen?',
      radiusKm: 'Wie weit darf der Weg sein?',
    },
    reply: {
      nameUnclear: 'Das habe ich nicht verstanden. Schreib bitte nur deinen Vornamen.',
      skillsStated: 'Das habe ich verstanden. Entferne, was nicht stimmt, oder erzähl mir mehr.',
      skillsTypical: 'Das gehört oft zu dieser Arbeit. Was davon kannst du?',
      skillsClose: 'Da bin ich nicht sicher. Kannst du etwas davon?',
      skillsUnclear:
        'Das kenne ich noch nicht. Was hast du dabei genau gemacht? Du kannst auch nach Bereich stöbern.',
      askAboutHome: 'Kein Problem, jeder kann was. Was machst du zu Hause oder für Familie und Freunde?',
      askAboutBasics:
        'Welche Sprachen sprichst du? Hast du einen Führerschein, oder kennst du dich am Computer aus?',
      askToBrowse: 'Dann stöbere in einem Bereich, der dir gefällt. Eine Fähigkeit reicht für den Anfang.',
      areasUnclear: 'Das habe ich nicht verstanden. Tippe die Bereiche an, die du möchtest.',
      jobTypeUnclear: 'Das habe ich nicht verstanden. Flexibel, fest oder beides?',
      placeNotFound: errors.de.place_not_found,
      placeNamesakes: 'Dazu gibt es mehrere Orte. Welchen meinst du?',
      placeElsewhere: 'Nenne mir bitte deinen Ort oder deine Postleitzahl.',
      positionFound:
        'Du bist gerade bei {{place}}. Soll ich dort suchen? Wenn nicht, nenne mir einen anderen Ort.',
      positionDenied: pickers.de.place.denied,
      positionUnavailable: pickers.de.place.unavailable,
      radiusUnclear: 'Wie viele Kilometer sind das etwa?',
    },
    farewell: 'Danke, {{name}}! Das war schon alles.',
    placeholder: {
      firstName: 'Dein Vorname',
      skills: 'Ich war … Ich kann …',
      areas: 'Oder schreib es',
      jobType: 'Oder schreib es',
      place: 'Ort oder PLZ',
      radiusKm: 'Oder schreib es',
    },
    answer: 'Deine Antwort',
    send: 'Senden',
    correct: '{{label}} ändern',
    keep: 'Bei „{{answer}}“ bleiben',
    searchHere: 'Ja, dort suchen',
    finish: 'Meine Jobs zeigen',
    soFar: 'Deine Antworten',
    signOut: {
      action: 'Abmelden',
      title: 'Falsche Adresse?',
      text: 'Du bist als {{email}} angemeldet. Wenn du dich abmeldest, werden deine Antworten gelöscht.',
    },
  },
  en: {
    title: 'Your profile',
    intro: {
      title: 'Just say what you can do',
      text: 'Six short questions, no résumé. A company sees your profile only after you apply there.',
    },
    question: {
      firstName: 'Hello! What is your name? Your first name is enough.',
      skills:
        'Good to have you here, {{name}}! What have you done before, paid or not? Name a job, or say what you can do.',
      areas: 'Which areas would you like to work in? I have ticked what suits you.',
      jobType: 'Are you looking for a flexible job, such as a side job, or a permanent one?',
      place: 'Where are you looking for work? Companies never see your place, only the rough distance.',
      radiusKm: 'Last question: how far from {{place}} may a job be?',
    },
    correction: {
      firstName: 'What shall I call you?',
      skills: 'What would you like to change about your skills?',
      areas: 'Which areas shall it be?',
      jobType: 'What would you prefer: flexible, permanent or both?',
      place: 'Where shall I search instead?',
      radiusKm: 'How far may a job be?',
    },
    reply: {
      nameUnclear: 'I did not get that. Please write just your first name.',
      skillsStated: 'This is what I understood. Remove what is wrong, or tell me more.',
      skillsTypical: 'These often go with that work. Which of them can you do?',
      skillsClose: 'I am not sure about that. Can you do any of these?',
      skillsUnclear: 'I do not know that yet. What exactly did you do there? You can also browse by area.',
      askAboutHome:
        'No problem, everyone is good at something. What do you do at home, or for family and friends?',
      askAboutBasics:
        'Which languages do you speak? Do you have a driving licence, or can you use a computer?',
      askToBrowse: 'Then browse an area that you like. One skill is enough to start.',
      areasUnclear: 'I did not get that. Tap the areas that you would like.',
      jobTypeUnclear: 'I did not get that. Flexible, permanent or both?',
      placeNotFound: errors.en.place_not_found,
      placeNamesakes: 'Several places match. Which one do you mean?',
      placeElsewhere: 'Please tell me your town or postcode.',
      positionFound: 'You are near {{place}} right now. Shall I search there? If not, tell me another place.',
      positionDenied: pickers.en.place.denied,
      positionUnavailable: pickers.en.place.unavailable,
      radiusUnclear: 'About how many kilometres is that?',
    },
    farewell: 'Thank you, {{name}}! That was all.',
    placeholder: {
      firstName: 'Your first name',
      skills: 'I was … I can …',
      areas: 'Or type it',
      jobType: 'Or type it',
      place: 'Town or postcode',
      radiusKm: 'Or type it',
    },
    answer: 'Your answer',
    send: 'Send',
    correct: 'Change: {{label}}',
    keep: 'Keep “{{answer}}”',
    searchHere: 'Yes, search there',
    finish: 'Show my jobs',
    soFar: 'Your answers',
    signOut: {
      action: 'Sign out',
      title: 'Wrong address?',
      text: 'You are signed in as {{email}}. Signing out deletes your answers.',
    },
  },
});
