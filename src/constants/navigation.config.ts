export const TABS = [
  { name: 'Home', path: 'home', icon: 'grid-outline', activeIcon: 'grid' },
  { name: 'Groups', path: 'groups', icon: 'people-outline', activeIcon: 'people' },
  { name: 'Finance', path: 'finance', icon: 'wallet-outline', activeIcon: 'wallet' },
  { name: 'Tasks', path: 'tasks', icon: 'checkbox-outline', activeIcon: 'checkbox' },
  { name: 'More', path: 'more', icon: 'ellipsis-horizontal-outline', activeIcon: 'ellipsis-horizontal' },
] as const;

/** Also the name of the tab's first screen. */
export type TabName = (typeof TABS)[number]['name'];
