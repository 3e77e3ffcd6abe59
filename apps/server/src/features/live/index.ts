export { liveUpgrades } from './upgrades.ts';
