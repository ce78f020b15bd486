import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';

const LINKS = {
  '/body': { icon: Scale, title: 'bodyweight.title', summary: 'bodyweight.summary' },
  '/body/measurements': {
    icon: Ruler,
    title: 'body.measurements.title',
    summary: 'body.measurements.summary',
  },
  '/body/vitals': { icon: HeartPulse, title: 'body.vitals.title', summary: 'body.vitals.summary' },
  '/body/goals': { icon: Target, title: 'bodyweight.goal.all', summary: 'bodyweight.goal.allSummary' },
  '/body/maintenance': { icon: Flame, title: 'maintenance.title', summary: 'maintenance.summary' },
  '/body/check-in': {
    icon: CalendarCheck,
    title: 'maintenance.checkIn.title',
    summary: 'maintenance.checkIn.summary',
  },
} as const;

/** A row for a `RowGroup`. */
export function BodyLink({ to }: { to: keyof typeof LINKS }): ReactElement {
  const { t } = useTranslation();
  const { icon, title, summary } = LINKS[to];
  return <ListRow icon={icon} title={t(title)} subtitle={t(summary)} onPress={() => router.navigate(to)} />;
}
