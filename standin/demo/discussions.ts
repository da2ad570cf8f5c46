import type {World} from '../world';

export function seedDiscussions(world: World): void {
  const {clock} = world;
  const question = world.addDiscussion('harbor/engine', {
    number: 399,
    title: 'What should 3.0 drop?',
    category: 'Q&A',
    author: 'tomas',
    body: 'We can break things once. What costs us the most to keep?',
    reactions: {THUMBS_UP: ['mira', 'noor']},
    at: clock.ago('4d'),
  });
  const callbacks = world.addDiscussionComment(question, {
    author: 'mira',
    body: 'The callback API. Every fix to `upload()` is written twice.',
    reactions: {THUMBS_UP: ['ines', 'kenji', 'tomas']},
    isAnswer: true,
    at: clock.ago('3d'),
  });
  world.addDiscussionComment(callbacks, {
    author: 'kenji',
    body: 'Agreed, as long as we ship a codemod.',
    at: clock.ago('70h'),
  });
  const node = world.addDiscussionComment(question, {
    author: 'ines',
    body: 'Node 18. It is the only reason that we bundle our own streams.',
    at: clock.ago('60h'),
  });
  world.addDiscussionComment(node, {
    author: 'noor',
    body: 'How many people still run it?',
    at: clock.ago('55h'),
  });
  world.addDiscussionComment(node, {
    author: 'pavel',
    body: 'About **4%** of last month’s downloads.',
    at: clock.ago('19h'),
  });
  world.notify('demo', {
    subject: question,
    at: clock.ago('19h'),
    lastReadAt: clock.ago('2d'),
  });

  const at = clock.ago('3d');
  const showcase = world.addDiscussion('tidepool/react-tide-charts', {
    number: 7,
    title: 'Show us your dashboards',
    category: 'Polls',
    author: 'noor',
    body: 'Tell us what you built, and we will link the best from the README.',
    poll: {
      question: 'Which chart do you use most?',
      options: [
        {option: 'Line', totalVoteCount: 14},
        {option: 'Bar', totalVoteCount: 9},
      ],
    },
    at,
  });
  world.notify('demo', {subject: showcase, at});
}
