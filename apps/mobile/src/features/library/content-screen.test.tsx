import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addContent, addMember, press, renderApp, setOnline } from '@/testing';

const bodyMarkdown = `## Begin

3. Take *every* mug
4. <img src=x onerror=alert(1)>

[Guide](https://example.com/mugs), [trap](javascript:alert(1)) and [settings](/settings)`;

test('an article shows its Markdown, keeps markup as text, and follows only safe links', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  addContent({ title: 'Fewer mugs', bodyMarkdown });
  await renderApp('/library', { as: addMember() });
  await press(/Fewer mugs/, 'link');

  expect(await screen.findByRole('heading', { name: 'Begin' })).toBeOnTheScreen();
  expect(screen.getByText('4.')).toBeOnTheScreen();
  expect(screen.getByText('every')).toHaveStyle({ fontFamily: 'Newsreader_500Medium_Italic' });
  expect(screen.getByText('<img src=x onerror=alert(1)>')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /trap/ })).toBeNull();
  await press('Guide', 'link');
  expect(openUrl).toHaveBeenCalledWith('https://example.com/mugs');
  await press('settings', 'link');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an article that was never fetched says that the device is offline', async () => {
  const { id } = addContent({ title: 'Fewer mugs' });
  await renderApp('/', { as: addMember() });
  await screen.findByText('Fewer mugs');
  await setOnline(false);
  await renderApp(`/library/${id}`);
  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  await setOnline(true);
  expect(await screen.findByRole('heading', { name: 'Fewer mugs' })).toBeOnTheScreen();
});
