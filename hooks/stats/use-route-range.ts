import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TIME_RANGES, type TimeRange } from '@/src/types/core';

/** A screen's range. A card's detail starts on the range that the card showed. */
export function useRouteRange(): [TimeRange, (range: TimeRange) => void] {
  const { range } = useLocalSearchParams<{ range?: string }>();
  return useState(TIME_RANGES.find((known) => known === range) ?? 'quarter');
}
