import { common, startup, validation } from './de/common';
import { onboarding, settings } from './de/settings';
import { exercises } from './de/exercises';
import { routines } from './de/routines';
import { workout } from './de/workout';
import { history } from './de/history';
import { diary } from './de/diary';
import { foods } from './de/foods';
import { catalogs } from './de/catalogs';
import { intake } from './de/intake';
import { bodyweight } from './de/bodyweight';
import { maintenance } from './de/maintenance';
import { imports } from './de/imports';
import { sharing } from './de/sharing';
import { backup } from './de/backup';
import { stats } from './de/stats';
import { body } from './de/body';
import { health } from './de/health';
import { capture } from './de/capture';
import { privacy } from './de/privacy';

export const de = {
  common,
  startup,
  validation,
  onboarding,
  settings,
  exercises,
  routines,
  workout,
  history,
  diary,
  foods,
  catalogs,
  intake,
  bodyweight,
  maintenance,
  imports,
  sharing,
  backup,
  stats,
  body,
  health,
  capture,
  privacy,
};
