import activity from '@/core/locales/en/activity.json';
import errors from '@/core/locales/en/errors.json';
import ledger from '@/core/locales/en/ledger.json';

import accounts from './accounts.json';
import backup from './backup.json';
import collect from './collect.json';
import common from './common.json';
import customers from './customers.json';
import day from './day.json';
import documents from './documents.json';
import home from './home.json';
import inventory from './inventory.json';
import more from './more.json';
import paper from './paper.json';
import payments from './payments.json';
import pictures from './pictures.json';
import premium from './premium.json';
import printer from './printer.json';
import products from './products.json';
import reminders from './reminders.json';
import reports from './reports.json';
import scanner from './scanner.json';
import selling from './selling.json';
import settings from './settings.json';
import shop from './shop.json';
import staff from './staff.json';
import start from './start.json';
import sync from './sync.json';
import transfer from './transfer.json';

export const en = {
  activity,
  errors,
  ledger,
  accounts,
  backup,
  collect,
  common,
  customers,
  day,
  documents,
  home,
  inventory,
  more,
  paper,
  payments,
  pictures,
  premium,
  printer,
  products,
  reminders,
  reports,
  scanner,
  selling,
  settings,
  shop,
  staff,
  start,
  sync,
  transfer,
};
