export { hashCode, newCode } from './code.ts';
export { SignIns } from './entities.ts';
export { cancelSignIn, forgetSignIns, purgeSignIns } from './queries.ts';
export { codeRefusal } from './redeem.ts';
export { signInRoutes } from './routes.ts';
export { CODE_LIFETIME, TRIES_PER_CODE } from './rules.ts';
