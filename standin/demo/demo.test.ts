import {standInClient} from 'test/standInClient';

const s = standInClient({demo: true});

test('has two inboxes, and keeps the work one private', async () => {
  expect(s.world.unreadIds('demo')).toHaveLength(42);
  expect(s.world.unreadIds('demo-work')).toHaveLength(12);
  s.token = s.world.device.fixedTokens.demo;
  expect((await s.send('GET /repos/harbor/engine/readme')).status).toBe(200);
  expect((await s.send('GET /repos/kilnworks/billing/readme')).status).toBe(
    404,
  );
});
