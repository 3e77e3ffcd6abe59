import { expect, test } from '../testing/fixtures.ts';
import { firstItem, uploadPhoto } from '../testing/photos.ts';
import { button, heading } from '../testing/screens.ts';

test('the viewer zooms by pinch, double click and button, and the page stays as it is', async ({
  phone,
  member,
}) => {
  const item = await firstItem(member);
  for (const phase of ['before', 'after']) await uploadPhoto(member, item.id, phase);
  await phone.goto(`/items/${item.id}`);
  await button(phone, 'Before photo 1').press('Enter');
  const photo = phone.getByRole('img', { name: 'Before photo 1' });
  const whole = await photo.boundingBox();
  const scale = async () => (await photo.boundingBox()).width / whole.width;

  const browser = await phone.context().newCDPSession(phone);
  async function touch(...steps: number[][]) {
    for (const [step, fingers] of [...steps, []].entries()) {
      const type = { 0: 'touchStart', [steps.length]: 'touchEnd' }[step] ?? 'touchMove';
      const touchPoints = fingers.map((x, id) => ({ id, x, y: 400 }));
      await browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
  }

  await phone.mouse.dblclick(200, 400);
  await expect.poll(scale).toBeCloseTo(2.5);
  const { x } = await photo.boundingBox();
  await phone.keyboard.press('ArrowRight');
  await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(x);
  await button(phone, 'Zoom out').press('Enter');
  await expect.poll(scale).toBe(1);

  await touch([150, 250], [100, 300], [50, 350]);
  await expect.poll(scale).toBeCloseTo(3);
  expect(await phone.evaluate(() => visualViewport.scale)).toBe(1);
  await touch([20, 370], [100, 300], [180, 220]);
  await expect.poll(scale).toBe(1);
  await touch([330], [250], [100]);
  await expect(heading(phone, 'After photo 1')).toBeVisible();
});
