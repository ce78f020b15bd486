import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PermissionNotice } from '@/components/ui/Notice';
import { LoadError } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_PHOTOS_PER_WORKOUT } from '@/constants/limits';
import { attachPhotos, usePhotos } from '@/hooks/training/use-photos';
import type { Photo } from '@/src/types/history';
import type { ImageSource } from '@/src/types/images';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactElement {
  const { t } = useTranslation();
  const [shownId, setShownId] = useState<string | null>(null);
  const shown = photos.findIndex(({ id }) => id === shownId);
  return (
    <View className="-mx-1 flex-row pt-1">
      {photos.map((photo, index) => {
        const label = t('history.photos.position', { number: index + 1, total: photos.length });
        return (
          <View key={photo.id} className="w-1/4 px-1">
            <Touchable
              label={label}
              onPress={() => setShownId(photo.id)}
              className="aspect-square overflow-hidden rounded-xl bg-page"
            >
              <PhotoImage photo={photo} label={label} fit="cover" />
            </Touchable>
          </View>
        );
      })}
      {shown >= 0 && <PhotoViewer photos={photos} index={shown} onShow={setShownId} />}
    </View>
  );
}

/** A card with the photos of an active or finished workout. */
export const WorkoutPhotos = memo(function WorkoutPhotos({ workoutId }: { workoutId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePhotos(workoutId);
  const [refused, setRefused] = useState<ImageSource | null>(null);
  const [adding, setAdding] = useState(false);
  const add = async (source: ImageSource): Promise<void> => {
    setAdding(true);
    const outcome = await attachPhotos(workoutId, source);
    setAdding(false);
    setRefused(outcome.ok && outcome.value === 'denied' ? source : null);
  };
  if (query.isError) return <LoadError error={query.error} onRetry={query.refetch} />;
  const photos = query.data ?? [];
  return (
    <Card className="gap-1 pb-1">
      <View className="flex-row justify-between">
        <Text role="heading" variant="label" tone="muted">
          {t('history.photos.title')}
        </Text>
        <Text variant="captionStrong" tone="muted" tabular>
          {adding
            ? t('history.photos.adding')
            : t('history.photos.used', { used: photos.length, max: MAX_PHOTOS_PER_WORKOUT })}
        </Text>
      </View>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {refused && <PermissionNotice text={t(`history.photos.${refused}.refused`)} />}
      <View className="flex-row">
        {SOURCES.map(({ source, icon }) => (
          <TextButton
            key={source}
            icon={icon}
            title={t(`history.photos.${source}.title`)}
            label={t(`history.photos.${source}.label`)}
            disabled={adding}
            onPress={() => add(source)}
            className="flex-1"
          />
        ))}
      </View>
    </Card>
  );
});
