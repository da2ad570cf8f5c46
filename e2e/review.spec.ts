import {expect, signIn, test} from './support';

const REPO = 'a-very-long-organisation-name/and-a-longer-repository-name';
const PATH = 'packages/engine/src/transport/internal/retries/upload.ts';

test.beforeEach(async ({page, github: {world}}) => {
  const patch = '@@ -0,0 +1,3 @@\n+one\n+two\n+three';
  const topic = world.addPull(REPO, {
    number: 48213,
    body: 'Opening post',
    files: [{filename: PATH, patch}],
  });
  world.addReview(topic, {author: 'ines', state: 'APPROVED', body: ''});
  world.addReview(topic, {
    body: '',
    threads: [{startLine: 2, line: 3, body: 'Why?', reactions: {EYES: ['bo']}}],
  });
  const {id} = world.notify('ana', {topic});
  await signIn(page, world.addToken('ana'));
  await page.getByTestId(`inbox-row-${id}`).click();
});

const middleOf = async locator => {
  const {y, height} = await locator.boundingBox();
  return y + height / 2;
};

test('a long repository keeps its number, and a long path its file and lines', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 844});
  for (const end of [
    /^\s#48213$/,
    '…/internal/retries/upload.ts, lines 2–\u20603',
  ]) {
    const text = page.getByText(end);
    await expect(text).toBeInViewport({ratio: 1});
    expect(await text.evaluate(one => one.scrollWidth - one.clientWidth)).toBe(
      0,
    );
  }
});

test('the smiley is in the byline, and reactions share a row with Reply', async ({
  page,
}) => {
  const button = name => page.getByRole('button', {name, exact: true}).last();
  await expect(button('Reply')).toBeVisible();
  expect(await middleOf(button('React'))).toBe(
    await middleOf(button("Menu for tomas's comment")),
  );
  expect(await middleOf(button('Eyes 1'))).toBe(
    await middleOf(button('Reply')),
  );
});

test("a thread's path opens the diff at that thread", async ({page}) => {
  await page.getByRole('link', {name: `${PATH}, lines 2–3`}).click();
  await expect(page.getByTestId('diff').getByText('Why?')).toBeInViewport();
});
