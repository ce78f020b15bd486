import { readdirSync } from 'node:fs';
import { localDateOf } from '@/src/utils/local-day';

/** An address for every file in `app/`, filled in from a seeded history, so that no new screen is missed. */
export function addressesIn(sqlite) {
  const first = (sql) => sqlite.prepare(sql).pluck().get();
  const workout = first('select id from sessions order by started_at desc');
  const routine = first('select id from routines');
  const slot = `date=${localDateOf(Date.now())}&meal=lunch`;
  const filled = {
    '/body/phase/[from]': `/body/phase/${first('select from_date from weight_goals')}`,
    '/exercises/[id]': '/exercises/bench-press-barbell',
    '/food/add': `/food/add?${slot}`,
    '/history/[id]': `/history/${workout}`,
    '/routines/edit': `/routines/edit?id=${routine}`,
    '/session/[id]': `/session/${workout}`,
    '/session/summary': `/session/summary?id=${workout}`,
    '/supplements/[id]': `/supplements/${first('select supplement_id from intake_entries where supplement_id is not null')}`,
    '/transfer/share': `/transfer/share?kind=routine&id=${routine}`,
  };
  const addresses = (readdirSync('app', { recursive: true }) as string[])
    .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, '')}`)
    .map((route) => filled[route] ?? route)
    .sort();
  return addresses;
}
