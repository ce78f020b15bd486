import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/colors';
import type { Glyph } from './Icon';
import { IconButton } from './IconButton';
import { ListRow, RowGroup } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  icon: Glyph;
  onPress: () => unknown;
  destructive?: boolean;
}

interface MenuProps {
  title: string;
  /** A false entry is left out, so items can be conditional. */
  items: (MenuItem | false)[];
}

export function MenuSheet({
  title,
  items,
  onClose,
  children,
}: MenuProps & { onClose: () => void; children?: ReactNode }): ReactElement {
  const choose = (item: MenuItem): void => {
    onClose();
    // iOS cannot present the next sheet in the frame that dismisses this one.
    requestAnimationFrame(() => item.onPress());
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.title}
                title={item.title}
                icon={item.icon}
                tone={item.destructive ? 'danger' : 'body'}
                chevron={false}
                onPress={() => choose(item)}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

/** The "⋯" button with its sheet. */
export function MenuButton({ tone, ...menu }: MenuProps & { tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        tone={tone}
        label={t('common.optionsFor', { name: menu.title })}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
