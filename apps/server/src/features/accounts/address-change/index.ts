export { AddressChanges, purgeAddressChanges } from './entities.ts';
export { addressChangeRoutes } from './routes.ts';
