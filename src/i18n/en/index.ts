import { about } from './about';
import { apps } from './apps';
import { backup } from './backup';
import { codes } from './codes';
import { common } from './common';
import { create } from './create';
import { errors } from './errors';
import { history } from './history';
import { home } from './home';
import { recovery } from './recovery';
import { scan } from './scan';
import { settings } from './settings';
import { usage } from './usage';
import { widgets } from './widgets';

export const en = {
  about,
  apps,
  backup,
  codes,
  common,
  create,
  errors,
  history,
  home,
  recovery,
  scan,
  settings,
  usage,
  widgets,
} as const;
