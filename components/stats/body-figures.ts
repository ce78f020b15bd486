import type { BodyPart, Slug } from 'react-native-body-highlighter';
import { bodyBack } from 'react-native-body-highlighter/dist/assets/bodyBack';
import { bodyFemaleBack } from 'react-native-body-highlighter/dist/assets/bodyFemaleBack';
import { bodyFemaleFront } from 'react-native-body-highlighter/dist/assets/bodyFemaleFront';
import { bodyFront } from 'react-native-body-highlighter/dist/assets/bodyFront';
import type { MuscleGroup } from '@/constants/muscles';
import { groupBy } from '@/src/utils/collections';

const GROUPS: Partial<Record<Slug, MuscleGroup>> = {
  chest: 'chest',
  'upper-back': 'back',
  trapezius: 'back',
  'lower-back': 'lower_back',
  deltoids: 'shoulders',
  biceps: 'biceps',
  triceps: 'triceps',
  forearm: 'forearms',
  abs: 'abs',
  obliques: 'abs',
  gluteal: 'glutes',
  quadriceps: 'quads',
  hamstring: 'hamstrings',
  adductors: 'adductors',
  calves: 'calves',
  tibialis: 'calves',
  neck: 'neck',
};

interface Figure {
  viewBox: string;
  /** The shape without a group is the rest of the body. */
  shapes: { group: MuscleGroup | undefined; outline: string }[];
}

/**
 * The library's own component mounts about 160 pressable paths. This joins its drawings into one path for
 * each muscle group. Each starts from the origin, since some begin with a relative move.
 */
const figureOf = (viewBox: string, parts: BodyPart[]): Figure => ({
  viewBox,
  shapes: [...groupBy(parts, ({ slug }) => slug && GROUPS[slug])].map(([group, own]) => ({
    group,
    outline: own
      .flatMap(({ path }) => Object.values(path ?? {}).flat())
      .map((piece) => `M0 0${piece}`)
      .join(''),
  })),
});

/** Front, then back. */
export const figuresOf = (sex: 'male' | 'female'): Figure[] =>
  sex === 'male'
    ? [figureOf('0 0 724 1448', bodyFront), figureOf('724 0 724 1448', bodyBack)]
    : [figureOf('-50 -40 734 1538', bodyFemaleFront), figureOf('756 0 774 1448', bodyFemaleBack)];
