import { createChatMessage } from '../../../../test/server/fixtures/support';
import { mergeMessages } from './mergeMessages';

const createMessages = (seqs: number[]) =>
  seqs.map((seq) => createChatMessage(seq));

test.each([
  ['starts from the first page', [], [2, 1], [1, 2]],
  ['appends an overlapping newer page', [1, 2], [3, 2], [1, 2, 3]],
  ['prepends an older page', [3, 4], [2, 1], [1, 2, 3, 4]],
  ['restarts from a newer page after a gap', [1, 2], [5, 4], [4, 5]],
  ['ignores an older page before a gap', [4, 5], [2, 1], [4, 5]],
])('%s', (_name, loaded, page, expected) => {
  expect(mergeMessages(createMessages(loaded), createMessages(page))).toEqual(
    createMessages(expected)
  );
});
