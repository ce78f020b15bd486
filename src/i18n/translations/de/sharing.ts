import type { Translation } from '@/src/types/translation';
import type { sharing as english } from '../en/sharing';

export const sharing: Translation<typeof english> = {
  share: 'Teilen',
  saveAndShare: 'Speichern und teilen',
  importWorkouts: 'Importieren',
  titles: { routine: 'Routine teilen', plan: 'Plan teilen', recipe: 'Rezept teilen' },
  gone: 'Das gibt es nicht mehr',
  form: 'Teilen als',
  forms: { link: 'Link', text: 'Text', json: 'JSON' },
  hints: {
    link: 'Der Link selbst enthält alles, was unten steht. Wer ihn hat, kann es lesen. Nichts wird hochgeladen.',
    text: 'Den Text kann jeder lesen. Er endet mit dem Link und lässt sich deshalb in die App einfügen.',
    json: 'Eine Datei für diese App oder für andere Programme.',
  },
  copy: { link: 'Link kopieren', text: 'Text kopieren', json: 'JSON kopieren' },
  copied: 'Kopiert',
  sendFile: 'Als Datei teilen',
  sendFailed: 'Das Teilen hat nicht geklappt. Versuche es noch einmal oder kopiere es.',
  linkIntro: 'Zum Hinzufügen öffne diesen Link oder füge den ganzen Text in die App ein:',
  outline: {
    kinds: { routine: 'Routine', plan: 'Plan', recipe: 'Rezept' },
    exercises_one: '{{count}} Übung',
    exercises_other: '{{count}} Übungen',
    routines_one: '{{count}} Routine',
    routines_other: '{{count}} Routinen',
    rest: 'Pause {{time}}',
  },
  receive: {
    title: 'Geteiltes hinzufügen',
    routine: 'Geteilte Routine hinzufügen',
    recipe: 'Geteiltes Rezept hinzufügen',
    intro:
      'Füge eine Routine, einen Plan oder ein Rezept hinzu, das aus dieser App geteilt wurde. Vorher siehst du eine Vorschau.',
    field: 'Link, Text oder JSON',
    preview: 'Vorschau',
    chooseFile: 'Datei wählen',
    other: 'Etwas anderes wählen',
    new: 'Neu',
    newExercises_one: '{{count}} Übung ist neu und kommt zu deinen eigenen.',
    newExercises_other: '{{count}} Übungen sind neu und kommen zu deinen eigenen.',
    newFoods_one: '{{count}} Lebensmittel ist neu und kommt zu deinen eigenen.',
    newFoods_other: '{{count}} Lebensmittel sind neu und kommen zu deinen eigenen.',
    nameTaken: 'Diesen Namen gibt es bei dir schon. Das Vorhandene bleibt, wie es ist.',
    overlong:
      'Ein Name ist länger als {{name, number}} Zeichen oder eine Notiz länger als {{note, number}}. Der Text bleibt erhalten; kürze ihn beim Bearbeiten.',
    add: { routine: 'Routine hinzufügen', plan: 'Plan hinzufügen', recipe: 'Rezept hinzufügen' },
  },
  errors: {
    empty: 'Füge zuerst einen Link, Text oder JSON ein.',
    noLink: 'Darin steht kein passender Link. Füge die ganze Nachricht ein, mit dem Link am Ende.',
    damaged:
      'Der Link ist abgeschnitten oder wurde verändert. Lass ihn dir noch einmal oder als Datei schicken.',
    tooLarge: 'Das ist größer als die Grenze von {{megabytes}} MB.',
    otherJson: 'Dieses JSON ist keine Routine, kein Plan und kein Rezept. Für Trainings nutze Importieren.',
    newer: 'Das stammt aus einer neueren Version der App. Aktualisiere die App, um es hinzuzufügen.',
    unreadable: 'Die Datei konnte nicht gelesen werden. Wähle sie noch einmal.',
    unshareable:
      'Das ist leer oder enthält einen Wert außerhalb der Grenzen. Bearbeite es und teile es dann erneut.',
  },
};
