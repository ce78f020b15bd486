import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Photo } from '@/src/types/history';

interface PhotoImageProps {
  photo: Photo;
  label: string;
  fit: 'cover' | 'contain';
}

export function PhotoImage({ photo, label, fit }: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  if (photo.uri === null) {
    return (
      <View className="flex-1 items-center justify-center gap-1 bg-page">
        <Icon glyph={ImageOff} tone="muted" />
        <Text variant="caption" tone="muted" className="text-center">
          {t('history.photos.missing')}
        </Text>
      </View>
    );
  }
  // A disk cache would keep a copy after the photo is deleted.
  return (
    <Image
      source={{ uri: photo.uri }}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      style={{ flex: 1 }}
    />
  );
}
