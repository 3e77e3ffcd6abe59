export { CheckUpCard } from './check-up-card';
export { CheckUpsSwitch } from './check-ups-switch';
