import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import campaigns from './en/campaigns';
import common from './en/common';
import compare from './en/compare';
import device from './en/device';
import drive from './en/drive';
import engineering from './en/engineering';
import feedback from './en/feedback';
import fields from './en/fields';
import history from './en/history';
import home from './en/home';
import inBuilding from './en/inBuilding';
import ipTools from './en/ipTools';
import map from './en/map';
import members from './en/members';
import report from './en/report';
import result from './en/result';
import review from './en/review';
import rf from './en/rf';
import settings from './en/settings';
import signIn from './en/signIn';
import speedTest from './en/speedTest';
import sync from './en/sync';
import workOrders from './en/workOrders';

/** One namespace a feature, read with `useTranslation('history')`. */
const en = {
  campaigns,
  common,
  compare,
  device,
  drive,
  engineering,
  feedback,
  fields,
  history,
  home,
  inBuilding,
  ipTools,
  map,
  members,
  report,
  result,
  review,
  rf,
  settings,
  signIn,
  speedTest,
  sync,
  workOrders,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React draws strings as text, so escaping here would show the entities.
  interpolation: { escapeValue: false },
});
