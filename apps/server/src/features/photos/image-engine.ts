import sharp from 'sharp';

// Each image is seen once, and several are worked on side by side, so a cache and more threads
// for each would only cost memory.
sharp.cache(false);
sharp.concurrency(1);

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});

export { sharp };
