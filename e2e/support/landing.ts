import type {Page} from '@playwright/test';

/**
 * A pull request with old review threads and, since the last read, commits, a
 * reply and ten events. `variant` changes the heights. Gives the notification.
 */
export function seedReviewedPull(world, variant: number) {
  const ago = (minutes: number) => world.clock.ago(`${minutes}m`);
  const paragraphs = (count: number) =>
    'Uploads fail when the line drops, and a retry sends `chunk` again.\n\n'.repeat(
      count,
    );
  const picture = `![Trace]({{web}}/images/trace-${variant}.png)`;
  const topic = world.addPull('harbor/engine', {
    title: `Pull ${variant}`,
    body: paragraphs(1 + (variant % 5)),
    at: ago(900),
  });
  for (let n = 0; n < 2 + (variant % 9); n++) {
    const at = ago(800 - n);
    const thread = {body: paragraphs(1 + (n % 3)), replies: [{at}, {at}]};
    world.addReview(topic, {
      at,
      threads: [thread, {...thread, isResolved: true}],
    });
  }
  world.addComment(topic, {at: ago(700), body: picture});

  world.push(topic, 'Resume the upload', {at: ago(60)});
  world.push(topic, 'Test it', {at: ago(59)});
  const body = variant % 2 ? picture : paragraphs(1 + (variant % 12));
  world.addReply(topic.reviewThreads[0], {at: ago(50), body});
  for (let n = 0; n < 10; n++) {
    const actor = ['mira', 'tomas'][n % (1 + (variant % 2))];
    const label = world.addLabel(topic.repository, `label ${n}`);
    world.setLabels(topic, [...topic.labels, label], {actor, at: ago(40 - n)});
  }
  return world.notify('ana', {topic, lastReadAt: ago(120)});
}

// In each frame, notes where the divider is, if it can be seen.
const WATCH_SCRIPT = `
  window.dividerPlaces = [];
  window.dividerWatcher ??= (function watch() {
    const sizes = new ResizeObserver(() => {
      const list = [...document.querySelectorAll('[data-testid="timeline"]')].at(-1);
      const divider = list?.querySelector('[data-testid="new-divider"]');
      if (!divider?.checkVisibility({opacityProperty: true})) return;
      const {top} = divider.getBoundingClientRect();
      dividerPlaces.push({top, inset: top - list.getBoundingClientRect().top});
    });
    // A resize is reported after the frame's callbacks, just before its paint.
    const probe = document.body.appendChild(document.createElement('div'));
    probe.style = 'position: fixed; height: 1px';
    sizes.observe(probe);
    let frame = 0;
    (function next() {
      probe.style.width = 1 + (frame++ % 2) + 'px';
      requestAnimationFrame(next);
    })();
    return true;
  })();
`;

/**
 * Runs `open`, then follows the divider for `frames` frames from when it is first
 * drawn. Gives how far below the list's top it ends, and how far it ever moved.
 */
export async function watchDivider(
  page: Page,
  open: () => Promise<unknown>,
  frames = 60,
) {
  await page.evaluate(WATCH_SCRIPT);
  await open();
  await page.waitForFunction(
    count => (window as any).dividerPlaces.length >= count,
    frames,
  );
  const places =
    await page.evaluate<{top: number; inset: number}[]>('dividerPlaces');
  const tops = places.map(({top}) => top);
  return {
    inset: Math.round(Math.abs(places.at(-1)!.inset)),
    moved: Math.round(Math.max(...tops) - Math.min(...tops)),
  };
}
