import type { Translation } from '@/src/types/translation';
import type { stats as english } from '../en/stats';

export const stats: Translation<typeof english> = {
  percent: '{{value}}\u00a0%',
  cards: {
    recovery: 'Erholung',
    insights: 'Einblicke',
    records: 'Rekorde',
    volume: 'Volumen',
    consistency: 'Regelmäßigkeit',
    weight: 'Gewichtstrend',
    maintenance: 'Erhaltungskalorien',
    measurements: 'Körpermaße',
    vitals: 'Vitalwerte',
  },
  layout: {
    title: 'Karten anpassen',
    hint: 'Hake die Karten ab, die du sehen willst. Die Pfeile ändern die Reihenfolge.',
    moveUp: '{{name}} nach oben',
    moveDown: '{{name}} nach unten',
    allHidden: 'Alle Karten sind ausgeblendet',
  },
  weeks: {
    empty:
      'Keine beendeten Trainings in diesem Zeitraum. Trage eines ein oder wähle einen längeren Zeitraum.',
    total: 'Gesamt',
    workouts: 'Trainings',
    since: 'seit {{date}}',
    perWeek: 'Pro Woche',
    average_one: 'über {{count, number}} Woche',
    average_other: 'über {{count, number}} Wochen',
    noAverage: 'nach der ersten Woche',
    thisWeek: 'Diese Woche',
    weekOf: 'Ab {{date}}',
    latest: 'Letzte Wochen',
    chart: 'Niedrigste abgeschlossene Woche: {{least}}. Höchste: {{most}}.',
    rule: 'Wochen beginnen am Montag. Der Schnitt lässt die laufende Woche aus und zählt Wochen ohne Training mit.',
    volumeRule: 'Volumen ist Gewicht × Wiederholungen der abgehakten Sätze, ohne Aufwärmsätze.',
  },
  records: {
    empty: 'Keine Übungen in diesem Zeitraum. Trage ein Training ein oder wähle einen längeren Zeitraum.',
    about: 'Die Rekorde aller Zeiten für die Übungen dieses Zeitraums, die häufigste zuerst.',
    none: 'Noch kein Rekord',
  },
  recovery: {
    guidance: 'Eine Trainingshilfe, kein ärztlicher Rat.',
    empty: 'Keine Sätze in den letzten 7 Tagen. Muskeln färben sich, sobald du sie trainierst.',
    bands: { ready: 'Bereit', recovering: 'In Erholung', tired: 'Ermüdet' },
    muscles: 'Alle Muskeln',
    allReady: 'Jeder Muskel liegt bei mindestens {{lowest}}.',
    lowest: 'Am wenigsten erholt: {{muscles}}',
    readiness: 'Bereitschaft',
    behind: 'Sätze der letzten 7 Tage',
    noSets: 'Keine Sätze für diesen Muskel in den letzten 7 Tagen.',
    secondary: 'Hilfsmuskel, zählt halb',
    sleep_one: 'Du hast letzte Nacht {{duration}} geschlafen. Das senkt die Bereitschaft um {{count}} Punkt.',
    sleep_other:
      'Du hast letzte Nacht {{duration}} geschlafen. Das senkt die Bereitschaft um {{count}} Punkte.',
    rule: 'Jeder abgehakte Satz ermüdet einen Muskel je nach Anstrengung und klingt über 7 Tage ab. Dropsätze und Hilfsmuskeln zählen halb, Aufwärmsätze gar nicht. Weniger als 7 Stunden Schlaf ziehen bis zu 10 Punkte ab. Die Werte sind Schätzungen.',
  },
  insights: {
    empty:
      'Noch nichts zu berichten. Einblicke brauchen Ernährungsziele und {{days}} vollständig erfasste Tage oder einen aktiven Plan und ein aktuelles Training.',
    protein:
      'Du hast an {{days}} der letzten {{span}} Tage im Schnitt {{average}}\u00a0g Protein erfasst, bei einem Ziel von {{target}}\u00a0g.',
    kcal: 'Du hast an {{days}} der letzten {{span}} Tage im Schnitt {{average}}\u00a0kcal erfasst, bei einem Ziel von {{target}}\u00a0kcal.',
    tired: 'Als Nächstes kommt {{routine}}. Noch in Erholung: {{muscles}}.',
    ready: 'Als Nächstes kommt {{routine}}. Die Hauptmuskeln liegen bei mindestens {{lowest}}.',
  },
};
