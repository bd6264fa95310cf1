import countBy from 'lodash/countBy';
import { getIncomingLegId } from '@/core/accounts/transferCommands';
import { findCommand } from '@/core/commands/registry';
import { deriveId } from '@/core/ids';
import type { RecordView } from '@/core/records/memoryDatabase';
import type { Mutation } from '@/core/sync/protocol';
import type { Journal } from '@/test/simulation/journal';

/** The input fields that generators fill with a unique text. */
const TEXT_FIELDS = ['name', 'note', 'title', 'text'];
/** The input fields that name a parent whose deletion deletes the record too. */
const PARENT_FIELDS = ['taskId', 'goalId', 'holdingId', 'debtId'];

/** Yields each edit that a device reported as saved and then lost, and each dismissed refusal that came back. */
export function* checkSavedEdits({ savedIds, outcomesById, dismissedIds }: Journal, refusedIds: ReadonlySet<string>) {
  for (const id of savedIds) {
    const outcome = outcomesById.get(id);
    if (!outcome) yield `saved mutation ${id} never reached the server`;
    else if (refusedIds.has(id) !== (outcome.status !== 200 && !dismissedIds.has(id)))
      yield `${outcome.mutation.type} ${id} has status ${outcome.status}, dismissed: ${dismissedIds.has(id)}, listed as refused: ${refusedIds.has(id)}`;
  }
}

const selectByVerb = (mutations: Mutation[], verb: string) => mutations.filter(({ type }) => type.endsWith(`.${verb}`));

/** A created record exists exactly if its accepted deletions were all restored and its parent was not deleted. */
function* checkCreations(accepted: Mutation[], view: RecordView) {
  const deletionCounts = countBy(selectByVerb(accepted, 'delete'), 'input.id');
  const restorationCounts = countBy(selectByVerb(accepted, 'restore'), 'input.id');
  const countNetDeletions = (id: string) => (deletionCounts[id] ?? 0) - (restorationCounts[id] ?? 0);

  for (const { type, input } of selectByVerb(accepted, 'create')) {
    const recordType = type === 'transfer.create' ? 'transaction' : type.split('.')[0];
    // A transfer is also deleted through its incoming leg, and a contribution through its transaction.
    const netDeletionCount =
      countNetDeletions(input.id) +
      (type === 'transfer.create' ? countNetDeletions(getIncomingLegId(input.id)) : 0) +
      (type === 'contribution.create' ? countNetDeletions(deriveId(input.id, 'transaction')) : 0);
    const isDeleted = netDeletionCount > 0 || PARENT_FIELDS.some((field) => countNetDeletions(input[field]) > 0);
    // A deleted expense keeps its record.
    const isExpected = !isDeleted || recordType === 'expense';
    if (Boolean(view.get(recordType, input.id)) !== isExpected)
      yield `${recordType} ${input.id} ${isExpected ? 'was created but is missing' : 'was deleted but exists'}`;
  }
}

/** Counts, per text, the activity entries of `action` that have it as the changed value on `side`. */
function countLoggedTexts(view: RecordView, action: string, side: 'before' | 'after') {
  const activities = view.listAll('activity').filter((activity) => activity.action === action);
  return countBy(
    activities.flatMap((activity) =>
      TEXT_FIELDS.filter((field) => activity.before[field] !== activity.after[field]).map(
        (field) => activity[side][field]
      )
    )
  );
}

/** An edited text was applied at most once, and is now current, replaced by a logged edit, or logged as a conflict. */
function* checkUpdates(accepted: Mutation[], view: RecordView) {
  const appliedCounts = countLoggedTexts(view, 'updated', 'after');
  const replacedCounts = countLoggedTexts(view, 'updated', 'before');
  const conflictCounts = countLoggedTexts(view, 'conflict', 'before');

  for (const { type, input } of selectByVerb(accepted, 'update')) {
    const record = view.get(findCommand(type).editedType, input.id);
    const editedRecordCount = type === 'transfer.update' ? 2 : 1;
    for (const field of TEXT_FIELDS.filter((candidate) => candidate in input)) {
      const text = input[field];
      if (appliedCounts[text] > editedRecordCount)
        yield `${type} of ${input.id} was applied ${appliedCounts[text]} times`;
      if (record && record[field] !== text && !replacedCounts[text] && !conflictCounts[text])
        yield `${field} of an accepted ${type} of ${input.id} is in neither the record nor its history`;
    }
  }
}

/** Yields each accepted edit that is not in the server's records exactly once. */
export function* checkAcceptedEdits(journal: Journal, view: RecordView) {
  const accepted = journal.listAcceptedMutations();
  for (const [id, count] of Object.entries(countBy(accepted, (mutation) => journal.getOriginalId(mutation.id)))) {
    if (count > 1) yield `retries of mutation ${id} were accepted ${count} times`;
  }
  yield* checkCreations(accepted, view);
  yield* checkUpdates(accepted, view);
}
