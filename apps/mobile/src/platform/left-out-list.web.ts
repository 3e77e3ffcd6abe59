/** Takes the place of React Native's own lists, which the router would add to every first load. */
export default function LeftOutList(): never {
  throw new Error('The web build has no FlatList or SectionList. Use FlashList.');
}
