import type { ReactNode } from 'react';

/** The props of the app's four animations. Each platform's version honours "reduce motion". */
export interface SpringProps {
  /** Shrinks a little while the control inside is pressed. */
  children: (pressHandlers: { onPressIn?: () => void; onPressOut?: () => void }) => ReactNode;
  className?: string;
}

export interface FillProps {
  percent: number;
  height: number;
  color: string;
}

export interface AnimatedBoxProps {
  children: ReactNode;
}
