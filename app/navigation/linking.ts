import { getStateFromPath, type InitialState, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import mapValues from 'lodash/mapValues';
import { TABS } from '@/src/constants/navigation.config';
import { SHARED_SCREENS } from './screens';

const sharedPaths = mapValues(SHARED_SCREENS, (screen) => screen?.path);

// A link is the tab's path followed by the screen's, such as /groups/group/<teamId>.
const config = {
  screens: Object.fromEntries(
    TABS.map(({ name, path }) => [
      `${name}Tab`,
      { path, initialRouteName: name, screens: { [name]: '', ...sharedPaths } },
    ])
  ),
};

export function createLinking(): LinkingOptions<ParamListBase> {
  return { prefixes: [createURL('/')], config };
}

/** Returns the navigation state of a web address, a `tallykin://` link or an Expo Go link. */
export function getStateFromUrl(url: string | null): InitialState | undefined {
  const path = url?.replace(/^(https?:\/\/[^/]+|exp:\/\/.*?\/--|tallykin:\/)/, '') ?? '';
  return getStateFromPath(path, config) ?? getStateFromPath(TABS[0].path, config);
}
