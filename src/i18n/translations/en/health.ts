export const health = {
  title: 'Health store',
  intro: 'Exchanges the last 30 days with Apple Health or Health Connect, only when you ask.',
  sync: 'Sync now',
  syncing: 'Syncing…',
  failed: 'The sync stopped before it was done. Your log is safe; try again.',
  read: {
    title: 'Read vitals',
    summary: 'Steps, sleep and resting pulse',
    done_one: '{{count}} value read.',
    done_other: '{{count}} values read.',
  },
  write: {
    title: 'Write your log',
    summary: 'Weigh-ins, workouts and daily nutrition',
    done_one: '{{count}} entry written.',
    done_other: '{{count}} entries written.',
  },
  problem: {
    unavailable:
      'This device has no health store, or it needs an update. You can still enter vitals yourself.',
    readRefused: 'Reading is not allowed. You can still enter vitals yourself.',
    writeRefused: 'Writing is not allowed.',
    noData: 'No data; check Health access.',
    partlyWritten: 'Only some kinds of entries may be written.',
  },
};
