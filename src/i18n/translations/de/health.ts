import type { Translation } from '@/src/types/translation';
import type { health as english } from '../en/health';

export const health: Translation<typeof english> = {
  title: 'Gesundheitsdaten',
  intro: 'Gleicht die letzten 30 Tage mit Apple Health oder Health Connect ab, nur auf deinen Wunsch.',
  sync: 'Jetzt abgleichen',
  syncing: 'Wird abgeglichen …',
  failed: 'Der Abgleich wurde nicht fertig. Deine Einträge sind sicher; versuch es noch einmal.',
  read: {
    title: 'Vitalwerte lesen',
    summary: 'Schritte, Schlaf und Ruhepuls',
    done_one: '{{count}} Wert gelesen.',
    done_other: '{{count}} Werte gelesen.',
  },
  write: {
    title: 'Einträge schreiben',
    summary: 'Gewicht, Trainings und tägliche Ernährung',
    done_one: '{{count}} Eintrag geschrieben.',
    done_other: '{{count}} Einträge geschrieben.',
  },
  problem: {
    unavailable:
      'Dieses Gerät hat keine Gesundheits-App, oder sie braucht ein Update. Vitalwerte kannst du selbst eintragen.',
    readRefused: 'Lesen ist nicht erlaubt. Vitalwerte kannst du selbst eintragen.',
    writeRefused: 'Schreiben ist nicht erlaubt.',
    noData: 'Keine Daten; prüfe den Health-Zugriff.',
    partlyWritten: 'Nur manche Arten von Einträgen dürfen geschrieben werden.',
  },
};
