import account from './account.json';
import checkout from './checkout.json';
import common from './common.json';
import companions from './companions.json';
import esims from './esims.json';
import help from './help.json';
import install from './install.json';
import notifications from './notifications.json';
import orders from './orders.json';
import referrals from './referrals.json';
import shop from './shop.json';
import signIn from './sign-in.json';

export const es = {
  account,
  checkout,
  common,
  companions,
  esims,
  help,
  install,
  notifications,
  orders,
  referrals,
  shop,
  signIn,
};
