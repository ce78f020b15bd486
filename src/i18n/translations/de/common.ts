import type { Translation } from '@/src/types/translation';
import type * as english from '../en/common';

export const common: Translation<typeof english.common> = {
  tabs: { train: 'Training', nutrition: 'Ernährung', stats: 'Statistik', settings: 'Einstellungen' },
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  remove: 'Entfernen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  undo: 'Rückgängig',
  name: 'Name',
  note: 'Notiz',
  date: 'Datum',
  time: 'Uhrzeit',
  today: 'Heute',
  yesterday: 'Gestern',
  moveUp: 'Nach oben',
  moveDown: 'Nach unten',
  loading: 'Wird geladen',
  clearSearch: 'Suche leeren',
  increase: '{{label}} erhöhen',
  decrease: '{{label}} verringern',
  optionsFor: 'Optionen für {{name}}',
  openSettings: 'Einstellungen öffnen',
  browserSettings: 'Im Browser erlaubst du es in den Website-Einstellungen neben der Adresse.',
  previousMonth: 'Voriger Monat',
  nextMonth: 'Nächster Monat',
  minutes: '{{minutes}} Min.',
  hoursMinutes: '{{hours}} Std. {{minutes}} Min.',
  range: { label: 'Zeitraum', month: '1M', quarter: '3M', halfYear: '6M', year: '1J', all: 'Alle' },
  saveFailed:
    'Das ließ sich nicht speichern; nichts wurde geändert. Prüfe den freien Speicher und versuche es erneut.',
  loadFailedTitle: 'Das ließ sich nicht laden',
  loadFailed: 'Deine Daten sind unverändert.',
  unsaved: {
    title: 'Änderungen verwerfen?',
    message: 'Sie sind noch nicht gespeichert.',
    discard: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
};

export const startup: Translation<typeof english.startup> = {
  failedTitle: 'Dein Log ließ sich nicht öffnen',
  failed: 'Nichts wurde geändert. Prüfe den freien Speicher und versuche es erneut.',
  openElsewhere: 'Die App ist in einem anderen Tab geöffnet. Schließe ihn und versuche es erneut.',
  migrationFailed: 'Die Umstellung auf diese Version ist fehlgeschlagen. Deine Daten sind unverändert.',
  newerData:
    'Es stammt aus einer neueren Version der App. Deine Daten sind unverändert: Aktualisiere die App, um sie zu öffnen.',
  crashTitle: 'Etwas ist schiefgegangen',
  crash: 'Alles, was du eingetragen hast, ist gespeichert.',
  notFoundTitle: 'Diese Seite gibt es nicht',
  goHome: 'Zurück zum Training',
};

export const validation: Translation<typeof english.validation> = {
  required: 'Pflichtfeld',
  notANumber: 'Gib eine Zahl ein',
  wholeNumber: 'Gib eine ganze Zahl ein',
  range: 'Gib {{min, number(useGrouping: false)}} bis {{max, number(useGrouping: false)}} ein',
  step: 'Nur Schritte von {{step, number}}',
  ambiguousNumber: 'Mehrdeutig: Schreibe {{large}} oder höchstens zwei Nachkommastellen',
  tooLong: 'Höchstens {{max, number}} Zeichen',
  date: 'Gib ein gültiges Datum ein',
};
