import { common, startup, validation } from './en/common';
import { onboarding, settings } from './en/settings';
import { exercises } from './en/exercises';
import { routines } from './en/routines';
import { workout } from './en/workout';
import { history } from './en/history';
import { diary } from './en/diary';
import { foods } from './en/foods';
import { catalogs } from './en/catalogs';
import { intake } from './en/intake';
import { bodyweight } from './en/bodyweight';
import { maintenance } from './en/maintenance';
import { imports } from './en/imports';
import { sharing } from './en/sharing';
import { backup } from './en/backup';
import { stats } from './en/stats';
import { body } from './en/body';
import { health } from './en/health';
import { capture } from './en/capture';
import { privacy } from './en/privacy';

export const en = {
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
