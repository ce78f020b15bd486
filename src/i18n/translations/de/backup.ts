import type { Translation } from '@/src/types/translation';
import type { backup as english } from '../en/backup';

export const backup: Translation<typeof english> = {
  title: 'Sicherung',
  intro:
    'Dein Log liegt nur auf diesem Gerät. Eine Sicherung ist eine Datei mit allen Einträgen und Fotos. Bewahre eine Kopie woanders auf.',
  last: 'Letzte Sicherung',
  never: 'Noch keine',
  encrypt: 'Mit Passphrase schützen',
  encryptOff: 'Ohne Passphrase können alle die Datei lesen, die sie haben.',
  encryptOn: 'Verlierst du die Passphrase, ist auch die Sicherung unwiederbringlich verloren.',
  passphrase: 'Passphrase',
  repeatPassphrase: 'Passphrase wiederholen',
  passphraseShort: 'Mindestens {{min}} Zeichen',
  passphraseDiffers: 'Die Passphrasen sind nicht gleich',
  create: 'Jetzt sichern',
  creating: 'Sicherung läuft',
  saved: 'Gespeichert als {{name}}',
  missingPhotos_one: '1 Foto fehlt auf diesem Gerät und daher auch in der Sicherung.',
  missingPhotos_other: '{{count, number}} Fotos fehlen auf diesem Gerät und daher auch in der Sicherung.',
  steps: {
    key: 'Schlüssel wird berechnet',
    database: 'Einträge werden kopiert',
    photos: 'Fotos werden kopiert',
    switching: 'Sicherung wird übernommen',
  },
  keepOpen: 'Lass die App so lange geöffnet.',
  restoreSection: 'Wiederherstellen',
  restoreHint: 'Du siehst, was die Datei enthält, bevor sie etwas ersetzt.',
  restore: 'Sicherung einspielen',
  locked: 'Diese Sicherung ist geschützt.',
  unlock: 'Sicherung öffnen',
  otherFile: 'Andere Datei wählen',
  madeAt: 'Sicherung vom {{date}}',
  onDevice: 'Jetzt',
  inFile: 'Sicherung',
  countRow: '{{name}}: jetzt {{present}}, in der Sicherung {{restored}}',
  counts: {
    workouts: 'Trainings',
    photos: 'Fotos',
    routines: 'Routinen',
    foodEntries: 'Essenseinträge',
    foods: 'Meine Lebensmittel',
    intakes: 'Einnahmen',
    weighIns: 'Wiegungen',
  },
  replaces:
    'Die Sicherung ersetzt alles in der App. Das lässt sich nicht rückgängig machen. Deine Wahl zu Gesundheitsdaten, KI, Erinnerungen und Nutzungsstatistik bleibt.',
  confirmRestore: 'Alle Daten ersetzen',
  restored: 'Sicherung eingespielt',
  deleteAll: {
    section: 'Neu anfangen',
    title: 'Alle Daten löschen',
    question: 'Alle Daten löschen?',
    message:
      'Alle Trainings, Fotos, Mahlzeiten, Wiegungen und Einstellungen werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen. Sicherungsdateien bleiben erhalten.',
    statistics:
      'Sollen gesendete Statistiken gelöscht werden, fordere das zuerst an: Die nötige Kennung wird mitgelöscht.',
    confirm: 'Alles löschen',
  },
  errors: {
    notABackup: 'Diese Datei ist keine Sicherung dieser App. Sicherungen enden auf .gymbackup.',
    damaged: 'Diese Sicherung ist beschädigt oder unvollständig. Deine Daten sind unverändert.',
    newer:
      'Diese Sicherung stammt aus einer neueren Version. Aktualisiere die App, um sie einzuspielen. Deine Daten sind unverändert.',
    wrongPassphrase: 'Diese Passphrase öffnet die Sicherung nicht.',
    photoPath: 'Diese Sicherung nennt eine Datei, die keines ihrer Fotos ist. Deine Daten sind unverändert.',
    unusable:
      'Diese Sicherung ließ sich nicht öffnen: Sie ist beschädigt, oder dein Speicher ist voll. Deine Daten sind unverändert.',
    tooLarge: 'Eine Sicherung fasst bis zu {{limit}} GB, und diese ist größer.',
    notSaved:
      'Die Sicherung ließ sich nicht speichern. Prüfe den freien Speicher oder wähle einen anderen Ordner.',
    notRestored:
      'Die Sicherung ließ sich nicht einspielen. Deine Daten sind unverändert. Prüfe den freien Speicher und versuche es noch einmal.',
  },
};
