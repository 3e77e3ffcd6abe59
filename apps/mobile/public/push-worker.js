// The service worker's part in pushes: it shows them, and hands them and their taps to the app.

async function appWindows() {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return windows.filter(({ url }) => !/^\/(api|console)(\/|$)/.test(new URL(url).pathname));
}

function messageOf(event) {
  try {
    return event.data.json() ?? {};
  } catch {
    return {};
  }
}

// Browsers end a subscription whose pushes show nothing, so even an unreadable one is shown.
async function show({ title = 'Home Tidying Organizer', body, data }) {
  await self.registration.showNotification(title, {
    body,
    data,
    tag: data?.notificationId,
    icon: '/icons/icon-192.png',
    badge: '/icons/notification.png',
  });
  for (const app of await appWindows()) app.postMessage({ push: 'received' });
}

async function follow(data) {
  const parts = [data?.kind, data?.notificationId, data?.refId].filter(Boolean);
  const details = Object.entries({ journey: data?.journeyId, comment: data?.commentId }).filter(
    ([, id]) => id,
  );
  const query = details.length > 0 ? `?${new URLSearchParams(details).toString()}` : '';
  const path = parts.length > 0 ? `/push/${parts.map(encodeURIComponent).join('/')}${query}` : '/';
  const [app] = await appWindows();
  if (!app) return self.clients.openWindow(path);
  app.postMessage({ push: 'tapped', path });
  return app.focus();
}

self.addEventListener('push', (event) => event.waitUntil(show(messageOf(event))));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(follow(event.notification.data));
});
