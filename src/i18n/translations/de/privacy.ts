import type { Translation } from '@/src/types/translation';
import type { privacy as english } from '../en/privacy';

export const privacy: Translation<typeof english> = {
  title: 'Was das Handy verlässt',
  promises: {
    storage:
      'Dein Log und deine Fotos liegen in der Sandbox der App, geschützt durch die Dateiverschlüsselung des Handys. Ein KI-Schlüssel liegt im Schlüsselbund. Es gibt kein Konto, keine Werbung und keine Absturzberichte.',
    cloud:
      'Vom automatischen Cloud-Backup des Handys sind sie ausgenommen. Die einzige weitere Kopie ist also eine Sicherung, die du selbst anlegst.',
    health:
      'Gesundheitsdaten werden nur gelesen und geschrieben, wenn du das einschaltest. Gelesenes bleibt auf dem Handy, abgesehen von deinen eigenen Sicherungen.',
    speech: 'Sprache wird auf diesem Handy erkannt oder gar nicht.',
  },
  requestsTitle: 'Alle möglichen Anfragen der App',
  requestsIntro:
    'Mit den Standardeinstellungen stellt sie von sich aus keine. Wie jeder Server sehen auch diese die Adresse, von der eine Anfrage kommt.',
  when: 'Wann: {{trigger}}',
  holds: 'Inhalt: {{content}}',
  requests: {
    barcode: {
      to: 'Open Food Facts: Produkt',
      when: 'Du scannst oder tippst einen unbekannten Barcode oder wählst einen Online-Treffer.',
      holds: 'der Barcode.',
    },
    search: {
      to: 'Open Food Facts: Suche',
      when: 'Du suchst online, und einmal pro Posten, den die Mahlzeiterkennung findet.',
      holds: 'die Suchwörter und deine Sprache.',
    },
    catalogs: {
      to: 'Katalog-Download (GitHub oder eigene Adresse)',
      when: 'Du lädst BLS oder OpenExerciseDB herunter.',
      holds: 'nichts über dich.',
    },
    models: {
      to: 'Dein KI-Anbieter: Modellliste',
      when: 'Du testest deinen Schlüssel.',
      holds: 'der Schlüssel.',
    },
    analysis: {
      to: 'Dein KI-Anbieter: Mahlzeiterkennung',
      when: 'KI ist mit Schlüssel eingeschaltet und du sendest ein Foto oder eine Beschreibung.',
      holds:
        'der Schlüssel, der Modellname, deine Sprache, die Beschreibung oder das verkleinerte Foto ohne Metadaten, mit Tiefensensor auch die Größe des Ausschnitts.',
    },
    usage: {
      to: 'Nutzungsstatistik',
      when: 'Sie ist eingeschaltet: alle zehn Minuten und beim Verlassen der App.',
      holds:
        'eine zufällige Kennung und wie oft App, Tabs, Import, Sicherung und Scanner geöffnet wurden. Nie deine Einträge oder deine IP-Adresse.',
    },
    erasure: {
      to: 'Löschung der Nutzungsstatistik',
      when: 'Du forderst sie an.',
      holds: 'die zufällige Kennung, die danach ersetzt wird.',
    },
  },
  usage: {
    title: 'Nutzungsstatistik',
    summary: 'Sendet mit einer zufälligen Kennung, wie oft Ansichten geöffnet werden. Nie deine Einträge.',
    noEndpoint: 'Diese Version hat keine Statistikadresse, also wird nichts gesendet.',
    erase: 'Löschung anfordern',
    erased: 'Löschung bestätigt. Du hast eine neue Kennung.',
    nothingSent: 'Es wurde nichts gesendet, also gibt es nichts zu löschen.',
    unconfirmed:
      'Die Löschung ist nicht bestätigt. Die alte Kennung bleibt nur für einen neuen Versuch gespeichert.',
  },
  about: {
    title: 'Über die App',
    version: 'Version {{version}} · quelloffen unter der MIT-Lizenz',
    credits: 'Datenquellen',
    modelLabelled:
      'Die Muskeln der eingebauten Übungen und die als typische Werte markierten Lebensmittel hat ein Modell zugeordnet.',
  },
};
