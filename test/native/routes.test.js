import { screen } from '@testing-library/react-native';
import { createFarm } from '../../domain/changes/farmChanges.js';
import { ALL_TIME, monthOf } from '../../domain/periods.js';
import { ENTITIES } from '../../domain/records/entities.js';
import { LANGUAGES } from '../../src/i18n/languages.js';
import { ROUTES } from '../../src/navigation/routes.js';
import FaultScreen from '../../src/screens/Start/FaultScreen';
import { recordsIn } from '../../src/store/selectors.js';
import { newId } from '../support/headlessPhone.js';
import { currentRoute, goBack, goTo, openApp } from './support/app.js';
import { sampleFarms } from './support/sample.js';

const PUBLISHERS_SERVICES = {
  billing: { getStatus: async () => ({ prices: { standard: '$1', premium: '$2' } }) },
  mediaStore: { save: async (uri) => uri, get: async (path) => path },
  notifier: { schedule: async () => 'id', cancel: async () => {} },
};

let sample;

beforeAll(async () => {
  sample = await sampleFarms();
});

/** What each route needs beside a farm. A new one that needs more crashes until it is listed here. */
async function extraParams(role) {
  const phone = await sample.secondPhone();
  const farmId = sample.north.id;
  const costs = recordsIn(phone.state().feeds[ENTITIES.expenses.feedOf(farmId)], 'expenses');
  const person = { memberId: sample[role === 'owner' ? 'worker' : role].memberId };
  const palm = { palmId: phone.palm(farmId, 63).id };
  return {
    Person: person,
    PayEditor: { ...person, month: monthOf(sample.day(0)) },
    DocumentEditor: person,
    LeaveEditor: person,
    PalmDetail: palm,
    PalmEditor: palm,
    IdentifyResult: { id: sample.analysisId },
    DiagnosisResult: { id: sample.analysisId },
    MappingRequest: { kind: 'mapping' },
    Entries: { scope: { farmIds: [farmId], period: ALL_TIME }, currency: 'SAR', figure: 'net' },
    PriceEditor: { id: costs.find(({ recurring }) => recurring === 'monthly').id },
  };
}

/** VoiceOver takes an accessible view as one thing, and never reaches a control inside it. */
function controlsOutOfReach() {
  const isControl = ({ type, props }) =>
    typeof type === 'string' && props.accessible && props.onClick;
  const isGroup = (view) =>
    Boolean(view) && ((view.type === 'View' && view.props.accessible) || isGroup(view.parent));
  return screen.root
    .findAll((view) => isControl(view) && isGroup(view.parent))
    .map(({ props }) => props.accessibilityLabel);
}

/** A browser shows text that lies outside a Text, such as the 0 of `count && …`. A phone cannot. */
const looseText = () =>
  screen.root
    .findAllByType('View')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

function expectSoundScreen(route) {
  expect({
    route: currentRoute(),
    hasCrashed: screen.UNSAFE_queryAllByType(FaultScreen).length > 0,
    hasHeading: screen.queryAllByRole('heading').length > 0,
    outOfReach: controlsOutOfReach(),
    looseText: looseText(),
  }).toEqual({ route, hasCrashed: false, hasHeading: true, outOfReach: [], looseText: [] });
}

async function openRoutes(role, paramsFor, options) {
  await openApp(sample.server, sample[role].account, options);
  const [landing, ...others] = Object.keys(ROUTES[role]);
  expectSoundScreen(landing);
  for (const name of others.filter(paramsFor)) {
    await goTo(name, paramsFor(name));
    expectSoundScreen(name);
    await goBack();
  }
}

async function openEveryRoute(role, options) {
  const farm = role === 'worker' ? {} : { farmId: sample.north.id };
  const extra = await extraParams(role);
  await openRoutes(role, (name) => ({ ...farm, ...extra[name] }), options);
}

describe.each(Object.keys(ROUTES))('every route of the %s opens', (role) => {
  test.each(Object.keys(LANGUAGES))('in %s', (language) =>
    openEveryRoute(role, { language, ...PUBLISHERS_SERVICES }),
  );

  test('with no Billing, MediaStore or Notifier', () => openEveryRoute(role));
});

test('every route that needs only a farm opens on one with nothing in it', async () => {
  const farmId = newId();
  await sample.owner.write(createFarm(farmId, { name: 'Bare Land', currency: 'SAR' }));
  const extra = await extraParams('owner');
  await openRoutes('owner', (name) => !extra[name] && { farmId });
});
