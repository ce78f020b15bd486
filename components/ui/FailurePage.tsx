import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

interface FailurePageProps {
  title: string;
  message?: string;
  actions: ButtonProps[];
}

/** Fills the window, and needs neither the database nor navigation. */
export function FailurePage({ title, message, actions }: FailurePageProps): ReactElement {
  return (
    <View className="flex-1 justify-center bg-page p-6">
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        {actions.map((action) => (
          <Button key={action.title} {...action} />
        ))}
      </EmptyState>
    </View>
  );
}
