import { randomUUID } from 'node:crypto';
import { EVERYONE, OWNER, SIGNED_IN } from '../roles';

const createEmail = () => `${randomUUID()}@example.com`;

export const userRows = [
  { operation: 'POST /auth/code', allowed: EVERYONE, buildInput: () => ({ body: { email: createEmail() } }) },
  {
    operation: 'POST /auth/set-password',
    allowed: EVERYONE,
    async buildInput({ server }) {
      const email = createEmail();
      await server.sendRequest('/auth/code', { email });
      return { body: { email, code: server.mailbox.getLastCode(email), password: `new ${randomUUID()}` } };
    },
  },
  {
    operation: 'POST /auth/sign-in',
    allowed: EVERYONE,
    buildInput: ({ owner }) => ({ body: { email: owner.email, password: owner.password } }),
  },
  {
    operation: 'POST /auth/refresh',
    allowed: EVERYONE,
    buildInput: ({ owner }) => ({ body: { refreshToken: owner.session.refreshToken } }),
  },
  { operation: 'POST /auth/sign-out', allowed: SIGNED_IN, changesCredentials: true, buildInput: () => ({}) },
  {
    operation: 'POST /user/password',
    variant: "with the owner's password",
    allowed: OWNER,
    changesCredentials: true,
    buildInput: ({ owner }) => ({ body: { currentPassword: owner.password, newPassword: `new ${randomUUID()}` } }),
  },
  {
    operation: 'POST /user/deletion',
    variant: "with the owner's password",
    allowed: OWNER,
    buildInput: ({ owner }) => ({ body: { password: owner.password } }),
  },
  { operation: 'POST /user/deletion/cancel', allowed: SIGNED_IN, buildInput: () => ({}) },
  {
    operation: 'user.update',
    allowed: OWNER,
    buildInput: ({ owner }) => ({
      id: owner.id,
      name: 'Ana',
      currency: 'EUR',
      timeZone: 'Europe/Lisbon',
      mutedTopics: ['budgets'],
    }),
  },
];
