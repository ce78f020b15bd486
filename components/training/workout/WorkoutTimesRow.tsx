import Clock from 'lucide-react-native/icons/clock';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { useFormat } from '@/hooks/ui/use-format';
import { localDateOf, minuteOfDay } from '@/src/utils/local-day';
import { WorkoutTimesSheet, type WorkoutTimes } from './WorkoutTimesSheet';

export const WorkoutTimesRow = memo(function WorkoutTimesRow({
  editor,
  ...times
}: WorkoutTimes & { editor: WorkoutEditor }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const { startedAt, endedAt, utcOffsetMin } = times;
  const clock = [startedAt, endedAt].flatMap((at) =>
    at === null ? [] : format.time(minuteOfDay(at, utcOffsetMin)),
  );
  return (
    <Card flush>
      <ListRow
        icon={Clock}
        title={t('workout.times.title')}
        subtitle={`${format.date(localDateOf(startedAt, utcOffsetMin), 'full')} · ${clock.join('–')}`}
        onPress={() => setEditing(true)}
      />
      {editing && <WorkoutTimesSheet editor={editor} workout={times} onClose={() => setEditing(false)} />}
    </Card>
  );
});
