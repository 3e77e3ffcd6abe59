import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { addMember, fill, press, renderApp, setOnline } from '@/testing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-asset', () => {
  const { disk } = require('@/testing/native/files');
  const localUri = 'file:///cache/font.ttf';
  const downloadAsync = async () => disk.files.set(localUri, Buffer.from('font')) && { localUri };
  return { Asset: { fromModule: () => ({ downloadAsync }) } };
});

async function printed() {
  printAsync.mockClear();
  await press(/^Print \d+ items$/);
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  return printAsync.mock.lastCall[0];
}

test('a category prints offline, on the chosen paper, with the user’s text as text', async () => {
  await renderApp('/import', { as: addMember() });
  await fill('Paste from your notes', '# <i>Loft\n- <img src=x> {{title}}\n- [x] Wetsuit');
  await setOnline(false);
  await press('Preview');
  await press('Add 2 items');
  await press('Options for Clothing');
  await press('Print a checklist');

  const first = await printed();
  expect(first).toMatchObject({ width: 595, height: 842 });
  expect(first.html).toContain('<h3>&lt;i&gt;Loft</h3>');
  expect(first.html).toContain('&lt;img src&#x3D;x&gt; {{title}}');
  expect(first.html).toContain('url("data:font/ttf;base64,Zm9udA==")');
  expect(first.html).toContain('Wetsuit');
  expect(first.html).not.toContain('Sentimental');

  await press('The whole journey', 'radio');
  await press('US Letter', 'radio');
  await press('Include what’s done', 'switch');
  const second = await printed();
  expect(second).toMatchObject({ width: 612, height: 792 });
  expect(second.html).toContain('<h2>Sentimental</h2>');
  expect(second.html).not.toContain('Wetsuit');
});

test('a failure to print is told, and closing the print sheet is no failure', async () => {
  await renderApp('/print', { as: addMember() });
  printAsync.mockRejectedValueOnce(new Error('No printing here'));
  await printed();
  await screen.findByText('Printing didn’t start. Try again.');
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await printed();
  await screen.findByRole('button', { name: /^Print \d+ items$/, busy: false });
  expect(screen.queryByText('Printing didn’t start. Try again.')).toBeNull();
});
