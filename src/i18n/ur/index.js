import account from './account.json';
import common from './common.json';
import currencies from './currencies.json';
import farms from './farms.json';
import home from './home.json';
import map from './map.json';
import problems from './problems.json';
import signIn from './signIn.json';
import start from './start.json';
import sync from './sync.json';

export default { account, common, currencies, farms, home, map, problems, signIn, start, sync };
