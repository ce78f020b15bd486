import { Platform } from 'react-native';
// Read directly: expo-constants' copy for the web stays in Metro's cache after the file has changed.
import app from '@/app.json';

const { extra, slug, version } = app.expo;

export const OPEN_FOOD_FACTS = {
  ...extra.openFoodFacts,
  // A page may not set its own.
  userAgent: Platform.OS === 'web' ? null : `${slug}/${version}${extra.contact && ` (${extra.contact})`}`,
};

export const CATALOG_ADDRESSES = extra.catalogs;

export const USAGE_URL: string = extra.usageUrl;
