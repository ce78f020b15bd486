import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '@/components/ui/TextButton';
import { openReceive } from '@/hooks/transfer/open-share';

export function BringIn(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3">
      <TextButton
        title={t('sharing.importWorkouts')}
        icon={Download}
        onPress={() => router.navigate('/transfer/import')}
      />
      <TextButton
        title={t('sharing.receive.routine')}
        icon={Link}
        className="max-w-full"
        onPress={openReceive}
      />
    </View>
  );
}
