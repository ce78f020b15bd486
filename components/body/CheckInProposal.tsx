import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useFormat } from '@/hooks/ui/use-format';
import { MACROS, type Targets } from '@/src/types/diary';
import type { Proposal } from '@/src/utils/body/check-in';
import { KCAL_PER_KG } from '@/src/utils/body/maintenance-filter';
import { toKg } from '@/src/utils/units';

export function CheckInProposal({
  proposal,
  current,
}: {
  proposal: Proposal;
  current: Targets | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = useBodyFormat();
  const { targets, reason, raisedKcal } = proposal;
  const grams = (value: number): string => `${format.number(value)}\u00a0g`;
  const added = (kcal: number): string => `${format.signed(kcal)}\u00a0kcal`;
  return (
    <>
      <Card className="gap-4">
        <View className="items-center">
          <Text variant="label" tone="muted">
            {t('maintenance.checkIn.proposed')}
          </Text>
          <Text variant="hero">{body.kcal(targets.kcal)}</Text>
          {current && (
            <Text variant="small" tone="muted">
              {t('maintenance.checkIn.now', { value: body.kcal(current.kcal) })}
            </Text>
          )}
        </View>
        <View className="flex-row">
          {MACROS.map((macro) => (
            <StatTile
              key={macro}
              label={t(`maintenance.checkIn.macros.${macro}`)}
              value={grams(targets[macro])}
              detail={current ? t('maintenance.checkIn.now', { value: grams(current[macro]) }) : undefined}
            />
          ))}
        </View>
      </Card>
      {reason && <Notice text={t(`maintenance.checkIn.reason.${reason}`)} />}
      <SectionLabel title={t('maintenance.checkIn.arithmetic')} />
      <RowGroup>
        <ListRow title={t('maintenance.checkIn.estimate')} value={body.kcal(proposal.maintenanceKcal)} />
        <ListRow
          title={t('maintenance.checkIn.forGoal')}
          subtitle={t('maintenance.checkIn.forGoalSum', {
            rate: body.rate(proposal.kgPerWeek),
            energy: format.number(toKg(1, body.unit) * KCAL_PER_KG),
            unit: body.unit,
          })}
          value={added(proposal.forGoalKcal)}
        />
        {raisedKcal > 0 && (
          <ListRow
            title={t('maintenance.checkIn.raised')}
            subtitle={t('maintenance.checkIn.raisedWhy', { kcal: body.kcal(proposal.restingKcal) })}
            value={added(raisedKcal)}
          />
        )}
        <ListRow title={t('maintenance.checkIn.total')} tone="primary" value={body.kcal(targets.kcal)} />
      </RowGroup>
      <Text variant="small" tone="muted" className="px-1">
        {t('maintenance.checkIn.split', { weight: body.trend(proposal.trendKg) })}
      </Text>
    </>
  );
}
