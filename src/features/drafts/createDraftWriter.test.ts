import { createFakeClock } from '../../../test/fakes/createFakeClock';
import { createDraftWriter, DRAFT_WRITE_DELAY_MS } from './createDraftWriter';

function createTestContext() {
  const clock = createFakeClock();
  const writeDraft = jest.fn(async () => {});
  return { clock, writeDraft, writer: createDraftWriter(clock, writeDraft) };
}

test('continuous typing does not postpone the write', async () => {
  const { clock, writeDraft, writer } = createTestContext();

  writer.schedule();
  await clock.advance(DRAFT_WRITE_DELAY_MS - 1);
  writer.schedule();
  await clock.advance(1);

  expect(writeDraft).toHaveBeenCalledTimes(1);
});

test('a flush replaces the scheduled write', async () => {
  const { clock, writeDraft, writer } = createTestContext();
  writer.schedule();

  await writer.flush();

  expect(writeDraft).toHaveBeenCalledTimes(1);
  expect(clock.getPendingDelaysMs()).toEqual([]);
});

test('a closed writer never brings a deleted draft back', async () => {
  const { clock, writeDraft, writer } = createTestContext();
  writer.schedule();

  writer.close();
  writer.schedule();
  await writer.flush();
  await clock.advance(DRAFT_WRITE_DELAY_MS);

  expect(writeDraft).not.toHaveBeenCalled();
});
