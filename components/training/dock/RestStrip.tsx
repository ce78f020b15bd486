import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { openAlarmSettings, useRestAlertState } from '@/hooks/training/rest-alert';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { currentTime, useClockValue } from '@/hooks/ui/use-now';
import { giveFeedback } from '@/hooks/ui/use-press';
import type { Instant } from '@/src/types/core';
import { formatClock } from '@/src/utils/format';
import { MINUTE_MS } from '@/src/utils/local-day';
import { shiftRest, skipRest } from '@/src/utils/training/workout-edits';

const NUDGE_SEC = 15;
/** How long a rest that is over stays on show. */
const LINGER_MS = 5 * MINUTE_MS;

const RestControls = memo(function RestControls({ editor }: { editor: WorkoutEditor }): ReactElement {
  const { t } = useTranslation();
  const shift = (seconds: number) => (): void =>
    void editor.change((workout) => shiftRest(workout, seconds, currentTime()));
  return (
    <View className="flex-row justify-around">
      <TextButton
        tone="secondary"
        title={`−${NUDGE_SEC}`}
        label={t('workout.rest.shorter')}
        onPress={shift(-NUDGE_SEC)}
      />
      <TextButton
        tone="secondary"
        title={`+${NUDGE_SEC}`}
        label={t('workout.rest.longer')}
        onPress={shift(NUDGE_SEC)}
      />
      <TextButton
        title={t('workout.rest.skip')}
        label={t('workout.rest.skipSpoken')}
        onPress={() => editor.change(skipRest)}
      />
    </View>
  );
});

function AlertAdvice(): ReactElement | null {
  const { t } = useTranslation();
  const state = useRestAlertState();
  if (state === 'on') return null;
  if (state === 'denied') return <PermissionNotice text={t('workout.rest.denied')} />;
  const action =
    state === 'late' ? { title: t('common.openSettings'), onPress: openAlarmSettings } : undefined;
  return <Notice text={t(`workout.rest.${state}`)} action={action} />;
}

function useSecondsLeft(endsAt: Instant): number {
  const left = useClockValue(
    useCallback((now) => Math.max(0, Math.ceil((endsAt - now) / 1000)), [endsAt]),
    250,
  );
  const wasResting = useRef(false);
  useEffect(() => {
    if (wasResting.current && left === 0) giveFeedback('success');
    wasResting.current = left > 0;
  }, [left]);
  return left;
}

interface RestStripProps {
  editor: WorkoutEditor;
  startedAt: Instant;
  endsAt: Instant;
}

/** Counts down to a stored deadline, and opens into a sheet that can be read from the bench. */
export const RestStrip = memo(function RestStrip({
  editor,
  startedAt,
  endsAt,
}: RestStripProps): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const left = useSecondsLeft(endsAt);
  const fixable = useRestAlertState((state) => state === 'denied' || state === 'late');
  const longOver = useClockValue(
    useCallback((now) => now > endsAt + LINGER_MS, [endsAt]),
    MINUTE_MS,
  );
  if (longOver) return null;
  const status = left > 0 ? t('workout.rest.resting') : t('workout.rest.over');
  const tone = left > 0 ? 'body' : 'success';
  const bar = (
    <ProgressBar
      label={status}
      hue={left > 0 ? 'primary' : 'success'}
      share={left > 0 ? (left * 1000) / (endsAt - startedAt) : 1}
    />
  );
  return (
    <View className="-mt-2 flex-row items-center border-b border-border">
      <Touchable
        label={t('workout.rest.open', { time: formatClock(left) })}
        onPress={() => setOpen(true)}
        className="flex-1 flex-row items-center gap-2 pl-1 pr-2"
      >
        <Text variant="title" tone={tone} tabular maxFontSizeMultiplier={1.3}>
          {left > 0 ? formatClock(left) : t('workout.rest.go')}
        </Text>
        <View aria-hidden className="flex-1">
          {bar}
        </View>
        {fixable && <Icon glyph={BellOff} tone="primary" size={16} />}
      </Touchable>
      <RestControls editor={editor} />
      {open && (
        <Sheet title={t('workout.rest.title')} onClose={() => setOpen(false)}>
          <Text variant="label" tone="muted" className="text-center">
            {status}
          </Text>
          <Text variant="giant" tone={tone} tabular maxFontSizeMultiplier={1} className="text-center">
            {formatClock(left)}
          </Text>
          {bar}
          <RestControls editor={editor} />
          <AlertAdvice />
        </Sheet>
      )}
    </View>
  );
});
