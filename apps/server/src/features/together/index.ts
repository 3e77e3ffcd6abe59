export { Invitations, type Invitation } from './entities.ts';
export { endVisit, partWithEveryone, type Guest } from './guests.ts';
export { purgeInvitations } from './invitations.ts';
export { togetherRoutes } from './routes.ts';
