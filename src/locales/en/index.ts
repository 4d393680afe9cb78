import { agent } from './agent';
import { app } from './app';
import { auth } from './auth';
import { cash } from './cash';
import { chat } from './chat';
import { checkout } from './checkout';
import { common } from './common';
import { errors } from './errors';
import { flexi } from './flexi';
import { glossary } from './glossary';
import { home } from './home';
import { inbox } from './inbox';
import { loans } from './loans';
import { onboarding } from './onboarding';
import { payment } from './payment';
import { profile } from './profile';
import { quote } from './quote';
import { rewards } from './rewards';
import { scan } from './scan';
import { shop } from './shop';
import { wallet } from './wallet';

export const en = {
  agent,
  app,
  auth,
  cash,
  chat,
  checkout,
  common,
  errors,
  flexi,
  glossary,
  home,
  inbox,
  loans,
  onboarding,
  payment,
  profile,
  quote,
  rewards,
  scan,
  shop,
  wallet,
};
