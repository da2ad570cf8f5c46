import {render, screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';

import {fetchDiffPage} from 'src/apis/github/diffs';
import {parsePatch} from 'src/domain/files/diff';
import {DiffLineRow} from 'src/markdown/code/DiffLineRow';
import {languageOf} from 'src/markdown/code/colorLines';
import {launch, signIn, startGitHub} from 'test/phone';

import {NoDiffRow} from './components/NoDiffRow';

const read = name =>
  JSON.parse(readFileSync(`../shared/data/recorded/${name}`, 'utf8'));
const replies = read('index.json').filter(({file}) =>
  file.startsWith('files/'),
);

function reasonFor(entry) {
  if (entry.changes) return /too large to display/;
  return entry.previous_filename ? /^Renamed from/ : /binary|empty/;
}

test.each(replies)('every entry of $file draws', async ({file: name}) => {
  const entries = [read(name)].flat();
  const github = await startGitHub();
  github.faults.on('/repos/a/b/pulls/1/files', {status: 200, body: entries});
  const session = await signIn(await launch(), github);
  const {files: items} = await fetchDiffPage(
    session.github,
    {kind: 'pull', repo: 'a/b', number: 1, headOid: 'abc'},
    1,
  );
  expect(items.map(file => file.path)).toEqual(
    entries.map(entry => entry.filename),
  );

  items.forEach((file, index) => {
    const lines = file.patch ? parsePatch(file.patch) : [];
    render(
      <>
        {!file.patch && <NoDiffRow file={file} />}
        {lines.map(line => (
          <DiffLineRow
            key={line.key}
            line={line}
            language={languageOf(file.path)}
            digits={3}
          />
        ))}
      </>,
    );
    if (!file.patch) return void screen.getByText(reasonFor(entries[index]));
    expect(screen.getAllByTestId('diff-line').length).toBeGreaterThanOrEqual(
      file.additions + file.deletions,
    );
    expect(
      lines.filter(line => line.change === 'added' && line.right),
    ).toHaveLength(file.additions);
    expect(
      lines.filter(line => line.change === 'removed' && line.left),
    ).toHaveLength(file.deletions);
  });
});
