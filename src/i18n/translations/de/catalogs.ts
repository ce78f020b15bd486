import type { Translation } from '@/src/types/translation';
import type { catalogs as english } from '../en/catalogs';

export const catalogs: Translation<typeof english> = {
  title: 'Kataloge',
  intro: 'Einmal geladen, funktioniert ein Katalog offline. Die Anfrage enthält nichts aus deinem Tagebuch.',
  bls: {
    name: 'BLS 4.0',
    about:
      'Der Bundeslebensmittelschlüssel: über 7.000 Lebensmittel und Gerichte mit deutschen und englischen Namen, Vitaminen und Mineralstoffen.',
    size: 'Etwa 27 MB',
    installed_one: '{{count, number}} Lebensmittel',
    installed_other: '{{count, number}} Lebensmittel',
    credit:
      'Max Rubner-Institut (2025): Bundeslebensmittelschlüssel (BLS), Version 4.0 - Deutsche Nährstoffdatenbank. Karlsruhe. DOI: 10.25826/Data20251217-134202-0. Lizenz: CC BY 4.0 (creativecommons.org/licenses/by/4.0). Aufbereitet von Train Libre. Änderungen: 27 Nährstoffe übernommen, Spuren zählen als null.',
  },
  exercises: {
    name: 'OpenExerciseDB',
    about:
      'Hunderte weitere Übungen und Anleitungen auf Englisch. Deine Übungen behalten Verlauf und Notizen.',
    size: 'Wenige MB',
    installed_one: '{{count, number}} Übung',
    installed_other: '{{count, number}} Übungen',
    credit:
      'OpenExerciseDB (github.com/rfivesix/OpenExerciseDB), auf Grundlage des wger-Projekts (wger.de) und seiner Mitwirkenden. Lizenz: CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0); einige Einträge CC BY-SA 3.0 oder CC0. Jede Anleitung nennt, von wem sie stammt. Änderungen: mit den Übungen der App zusammengeführt.',
  },
  download: 'Herunterladen',
  update: 'Erneut herunterladen',
  chooseFile: 'Datei wählen',
  otherAddress: 'Andere Adresse',
  address: 'Adresse der Datei',
  addressHint: 'Ihre catalog_manifest.json mit der Prüfsumme muss im selben Ordner liegen.',
  badAddress: 'Gib eine Adresse ein, die mit https:// beginnt',
  steps: {
    connecting: 'Startet',
    receiving: '{{done}} MB',
    receivingOf: '{{done}} von {{size}} MB',
    checking: 'Datei wird geprüft',
    installing: 'Wird installiert',
  },
  done: '{{name}} installiert',
  cancelled: 'Abgebrochen. Es wurde nichts geändert.',
  unchanged: 'Es wurde nichts geändert.',
  errors: {
    unreachable:
      'Der Download ist fehlgeschlagen. Prüfe deine Verbindung oder lade die Datei anders und wähle sie hier aus.',
    refused: 'Der Server hat den Download abgelehnt (HTTP {{status}}).',
    noManifest: 'Neben der Datei liegt keine Prüfsumme.',
    checksum: 'Der Download passt nicht zu seiner Prüfsumme.',
    damaged: 'Die Datei ist beschädigt oder unvollständig.',
    wrongFile: 'Diese Datei ist nicht dieser Katalog, oder diese Version kann ihr Format nicht lesen.',
    tooLarge: 'Die Datei ist entpackt größer als {{limit}} MB.',
    storage: 'Der Katalog konnte nicht gespeichert werden. Prüfe deinen freien Speicher.',
  },
  otherSources: 'Weitere Quellen',
  usdaCredit:
    'Mitgelieferte Lebensmittel: U.S. Department of Agriculture, Agricultural Research Service. National Nutrient Database for Standard Reference.',
  musclesCredit:
    'Muskelnamen: OpenExerciseDB, CC BY-SA 4.0. Änderungen: vereinfacht; nur Englisch und Deutsch.',
};
