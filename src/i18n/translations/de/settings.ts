import type { Translation } from '@/src/types/translation';
import type * as english from '../en/settings';

export const onboarding: Translation<typeof english.onboarding> = {
  title: 'Gym Log',
  headline: 'Dein Log bleibt auf deinem Handy',
  intro: 'Sätze, Mahlzeiten, Supplemente und Körpergewicht, ohne Konto und ohne Server.',
  aboutYou: 'Über dich (freiwillig)',
  disclaimerTitle: 'Keine medizinische App',
  disclaimer:
    'Erholung, Schlaf, Vitalwerte und Kalorienschätzungen dienen nur der Trainingsplanung. Sie stellen keine Diagnose und ersetzen keinen ärztlichen Rat.',
  understand: 'Verstanden',
};

export const settings: Translation<typeof english.settings> = {
  units: 'Einheiten',
  language: 'Sprache',
  exercises: 'Übungen',
  systemLanguage: 'System',
  sections: {
    training: 'Training',
    nutrition: 'Ernährung und Körper',
    data: 'Deine Daten',
    privacy: 'Datenschutz',
  },
  profile: {
    title: 'Profil',
    purpose:
      'Dient der ersten Kalorienschätzung und der Wertung von Klimmzügen und Dips. Lass aus, was du möchtest.',
    sex: 'Geschlecht',
    male: 'Männlich',
    female: 'Weiblich',
    unstated: 'Keine Angabe',
    birthYear: 'Geburtsjahr',
    heightCm: 'Größe (cm)',
    heightIn: 'Größe (in)',
    startWeight: 'Startgewicht ({{unit}})',
  },
};
