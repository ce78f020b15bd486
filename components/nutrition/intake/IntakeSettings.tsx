import Bell from 'lucide-react-native/icons/bell';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useReminderSwitch } from '@/hooks/nutrition/intake/use-reminder-switch';
import { DRINK_KINDS, type DrinkKind } from '@/src/types/intake';
import { DrinkSettingsSheet } from './DrinkSettingsSheet';

const ICONS = { water: Droplet, caffeine: Coffee };

export function IntakeSettings(): ReactElement {
  const { t } = useTranslation();
  const { on, obstacle, change, allowAlarms } = useReminderSwitch();
  const [adjusting, setAdjusting] = useState<DrinkKind | null>(null);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('intake.reminders.title')}
          subtitle={t('intake.reminders.hint')}
          value={on}
          onChange={change}
        />
      </RowGroup>
      {obstacle === 'denied' && <PermissionNotice text={t('intake.reminders.denied')} />}
      {obstacle === 'unavailable' && <Notice text={t('intake.reminders.unavailable')} />}
      {obstacle === 'late' && (
        <Notice
          text={t('intake.reminders.late')}
          action={{ title: t('common.openSettings'), onPress: allowAlarms }}
        />
      )}
      <SectionLabel title={t('intake.drinkSettings.title')} />
      <RowGroup>
        {DRINK_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`intake.drinkSettings.${kind}`)}
            onPress={() => setAdjusting(kind)}
          />
        ))}
      </RowGroup>
      {adjusting && <DrinkSettingsSheet kind={adjusting} onClose={() => setAdjusting(null)} />}
    </>
  );
}
