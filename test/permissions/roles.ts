/** Each signed-in role is one user, who has that role in every group and team of the fixture. */
export const EVERYONE = ['owner', 'manager', 'member', 'viewer', 'former', 'outsider', 'signedOut'];

export const SIGNED_IN = ['owner', 'manager', 'member', 'viewer', 'former', 'outsider'];
export const READERS = ['owner', 'manager', 'member', 'viewer'];
export const WRITERS = ['owner', 'manager', 'member'];
export const MANAGERS = ['owner', 'manager'];
/** The owner of the groups is also the user whose private records the rows name. */
export const OWNER = ['owner'];
