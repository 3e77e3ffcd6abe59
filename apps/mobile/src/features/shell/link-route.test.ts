import { linkRoute } from './link-route';

test.each([
  ['https://tidy.example.com/posts/1-a', '/posts/1-a'],
  ['https://tidy.example.com', '/'],
  ['https://tidy.example.com/library/?utm_source=mail#top', '/library'],
  ['hometidying://items/7', '/items/7'],
  ['hometidying:///items/7', '/items/7'],
  ['hometidying://', '/'],
  ['https://tidy.example.com/journeys/1-a/bags', '/journeys/1-a/bags'],
  ['https://tidy.example.com/sign-in/link#token=a_B-1', '/sign-in/link#token=a_B-1'],
  ['hometidying://sign-in/link?x=1#token=a_B-1', '/sign-in/link#token=a_B-1'],
  ['hometidying://sign-in/link#token=%E0%A4%A', '/sign-in/link'],
  ['https://t.example/sign-in/link#token=a&to=%2Fplan', '/sign-in/link#token=a&to=%2Fplan'],
  ['https://t.example/sign-in/link#token=a&to=%2Fpush%2Fnews', '/sign-in/link#token=a'],
  ['exp+home-tidying-organizer://expo-development-client/?url=x', '/'],
])('%s opens %s', (link, route) => {
  expect(linkRoute(link)).toBe(route);
});

test.each([
  'hometidying://account/address',
  'hometidying://push/news/1/2',
  'https://tidy.example.com/posts/../account',
  'https://tidy.example.com/posts/%E0%A4%A',
  'https://tidy.example.com/posts/',
  'no link at all',
])('%s opens the screen for unknown links', (link) => {
  expect(linkRoute(link)).toBe('/unknown-link');
});
