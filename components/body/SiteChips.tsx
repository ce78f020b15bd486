import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ToggleChip } from '@/components/ui/Chip';
import { useMetricText } from '@/hooks/body/use-metric-text';

interface SiteChipsProps {
  sites: string[];
  selected: string;
  onSelect: (site: string) => void;
  children?: ReactNode;
}

export function SiteChips({ sites, selected, onSelect, children }: SiteChipsProps): ReactElement {
  const text = useMetricText();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {sites.map((site) => (
        <View key={site} className="max-w-full">
          <ToggleChip
            text={text.name({ site })}
            selected={site === selected}
            onPress={() => onSelect(site)}
          />
        </View>
      ))}
      {children}
    </View>
  );
}
