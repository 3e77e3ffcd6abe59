import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { button, expect, openSection, test } from '../testing/console.ts';

for (const { name, ...look } of LOOKS) {
  test.describe(`on ${name}`, () => {
    test.use(look);

    test('the status page puts a fault first, with what to mend', async ({ desk }) => {
      await openSection(desk, 'Status');
      const first = desk.getByRole('main').getByRole('listitem').first();
      await expect(desk.getByText('The server is working.')).toBeVisible();
      await expect(first).toContainText('Backups');

      await desk.request.get('/api/me', { headers: { 'X-Forwarded-For': '203.0.113.7' } });
      await button(desk, 'Check again').click();
      await expect(first).toContainText(/Proxy.*Failing.*Set TRUST_PROXY=1/);
      await expect(desk.getByRole('link', { name: 'Status 1' })).toBeVisible();
      await expectAccessible(desk, 'Status');
    });
  });
}
