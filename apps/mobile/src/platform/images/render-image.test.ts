import { jpegOf } from '@/testing/jpeg';
import { disk } from '@/testing/native/files';
import { grounds } from '@/testing/native/image-manipulator';
import { renderImage } from './render-image';

test('a transparent picture ends on white, and leaves no file behind', async () => {
  const [uri, bytes] = ['file:///cache/drawing.png', jpegOf(3000, 1500)];
  disk.files.set(uri, bytes);
  grounds.set(bytes, 'clear');

  const { full, thumbnail, ...size } = await renderImage({ chosen: { uri }, format: 'png' });
  expect(size).toEqual({ width: 2048, height: 1024 });
  expect([grounds.get(full), grounds.get(thumbnail)]).toEqual(['white', 'white']);
  expect([...disk.files.keys()]).toEqual([uri]);
});
