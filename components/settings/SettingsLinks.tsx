import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Glyph } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';

interface SettingsLink {
  to: string;
  icon: Glyph;
  title: string;
  subtitle?: string;
}

export function SettingsLinks({ links }: { links: SettingsLink[] }): ReactElement {
  return (
    <RowGroup>
      {links.map(({ to, ...row }) => (
        <ListRow key={to} {...row} onPress={() => router.navigate(to)} />
      ))}
    </RowGroup>
  );
}
