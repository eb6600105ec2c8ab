import account from './account.json';
import bulk from './bulk.json';
import common from './common.json';
import currencies from './currencies.json';
import farms from './farms.json';
import home from './home.json';
import map from './map.json';
import palms from './palms.json';
import problems from './problems.json';
import selector from './selector.json';
import signIn from './signIn.json';
import start from './start.json';
import sync from './sync.json';
import work from './work.json';

export default {
  account,
  bulk,
  common,
  currencies,
  farms,
  home,
  map,
  palms,
  problems,
  selector,
  signIn,
  start,
  sync,
  work,
};
