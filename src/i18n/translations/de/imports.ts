import type { Translation } from '@/src/types/translation';
import type { imports as en } from '../en/imports';

export const imports: Translation<typeof en> = {
  copyFailed: 'Das ließ sich nicht kopieren. Speichere es stattdessen als Datei.',
  json: {
    tooLarge: 'Das ist größer als die Grenze von {{megabytes}} MB für JSON.',
    tooDeep: 'Dieses JSON ist tiefer verschachtelt als die Grenze von {{depth}} Ebenen.',
    syntax: 'Das ist kein gültiges JSON: siehe Zeile {{line}}, Spalte {{column}}.',
    unknown: 'Dieses JSON stammt nicht aus dieser App.',
    invalid: 'Zeile {{line}}: Der Wert von „{{field}}“ ist nicht erlaubt.',
    missing: 'Zeile {{line}}: „{{field}}“ fehlt.',
  },
};
