import {
  forecastCall,
  garments,
  outfits,
  planEntries,
  planEntryFor,
  profiles,
  searchCityCall,
} from '@hemline/domain';
import {
  aGarment,
  anOutfit,
  fill,
  openApp,
  phone,
  press,
  PROFILE_ID,
  screen,
  server,
  wait,
} from '../../../jest';

const SUNDAY = '2027-03-14';
const city = { name: 'Leeds', lat: 53.8, lon: -1.55 };
const tee = aGarment();
const outfit = anOutfit([tee]);

const plan = date =>
  server.put(planEntries, planEntryFor(PROFILE_ID, { date, outfitId: outfit.id, wornItemIds: [] }));
const openPlanner = profile => openApp({ at: ['Tabs', { screen: 'Planner' }], profile });

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 2, 14, 23, 50));
  server.put(garments, tee);
  server.put(outfits, outfit);
});

test("on a Sunday, tomorrow's rain is in view; tomorrow cannot be marked until it comes", async () => {
  const wet = {
    date: '2027-03-15',
    icon: 'rain',
    minC: -0.2,
    maxC: 9,
    rainChance: 70,
    expectedMaxC: null,
  };
  server.answer(forecastCall, () => [wet]);
  plan(wet.date);
  await openPlanner({ city });
  await press('planner-day-2027-03-15');
  expect(screen.getByTestId('planner-day-2027-03-15')).toHaveAccessibleName(
    'Tomorrow. Wet, 0° to 9°, 70% chance of rain. Friday. Rain likely',
  );
  expect(screen.queryByTestId('planner-mark-worn')).toBeNull();

  jest.setSystemTime(new Date(2027, 2, 15));
  await wait(60_000);
  expect(screen.getByTestId('planner-mark-worn')).toBeOnTheScreen();
});

test('with no forecast the rest works: marks wait offline, and the last state is sent', async () => {
  server.answer(forecastCall, () => null);
  plan(SUNDAY);
  await openPlanner({ city });
  expect(await screen.findByText('Forecast unavailable')).toBeOnTheScreen();

  await phone.setOnline(false);
  for (const control of ['planner-mark-worn', 'planner-worn-action', 'planner-mark-worn'])
    await press(control);
  expect(screen.getByTestId('planner-dormant')).toHaveAccessibleName('Dormant pieces, 0');
  expect(server.list(planEntries)).toMatchObject([{ worn: false }]);

  await phone.setOnline(true);
  await wait();
  expect(server.list(planEntries)).toMatchObject([{ worn: true, wornItemIds: [tee.id] }]);
});

test('weeks page both ways, and a typed city is saved', async () => {
  server.answer(searchCityCall, () => [{ ...city, region: 'England', country: 'United Kingdom' }]);
  await openPlanner();
  await press('planner-earlier');
  expect(screen.getByTestId('planner-week')).toHaveTextContent('7 – 13 Mar');
  await press('planner-today');
  expect(screen.getByTestId(`planner-day-${SUNDAY}`)).toBeChecked();

  await press('planner-city');
  await fill('city-field', 'leeds');
  await press('city-match');
  expect(server.get(profiles, PROFILE_ID).city).toEqual(city);
});

test('dormant pieces are grouped into forgotten and never worn', async () => {
  server.put(garments, aGarment({ name: 'Old coat', lastWornOn: '2027-01-12' }));
  server.put(garments, aGarment({ name: 'Sixty days', lastWornOn: '2027-01-13' }));
  await openApp({ at: ['Dormant'] });
  expect(await screen.findByTestId('dormant-screen')).toHaveTextContent(
    /over 60 days.*Old coat.*Never marked worn.*Navy T-shirt/,
  );
  expect(screen.queryByText('Sixty days')).toBeNull();
});
