import { screen } from '@testing-library/react-native';
import { SHARED_SCREENS, TAB_ROOT_SCREENS } from '@/app/navigation/screens';
import { commonStrings } from '@/src/constants/common.strings';
import { FakeApi } from '@/test/support/fakeApi';
import { fillPath, SCREEN_LINKS } from '@/test/support/screenLinks';
import { createFullScenario } from '@/test/support/screenScenarios';
import { renderApp } from './renderApp';

const api = new FakeApi();
let scenario;
beforeAll(async () => {
  scenario = await createFullScenario(api);
});

test('SCREEN_LINKS lists every registered screen', () => {
  const registeredNames = Object.keys({ ...TAB_ROOT_SCREENS, ...SHARED_SCREENS });

  expect(new Set(SCREEN_LINKS.map(({ screenName }) => screenName))).toEqual(new Set(registeredNames));
});

test.each(SCREEN_LINKS)('$screenName mounts at $path', async ({ path, title }) => {
  await renderApp(api, scenario.user, fillPath(path, scenario.params));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.queryByText(commonStrings.crash.title)).not.toBeOnTheScreen();
  expect(screen.queryByText(commonStrings.missing.title)).not.toBeOnTheScreen();
});
