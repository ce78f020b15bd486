import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { addPhotos, deletePhoto, loadPhotos } from '@/services/training/photos';
import type { Photo } from '@/src/types/history';

export const usePhotos = (workoutId: string): UseQueryResult<Photo[]> =>
  useLocalQuery({
    key: ['photos', workoutId],
    reads: ['photos'],
    load: (runtime) => loadPhotos(runtime, workoutId),
  });

export const attachPhotos = defineAction(['photos'], addPhotos);

export const removePhoto = defineAction(['photos'], deletePhoto);
