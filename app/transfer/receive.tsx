import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReceiveView } from '@/components/transfer/share/ReceiveView';

/** A share link opens it with `data`. */
export default function ReceiveScreen(): ReactElement {
  const { data } = useLocalSearchParams<{ data?: string }>();
  return <ReceiveView key={data} linkData={data} />;
}
