import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlays } from '@/components/ui/Overlays';
import { Text } from '@/components/ui/Text';
import { removePhoto } from '@/hooks/training/use-photos';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import type { Photo } from '@/src/types/history';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  photos: readonly Photo[];
  index: number;
  /** Null closes the viewer. */
  onShow: (id: string | null) => void;
}

export function PhotoViewer({ photos, index, onShow }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const photo = photos[index]!;
  const title = t('history.photos.position', { number: index + 1, total: photos.length });
  const close = (): void => onShow(null);
  const step = (by: number): void => onShow(photos.at((index + by) % photos.length)!.id);
  const remove = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('history.photos.removeTitle'),
      message: t('history.photos.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (confirmed && (await removePhoto(photo.id)).ok) close();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
      aria-label={title}
    >
      <View className="flex-1 bg-scrim" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center p-2">
          <IconButton icon={X} tone="onDark" label={t('common.close')} onPress={close} />
          <Text role="heading" variant="strong" tone="onDark" className="flex-1 text-center">
            {title}
          </Text>
          <IconButton icon={Trash} tone="onDark" label={t('history.photos.remove')} onPress={remove} />
        </View>
        <PhotoImage photo={photo} label={title} fit="contain" />
        {photos.length > 1 && (
          <View className="flex-row justify-around p-2">
            <IconButton
              icon={ChevronLeft}
              tone="onDark"
              label={t('history.photos.previous')}
              onPress={() => step(-1)}
            />
            <IconButton
              icon={ChevronRight}
              tone="onDark"
              label={t('history.photos.next')}
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
      <Overlays />
    </Modal>
  );
}
