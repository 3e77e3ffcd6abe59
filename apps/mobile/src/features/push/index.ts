export { PushNotice } from './push-notice';
export { PushOfferScreen } from './push-offer-screen';
export { PushUpkeep } from './push-upkeep';

export { TappedPushScreen } from './tapped-push-screen';
