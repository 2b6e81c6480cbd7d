export { deliverSession } from './refresh-cookie';
export { accountRoutes } from './routes';
export { createSessions, type Sessions } from './sessions';
export { loadSigningKey } from './signing-key';
export { createTokens, type Tokens } from './tokens';
export { createUser, findUser, hasAccounts, updateUser } from './users';
