import account from './account.json';
import ailments from './ailments.json';
import alerts from './alerts.json';
import analysis from './analysis.json';
import assistant from './assistant.json';
import bulk from './bulk.json';
import calendar from './calendar.json';
import common from './common.json';
import currencies from './currencies.json';
import diagnosis from './diagnosis.json';
import documents from './documents.json';
import farms from './farms.json';
import finance from './finance.json';
import home from './home.json';
import identify from './identify.json';
import invite from './invite.json';
import leave from './leave.json';
import map from './map.json';
import palms from './palms.json';
import pay from './pay.json';
import photo from './photo.json';
import problems from './problems.json';
import production from './production.json';
import selector from './selector.json';
import signIn from './signIn.json';
import start from './start.json';
import subscription from './subscription.json';
import sync from './sync.json';
import tasks from './tasks.json';
import team from './team.json';
import tools from './tools.json';
import water from './water.json';
import work from './work.json';

export default {
  account,
  ailments,
  alerts,
  analysis,
  assistant,
  bulk,
  calendar,
  common,
  currencies,
  diagnosis,
  documents,
  farms,
  finance,
  home,
  identify,
  invite,
  leave,
  map,
  palms,
  pay,
  photo,
  problems,
  production,
  selector,
  signIn,
  start,
  subscription,
  sync,
  tasks,
  team,
  tools,
  water,
  work,
};
